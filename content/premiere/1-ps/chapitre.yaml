format: 1
id: 1-ps
titre: Produit scalaire
classe: Première
thème: Géométrie
ordre: 8
poids: 67
compétences:
  - id: 1-ps-cosinus
    titre: Calculer un produit scalaire avec un angle
    prérequis: [1-trigo-valeurs, 1-trigo-associes, 2-vec-egalite]
  - id: 1-ps-projection
    titre: Calculer un produit scalaire par projection
    prérequis: [1-ps-cosinus, 2-vec-produit-reel]
  - id: 1-ps-regles
    titre: Développer un produit scalaire et utiliser les normes
    prérequis: [1-ps-cosinus, 2-vec-somme, 2-calc-developper]
  - id: 1-ps-coordonnees
    titre: Calculer un produit scalaire avec des coordonnées
    prérequis: [2-vec-coordonnees, 2-vec-norme]
  - id: 1-ps-orthogonalite
    titre: Démontrer une orthogonalité
    prérequis: [1-ps-coordonnees, 1-ps-regles]
  - id: 1-ps-angle-longueur
    titre: Calculer un angle ou une longueur
    prérequis: [1-ps-cosinus, 1-ps-projection, 1-ps-coordonnees]
  - id: 1-ps-al-kashi
    titre: Appliquer la formule d’Al-Kashi
    prérequis: [1-ps-cosinus, 1-ps-regles]
  - id: 1-ps-ma-mb
    titre: Trouver un ensemble de points avec un produit scalaire
    prérequis: [1-ps-regles, 2-vec-milieu]
