format: 1
id: 2-signe
titre: Tableaux de signes
classe: Seconde
thème: Fonctions
ordre: 8
compétences:
  - id: 2-signe-affine
    titre: Trouver le signe de mx + p
    prérequis: [2-var-affine, 2-equa-premier-degre, 2-equa-inequation]
  - id: 2-signe-produit
    titre: Étudier le signe d’un produit
    prérequis: [2-signe-affine, 2-equa-produit]
  - id: 2-signe-quotient
    titre: Étudier le signe d’un quotient
    prérequis: [2-signe-produit, 2-fonc-domaine]
  - id: 2-signe-inequation
    titre: Résoudre une inéquation avec un tableau de signes
    prérequis: [2-signe-produit, 2-signe-quotient, 2-calc-factoriser]
