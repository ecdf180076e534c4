format: 1
id: t-rec
titre: Suites et récurrence
classe: Terminale
thème: Analyse
ordre: 1
poids: 94
rôle: cours
compétences:
  - id: t-rec-egalite
    titre: Démontrer une formule par récurrence
    prérequis: [1-suite-termes, 2-calc-puissances, 2-logique-implication]
  - id: t-rec-inegalite
    titre: Démontrer une inégalité par récurrence
    prérequis: [t-rec-egalite, 2-equa-inegalites, 1-suite-variation]
  - id: t-rec-modeliser
    titre: Modéliser une évolution par une suite
    prérequis: [1-suite-modeliser, 2-evol-taux]
  - id: t-rec-auxiliaire
    titre: Utiliser une suite auxiliaire
    prérequis: [1-sag-geometrique, 1-sag-auxiliaire]
