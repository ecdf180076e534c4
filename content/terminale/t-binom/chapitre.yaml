format: 1
id: t-binom
titre: Épreuves indépendantes et loi binomiale
classe: Terminale
thème: Probabilités
ordre: 15
poids: 90
compétences:
  - id: t-binom-arbre
    titre: Exploiter un arbre pondéré
    prérequis: [1-proba-conditionnelle, 1-proba-totales]
  - id: t-binom-independantes
    titre: Enchaîner des épreuves indépendantes
    prérequis: [t-binom-arbre, 1-proba-deux-epreuves]
  - id: t-binom-reconnaitre
    titre: Justifier une loi binomiale
    prérequis: [t-binom-independantes, 1-va-modeliser]
  - id: t-binom-calculer
    titre: Calculer la probabilité de k succès
    prérequis: [t-binom-reconnaitre, t-denom-combinaisons]
  - id: t-binom-cumul
    titre: Calculer une probabilité cumulée
    prérequis: [t-binom-calculer]
  - id: t-binom-seuil
    titre: Résoudre un problème de seuil
    prérequis: [t-binom-cumul, t-ln-equations]
