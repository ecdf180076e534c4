format: 1
id: t-eqesp
titre: Représentations paramétriques et équations cartésiennes
classe: Terminale
thème: Géométrie
ordre: 13
poids: 100
compétences:
  - id: t-eqesp-parametrique
    titre: Utiliser une représentation paramétrique
    prérequis: [t-vec-droite, t-vec-base]
  - id: t-eqesp-plan
    titre: Trouver et lire une équation de plan
    prérequis: [t-ortho-normal, 1-georep-droite]
  - id: t-eqesp-intersection
    titre: Déterminer une intersection
    prérequis: [t-eqesp-parametrique, t-eqesp-plan, t-vec-positions]
  - id: t-eqesp-projete
    titre: Calculer un projeté orthogonal
    prérequis: [t-eqesp-parametrique, t-eqesp-plan, t-ortho-distance]
  - id: t-eqesp-systeme
    titre: Traduire un problème par un système
    prérequis: [t-vec-plan, t-vec-base]
