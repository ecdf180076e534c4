format: 1
id: t-somme
titre: Sommes de variables aléatoires
classe: Terminale
thème: Probabilités
ordre: 16
poids: 65
compétences:
  - id: t-somme-decomposer
    titre: Écrire une variable comme une somme
    prérequis: [1-va-modeliser, 1-va-loi]
  - id: t-somme-esperance
    titre: Calculer l’espérance d’une somme
    prérequis: [t-somme-decomposer, 1-va-esperance]
  - id: t-somme-variance
    titre: Calculer la variance d’une somme
    prérequis: [t-somme-esperance, 1-va-variance, t-binom-independantes]
  - id: t-somme-binomiale
    titre: Calculer les indicateurs d’une loi binomiale
    prérequis: [t-somme-variance, t-binom-reconnaitre]
  - id: t-somme-echantillon
    titre: Étudier la somme et la moyenne d’un échantillon
    prérequis: [t-somme-esperance, t-somme-variance]
