format: 1
id: 1-algo
titre: Listes en Python
classe: Première
thème: Toute l’année
ordre: 13
poids: 70
compétences:
  - id: 1-algo-generer
    titre: Créer une liste
    prérequis: [2-algo-variables, 2-algo-for]
  - id: 1-algo-manipuler
    titre: Lire et modifier les éléments d’une liste
    prérequis: [1-algo-generer]
  - id: 1-algo-parcourir
    titre: Parcourir une liste
    prérequis: [1-algo-manipuler, 2-algo-for, 2-algo-condition]
  - id: 1-algo-modulaire
    titre: Découper un programme en fonctions
    prérequis: [1-algo-parcourir, 2-algo-fonction]
