format: 1
id: 2-proba
titre: Probabilités
classe: Seconde
thème: Statistiques et probabilités
ordre: 14
compétences:
  - id: 2-proba-modele
    titre: Modéliser une expérience et calculer une probabilité
    prérequis: [2-evol-proportion, 2-logique-ensembles]
  - id: 2-proba-union
    titre: Calculer la probabilité d’une réunion
    prérequis: [2-proba-modele, 2-logique-ensembles]
  - id: 2-proba-grands-nombres
    titre: Relier fréquence et probabilité
    prérequis: [2-proba-modele, 2-evol-proportion]
  - id: 2-proba-conditionnelle
    titre: Calculer une probabilité conditionnelle
    prérequis: [2-proba-modele, 2-croise-conditionnelle]
  - id: 2-proba-arbre
    titre: Construire et lire un arbre pondéré
    prérequis: [2-proba-conditionnelle]
  - id: 2-proba-chemin
    titre: Calculer la probabilité d’un chemin
    prérequis: [2-proba-arbre, 2-evol-pourcentage-de]
  - id: 2-proba-inversion
    titre: Inverser un conditionnement et interpréter un test
    prérequis: [2-proba-conditionnelle, 2-proba-chemin, 2-croise-completer]
