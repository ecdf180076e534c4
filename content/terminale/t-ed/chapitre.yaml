format: 1
id: t-ed
titre: Équations différentielles
classe: Terminale
thème: Analyse
ordre: 9
poids: 69
compétences:
  - id: t-ed-verifier
    titre: Vérifier qu’une fonction est solution
    prérequis: [t-prim-verifier, t-conv-composee]
  - id: t-ed-homogene
    titre: Résoudre y′ = ay
    prérequis: [t-ed-verifier, 1-exp-courbes]
  - id: t-ed-constante
    titre: Résoudre y′ = ay + b
    prérequis: [t-ed-homogene]
  - id: t-ed-second-membre
    titre: Utiliser une solution particulière
    prérequis: [t-ed-verifier, t-ed-homogene]
  - id: t-ed-modeliser
    titre: Modéliser avec une condition initiale
    prérequis: [t-ed-constante, t-ln-equations, t-limfonc-operations]
