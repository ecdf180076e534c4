format: 1
id: 2-croise
titre: Tableaux croisés
classe: Seconde
thème: Statistiques et probabilités
ordre: 13
compétences:
  - id: 2-croise-lire
    titre: Lire un tableau croisé d’effectifs
    prérequis: [2-logique-connecteurs]
  - id: 2-croise-marginale
    titre: Calculer une fréquence marginale
    prérequis: [2-croise-lire, 2-evol-proportion]
  - id: 2-croise-conditionnelle
    titre: Calculer et interpréter une fréquence conditionnelle
    prérequis: [2-croise-marginale, 2-evol-proportion]
  - id: 2-croise-completer
    titre: Compléter un tableau croisé
    prérequis: [2-croise-lire, 2-croise-conditionnelle, 2-evol-pourcentage-de]
