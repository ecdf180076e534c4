format: 1
id: t-limfonc
titre: Limites de fonctions
classe: Terminale
thème: Analyse
ordre: 3
poids: 60
rôle: cours
compétences:
  - id: t-limfonc-reference
    titre: Connaître les limites de référence
    prérequis: [t-limsuite-definition, 1-exp-variations, 2-ref-inverse]
  - id: t-limfonc-operations
    titre: Calculer une limite par opérations ou composition
    prérequis: [t-limfonc-reference, t-limsuite-operations, 2-signe-affine]
  - id: t-limfonc-indetermination
    titre: Lever une forme indéterminée
    prérequis: [t-limfonc-operations, 2-calc-factoriser]
  - id: t-limfonc-comparaison
    titre: Comparer ou encadrer une fonction
    prérequis: [t-limfonc-operations, t-limsuite-comparaison]
  - id: t-limfonc-croissances
    titre: Utiliser les croissances comparées
    prérequis: [t-limfonc-indetermination, 1-exp-algebre]
  - id: t-limfonc-asymptotes
    titre: Déterminer une asymptote
    prérequis: [t-limfonc-operations, t-limfonc-indetermination]
