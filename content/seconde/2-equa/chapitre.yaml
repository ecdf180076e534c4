format: 1
id: 2-equa
titre: Équations et inéquations
classe: Seconde
thème: Nombres et calculs
ordre: 4
compétences:
  - id: 2-equa-premier-degre
    titre: Résoudre une équation du premier degré
    prérequis: [2-auto-litteral, 2-auto-fractions, 2-calc-developper]
  - id: 2-equa-produit
    titre: Résoudre une équation produit nul
    prérequis: [2-equa-premier-degre, 2-calc-factoriser]
  - id: 2-equa-carre
    titre: Résoudre une équation x² = a
    prérequis: [2-calc-racines, 2-equa-premier-degre]
  - id: 2-equa-quotient
    titre: Résoudre une équation avec un quotient
    prérequis: [2-equa-premier-degre, 2-calc-fractions]
  - id: 2-equa-inegalites
    titre: Transformer des inégalités
    prérequis: [2-auto-comparer, 2-reel-droite]
  - id: 2-equa-inequation
    titre: Résoudre une inéquation du premier degré
    prérequis: [2-equa-inegalites, 2-equa-premier-degre, 2-reel-intervalles]
  - id: 2-equa-comparer
    titre: Comparer par différence ou par quotient
    prérequis: [2-auto-comparer, 2-equa-inegalites, 2-calc-developper]
  - id: 2-equa-modeliser
    titre: Traduire un problème par une inéquation
    prérequis: [2-equa-inequation, 2-auto-formule]
