format: 1
id: 2-droite
titre: Droites du plan
classe: Seconde
thème: Géométrie
ordre: 10
compétences:
  - id: 2-droite-directeur
    titre: Trouver une pente ou un vecteur directeur
    prérequis: [2-vec-coordonnees, 2-var-affine]
  - id: 2-droite-cartesienne
    titre: Déterminer une équation cartésienne
    prérequis: [2-droite-directeur, 2-vec-colinearite, 2-calc-developper]
  - id: 2-droite-reduite
    titre: Déterminer une équation réduite
    prérequis: [2-droite-directeur, 2-equa-premier-degre]
  - id: 2-droite-tracer
    titre: Tracer une droite d’équation donnée
    prérequis: [2-fonc-courbe, 2-calc-isoler]
  - id: 2-droite-alignement
    titre: Tester l’alignement de trois points
    prérequis: [2-droite-reduite, 2-vec-alignement]
  - id: 2-droite-position
    titre: Reconnaître des droites parallèles ou sécantes
    prérequis: [2-droite-directeur, 2-vec-colinearite]
  - id: 2-droite-intersection
    titre: Calculer un point d’intersection
    prérequis: [2-droite-position, 2-equa-premier-degre]
