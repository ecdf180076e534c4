format: 1
id: 2-stat
titre: Statistiques à une variable
classe: Seconde
thème: Statistiques et probabilités
ordre: 12
compétences:
  - id: 2-stat-moyenne
    titre: Calculer une moyenne pondérée
    prérequis: [2-evol-proportion]
  - id: 2-stat-mediane
    titre: Déterminer la médiane et les quartiles
    prérequis: [2-evol-proportion]
  - id: 2-stat-ecart-type
    titre: Calculer et interpréter un écart type
    prérequis: [2-stat-moyenne, 2-calc-racines]
  - id: 2-stat-influence
    titre: Prévoir l’effet d’une valeur ajoutée ou retirée
    prérequis: [2-stat-moyenne, 2-stat-mediane]
  - id: 2-stat-histogramme
    titre: Utiliser un histogramme et des fréquences cumulées
    prérequis: [2-evol-proportion, 2-reel-intervalles]
  - id: 2-stat-classes-moyenne
    titre: Calculer une moyenne à partir de classes
    prérequis: [2-stat-moyenne, 2-stat-histogramme]
  - id: 2-stat-classes-mediane
    titre: Estimer une médiane à partir de classes
    prérequis: [2-stat-mediane, 2-stat-histogramme]
  - id: 2-stat-comparer
    titre: Comparer deux séries
    prérequis: [2-stat-mediane, 2-stat-ecart-type]
