format: 1
id: 1-var
titre: Variations et courbes
classe: Première
thème: Analyse
ordre: 5
poids: 90
compétences:
  - id: 1-var-parite
    titre: Reconnaître une fonction paire ou impaire
    prérequis: [2-fonc-courbe, 2-calc-puissances]
  - id: 1-var-signe-derivee
    titre: Déduire les variations du signe de la dérivée
    prérequis: [1-deriv-somme-produit, 1-sd-signe, 2-var-tableau]
  - id: 1-var-extremum
    titre: Déterminer un extremum
    prérequis: [1-var-signe-derivee, 2-var-extremum]
  - id: 1-var-optimiser
    titre: Résoudre un problème d’optimisation
    prérequis: [1-var-extremum, 1-deriv-quotient, 2-fonc-modeliser]
  - id: 1-var-inegalite
    titre: Prouver une inégalité, comparer deux courbes
    prérequis: [1-var-extremum, 2-equa-comparer]
  - id: 1-var-trinome
    titre: Étudier un trinôme avec sa dérivée
    prérequis: [1-var-signe-derivee, 1-sd-canonique]
