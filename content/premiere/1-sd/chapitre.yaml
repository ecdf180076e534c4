format: 1
id: 1-sd
titre: Second degré
classe: Première
thème: Algèbre
ordre: 1
poids: 60
compétences:
  - id: 1-sd-factorisee
    titre: Exploiter une forme factorisée
    prérequis: [2-equa-produit, 2-signe-produit]
  - id: 1-sd-somme-produit
    titre: Utiliser la somme et le produit des racines
    prérequis: [1-sd-factorisee, 2-calc-developper]
  - id: 1-sd-deux-racines
    titre: Retrouver un trinôme à partir de ses racines
    prérequis: [1-sd-factorisee, 2-fonc-courbe]
  - id: 1-sd-canonique
    titre: Mettre sous forme canonique
    prérequis: [2-calc-developper, 2-calc-factoriser]
  - id: 1-sd-discriminant
    titre: Résoudre une équation du second degré
    prérequis: [1-sd-canonique, 2-equa-carre, 2-calc-racines]
  - id: 1-sd-factoriser
    titre: Factoriser un trinôme
    prérequis: [1-sd-discriminant, 1-sd-somme-produit, 2-calc-factoriser]
  - id: 1-sd-signe
    titre: Résoudre une inéquation du second degré
    prérequis: [1-sd-discriminant, 1-sd-factorisee, 2-signe-inequation]
  - id: 1-sd-forme
    titre: Choisir la forme adaptée à un problème
    prérequis: [1-sd-canonique, 1-sd-factoriser, 2-calc-forme]
