format: 1
id: 1-proba
titre: Probabilités conditionnelles et indépendance
classe: Première
thème: Probabilités
ordre: 10
poids: 67
compétences:
  - id: 1-proba-conditionnelle
    titre: Calculer une probabilité conditionnelle
    prérequis: [2-proba-modele, 2-evol-pourcentage-de]
  - id: 1-proba-totales
    titre: Appliquer la formule des probabilités totales
    prérequis: [1-proba-conditionnelle]
  - id: 1-proba-independance
    titre: Justifier ou utiliser l’indépendance
    prérequis: [1-proba-conditionnelle, 2-proba-union]
  - id: 1-proba-deux-epreuves
    titre: Enchaîner deux épreuves indépendantes
    prérequis: [1-proba-independance]
  - id: 1-proba-bernoulli
    titre: Répéter une épreuve de Bernoulli
    prérequis: [1-proba-deux-epreuves]
