format: 1
id: 1-sag
titre: Suites arithmétiques et géométriques
classe: Première
thème: Algèbre
ordre: 3
poids: 100
compétences:
  - id: 1-sag-arithmetique
    titre: Étudier une suite arithmétique
    prérequis: [1-suite-generer, 1-suite-variation, 2-var-affine]
  - id: 1-sag-geometrique
    titre: Étudier une suite géométrique
    prérequis: [1-suite-generer, 1-suite-variation, 2-calc-puissances]
  - id: 1-sag-somme-arith
    titre: Additionner les termes d’une suite arithmétique
    prérequis: [1-sag-arithmetique]
  - id: 1-sag-somme-geo
    titre: Additionner les termes d’une suite géométrique
    prérequis: [1-sag-geometrique, 2-calc-fractions]
  - id: 1-sag-modeliser
    titre: Modéliser une évolution linéaire ou exponentielle
    prérequis: [1-sag-arithmetique, 1-sag-geometrique, 2-evol-taux]
  - id: 1-sag-auxiliaire
    titre: Utiliser une suite auxiliaire
    prérequis: [1-sag-geometrique, 1-suite-modeliser]
