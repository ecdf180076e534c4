format: 1
id: 1-va
titre: Variables aléatoires
classe: Première
thème: Probabilités
ordre: 11
poids: 40
compétences:
  - id: 1-va-modeliser
    titre: Modéliser avec une variable aléatoire
    prérequis: [2-proba-modele]
  - id: 1-va-loi
    titre: Déterminer une loi de probabilité
    prérequis: [1-va-modeliser, 1-proba-deux-epreuves]
  - id: 1-va-esperance
    titre: Calculer et interpréter une espérance
    prérequis: [1-va-loi, 2-stat-moyenne]
  - id: 1-va-linearite
    titre: Utiliser la linéarité de l’espérance
    prérequis: [1-va-esperance]
  - id: 1-va-variance
    titre: Calculer une variance et un écart type
    prérequis: [1-va-esperance, 2-stat-ecart-type]
  - id: 1-va-konig
    titre: Appliquer la formule de König-Huygens
    prérequis: [1-va-variance]
  - id: 1-va-echantillon
    titre: Étudier des échantillons simulés
    prérequis: [1-va-variance, 2-algo-simuler, 2-proba-grands-nombres]
