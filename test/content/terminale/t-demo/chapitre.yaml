format: 1
id: t-demo
titre: Probabilités
classe: Terminale
thème: Probabilités et statistiques
ordre: 2
compétences:
  - id: t-demo-calculer
    titre: Calculer une probabilité
  - id: t-demo-esperance
    titre: Calculer une espérance
    prérequis: [t-demo-calculer]
