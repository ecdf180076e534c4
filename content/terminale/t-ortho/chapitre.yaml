format: 1
id: t-ortho
titre: Orthogonalité et distances
classe: Terminale
thème: Géométrie
ordre: 12
poids: 90
compétences:
  - id: t-ortho-produit
    titre: Calculer un produit scalaire dans l’espace
    prérequis: [1-ps-regles, 1-ps-cosinus, t-vec-combinaison]
  - id: t-ortho-norme
    titre: Calculer une longueur ou un angle
    prérequis: [t-ortho-produit, t-vec-base, 1-ps-angle-longueur]
  - id: t-ortho-droite-plan
    titre: Prouver une orthogonalité
    prérequis: [t-ortho-produit, t-vec-positions]
  - id: t-ortho-normal
    titre: Utiliser un vecteur normal à un plan
    prérequis: [t-ortho-droite-plan, t-vec-plan]
  - id: t-ortho-distance
    titre: Calculer la distance à une droite ou à un plan
    prérequis: [t-ortho-normal, t-ortho-norme]
  - id: t-ortho-volume
    titre: Calculer une aire ou un volume
    prérequis: [t-ortho-distance, t-ortho-norme]
  - id: t-ortho-lieux
    titre: Reconnaître un ensemble de points
    prérequis: [t-ortho-normal, 1-ps-ma-mb]
