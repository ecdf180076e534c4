format: 1
id: 2-vec
titre: Vecteurs du plan
classe: Seconde
thème: Géométrie
ordre: 9
rôle: cours
compétences:
  - id: 2-vec-egalite
    titre: Reconnaître des vecteurs égaux
    prérequis: [2-reel-droite]
  - id: 2-vec-somme
    titre: Additionner des vecteurs avec Chasles
    prérequis: [2-vec-egalite]
  - id: 2-vec-produit-reel
    titre: Multiplier un vecteur par un réel
    prérequis: [2-vec-somme, 2-reel-distance]
  - id: 2-vec-decomposer
    titre: Décomposer un vecteur
    prérequis: [2-vec-somme, 2-vec-produit-reel]
  - id: 2-vec-coordonnees
    titre: Lire et calculer des coordonnées
    prérequis: [2-vec-decomposer, 2-reel-droite]
  - id: 2-vec-norme
    titre: Calculer une norme ou une distance
    prérequis: [2-vec-coordonnees, 2-calc-racines]
  - id: 2-vec-milieu
    titre: Utiliser le milieu d’un segment
    prérequis: [2-vec-coordonnees, 2-equa-premier-degre]
  - id: 2-vec-colinearite
    titre: Tester la colinéarité de deux vecteurs
    prérequis: [2-vec-produit-reel, 2-vec-coordonnees]
  - id: 2-vec-alignement
    titre: Prouver un alignement ou un parallélisme
    prérequis: [2-vec-colinearite, 2-vec-coordonnees]
  - id: 2-vec-problemes
    titre: Choisir une méthode en géométrie
    prérequis: [2-vec-alignement, 2-vec-norme, 2-vec-milieu]
