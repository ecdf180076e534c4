format: 1
id: 2-var
titre: Variations et fonctions affines
classe: Seconde
thème: Fonctions
ordre: 6
compétences:
  - id: 2-var-monotonie
    titre: Utiliser le sens de variation
    prérequis: [2-fonc-image, 2-reel-intervalles]
  - id: 2-var-tableau
    titre: Dresser et lire un tableau de variations
    prérequis: [2-var-monotonie, 2-fonc-courbe]
  - id: 2-var-extremum
    titre: Trouver un maximum ou un minimum
    prérequis: [2-var-tableau]
  - id: 2-var-affine
    titre: Étudier une fonction affine
    prérequis: [2-var-monotonie, 2-fonc-courbe, 2-equa-premier-degre]
  - id: 2-var-outil
    titre: Explorer une fonction avec la calculatrice ou Python
    prérequis: [2-var-extremum, 2-algo-for, 2-algo-condition]
  - id: 2-var-optimiser
    titre: Résoudre un problème d’optimisation
    prérequis: [2-var-extremum, 2-fonc-modeliser, 2-calc-developper]
