format: 1
id: t-ln
titre: Logarithme népérien
classe: Terminale
thème: Analyse
ordre: 6
poids: 71
rôle: cours
compétences:
  - id: t-ln-definition
    titre: Passer de l’exponentielle au logarithme
    prérequis: [1-exp-variations, t-cont-unicite]
  - id: t-ln-algebre
    titre: Transformer une écriture avec ln
    prérequis: [t-ln-definition, 1-exp-algebre, 2-calc-puissances]
  - id: t-ln-equations
    titre: Résoudre avec ln et trouver un seuil
    prérequis: [t-ln-definition, t-ln-algebre, 2-equa-inequation]
  - id: t-ln-derivee
    titre: Dériver une fonction avec ln
    prérequis: [t-ln-definition, t-conv-composee, 1-deriv-somme-produit]
  - id: t-ln-limites
    titre: Calculer une limite avec ln
    prérequis: [t-ln-definition, t-limfonc-operations, t-limfonc-croissances]
  - id: t-ln-probleme
    titre: Utiliser ln dans un problème
    prérequis: [t-ln-equations, t-ln-derivee, t-ln-limites]
