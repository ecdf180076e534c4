format: 1
id: 1-deriv
titre: Dérivation
classe: Première
thème: Analyse
ordre: 4
poids: 100
rôle: cours
compétences:
  - id: 1-deriv-taux
    titre: Calculer un taux de variation
    prérequis: [2-fonc-image, 2-var-affine, 2-calc-developper]
  - id: 1-deriv-nombre
    titre: Trouver et interpréter un nombre dérivé
    prérequis: [1-deriv-taux, 2-calc-fractions]
  - id: 1-deriv-graphique
    titre: Lire un nombre dérivé, tracer une tangente
    prérequis: [1-deriv-nombre, 2-droite-directeur]
  - id: 1-deriv-tangente
    titre: Déterminer l’équation d’une tangente
    prérequis: [1-deriv-nombre, 2-droite-reduite]
  - id: 1-deriv-approximation
    titre: Approcher une valeur avec la tangente
    prérequis: [1-deriv-tangente]
  - id: 1-deriv-usuelles
    titre: Dériver les fonctions usuelles
    prérequis: [1-deriv-nombre, 2-calc-puissances]
  - id: 1-deriv-somme-produit
    titre: Dériver une somme ou un produit
    prérequis: [1-deriv-usuelles, 2-calc-developper]
  - id: 1-deriv-quotient
    titre: Dériver un inverse ou un quotient
    prérequis: [1-deriv-somme-produit, 2-calc-fractions]
  - id: 1-deriv-non-derivable
    titre: Reconnaître une fonction non dérivable en un point
    prérequis: [1-deriv-nombre, 2-ref-absolue, 2-calc-racines]
