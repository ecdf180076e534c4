format: 1
id: 1-exp
titre: Fonction exponentielle
classe: Première
thème: Analyse
ordre: 6
poids: 83
compétences:
  - id: 1-exp-definition
    titre: Utiliser la définition de l’exponentielle
    prérequis: [1-deriv-nombre, 1-deriv-tangente]
  - id: 1-exp-algebre
    titre: Calculer avec des exponentielles
    prérequis: [1-exp-definition, 2-calc-puissances]
  - id: 1-exp-variations
    titre: Utiliser le signe et les variations de l’exponentielle
    prérequis: [1-exp-definition, 1-var-signe-derivee, 2-signe-produit]
  - id: 1-exp-equations
    titre: Résoudre une équation ou une inéquation avec l’exponentielle
    prérequis: [1-exp-algebre, 1-exp-variations, 2-equa-inequation]
  - id: 1-exp-derivee
    titre: Dériver une fonction contenant une exponentielle
    prérequis: [1-exp-definition, 1-deriv-somme-produit, 1-deriv-quotient]
  - id: 1-exp-courbes
    titre: Reconnaître une courbe exponentielle
    prérequis: [1-exp-variations, 1-exp-derivee, 1-deriv-graphique]
  - id: 1-exp-modeliser
    titre: Modéliser une croissance ou une décroissance exponentielle
    prérequis: [1-exp-courbes, 1-exp-algebre, 1-sag-geometrique]
