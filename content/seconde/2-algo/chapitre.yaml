format: 1
id: 2-algo
titre: Premiers pas en Python
classe: Seconde
thème: Toute l’année
ordre: 16
compétences:
  - id: 2-algo-variables
    titre: Utiliser des variables et des affectations
  - id: 2-algo-condition
    titre: Écrire une instruction conditionnelle
    prérequis: [2-algo-variables, 2-logique-connecteurs]
  - id: 2-algo-for
    titre: Répéter avec une boucle for
    prérequis: [2-algo-variables]
  - id: 2-algo-while
    titre: Répéter avec une boucle while
    prérequis: [2-algo-condition, 2-algo-for]
  - id: 2-algo-fonction
    titre: Écrire et appeler une fonction
    prérequis: [2-algo-variables]
  - id: 2-algo-lire
    titre: Lire, compléter et corriger un programme
    prérequis: [2-algo-fonction, 2-algo-for, 2-stat-moyenne]
  - id: 2-algo-simuler
    titre: Simuler une expérience aléatoire
    prérequis: [2-algo-condition, 2-algo-for, 2-proba-modele]
