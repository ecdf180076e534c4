format: 1
id: t-lgn
titre: Concentration, loi des grands nombres
classe: Terminale
thème: Probabilités
ordre: 17
poids: 50
compétences:
  - id: t-lgn-tchebychev
    titre: Appliquer l’inégalité de Bienaymé-Tchebychev
    prérequis: [1-va-variance, 2-reel-abs-inequation, t-somme-binomiale]
  - id: t-lgn-concentration
    titre: Appliquer l’inégalité de concentration
    prérequis: [t-lgn-tchebychev, t-somme-echantillon]
  - id: t-lgn-taille
    titre: Choisir la taille d’un échantillon
    prérequis: [t-lgn-concentration]
  - id: t-lgn-loi
    titre: Interpréter la loi des grands nombres
    prérequis: [t-lgn-concentration, t-limsuite-comparaison]
