format: 1
id: 1-georep
titre: Géométrie repérée
classe: Première
thème: Géométrie
ordre: 9
poids: 50
compétences:
  - id: 1-georep-normal
    titre: Trouver et utiliser un vecteur normal
    prérequis: [1-ps-orthogonalite, 2-droite-directeur]
  - id: 1-georep-droite
    titre: Déterminer une droite avec un point et un vecteur normal
    prérequis: [1-georep-normal, 2-droite-cartesienne]
  - id: 1-georep-projete
    titre: Calculer les coordonnées d’un projeté orthogonal
    prérequis: [1-georep-droite, 2-droite-intersection]
  - id: 1-georep-cercle
    titre: Écrire une équation de cercle
    prérequis: [2-vec-norme, 2-vec-milieu]
  - id: 1-georep-reconnaitre
    titre: Retrouver le centre et le rayon d’un cercle
    prérequis: [1-georep-cercle, 1-sd-canonique]
  - id: 1-georep-configuration
    titre: Étudier une figure dans un repère
    prérequis: [1-georep-droite, 1-georep-cercle, 1-sd-discriminant]
