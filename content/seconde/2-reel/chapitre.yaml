format: 1
id: 2-reel
titre: Ensembles de nombres et intervalles
classe: Seconde
thème: Nombres et calculs
ordre: 1
compétences:
  - id: 2-reel-ensembles
    titre: Reconnaître la nature d’un nombre
    prérequis: [2-auto-ecritures, 2-auto-fractions]
  - id: 2-reel-droite
    titre: Lire et placer un nombre sur la droite
    prérequis: [2-auto-abscisse, 2-auto-comparer]
  - id: 2-reel-intervalles
    titre: Écrire et combiner des intervalles
    prérequis: [2-reel-droite]
  - id: 2-reel-distance
    titre: Calculer une distance avec la valeur absolue
    prérequis: [2-reel-droite]
  - id: 2-reel-abs-inequation
    titre: Décrire un intervalle par son centre et son rayon
    prérequis: [2-reel-distance, 2-reel-intervalles]
  - id: 2-reel-encadrer
    titre: Encadrer un réel par des décimaux
    prérequis: [2-reel-droite, 2-auto-puissances]
  - id: 2-reel-arrondir
    titre: Arrondir avec une précision adaptée
    prérequis: [2-reel-encadrer, 2-auto-ordre-grandeur]
