format: 1
id: 1-auto
titre: Calcul mental
classe: Première
thème: Essais
ordre: 91
compétences:
  - id: 1-auto-somme
    titre: Additionner
  - id: 1-auto-produit
    titre: Multiplier
    prérequis: [1-auto-somme]
  - id: 1-auto-moyenne
    titre: Faire une moyenne
