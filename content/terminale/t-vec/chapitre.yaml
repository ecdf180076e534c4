format: 1
id: t-vec
titre: Vecteurs, droites et plans de l’espace
classe: Terminale
thème: Géométrie
ordre: 11
poids: 70
compétences:
  - id: t-vec-combinaison
    titre: Combiner des vecteurs sur une figure
    prérequis: [2-vec-somme, 2-vec-produit-reel]
  - id: t-vec-droite
    titre: Prouver un alignement ou un parallélisme
    prérequis: [t-vec-combinaison, 2-vec-alignement]
  - id: t-vec-plan
    titre: Reconnaître des points ou des vecteurs coplanaires
    prérequis: [t-vec-droite, 2-vec-decomposer]
  - id: t-vec-base
    titre: Utiliser une base et un repère de l’espace
    prérequis: [t-vec-plan, 2-vec-coordonnees]
  - id: t-vec-positions
    titre: Étudier la position de droites et de plans
    prérequis: [t-vec-droite, t-vec-plan]
