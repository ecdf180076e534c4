format: 1
id: 2-calc
titre: Puissances, racines carrées, calcul littéral
classe: Seconde
thème: Nombres et calculs
ordre: 3
compétences:
  - id: 2-calc-puissances
    titre: Appliquer les règles des puissances
    prérequis: [2-auto-puissances, 2-auto-fractions]
  - id: 2-calc-racines
    titre: Calculer avec des racines carrées
    prérequis: [2-calc-puissances, 2-reel-distance]
  - id: 2-calc-developper
    titre: Développer, avec les identités remarquables
    prérequis: [2-auto-litteral]
  - id: 2-calc-factoriser
    titre: Factoriser une expression
    prérequis: [2-calc-developper]
  - id: 2-calc-forme
    titre: Choisir la forme développée ou factorisée
    prérequis: [2-calc-developper, 2-calc-factoriser, 2-auto-formule]
  - id: 2-calc-fractions
    titre: Calculer avec des fractions littérales
    prérequis: [2-auto-fractions, 2-calc-developper, 2-calc-factoriser]
  - id: 2-calc-isoler
    titre: Exprimer une variable en fonction des autres
    prérequis: [2-auto-isoler, 2-auto-litteral]
