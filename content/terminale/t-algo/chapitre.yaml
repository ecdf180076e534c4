format: 1
id: t-algo
titre: Python en Terminale
classe: Terminale
thème: Python et logique
ordre: 18
poids: 88
compétences:
  - id: t-algo-listes
    titre: Créer et parcourir une liste
    prérequis: [1-algo-generer, 1-algo-manipuler, 1-algo-parcourir]
  - id: t-algo-completer
    titre: Compléter ou interpréter une fonction Python
    prérequis: [2-algo-for, 2-algo-while, 2-algo-fonction]
