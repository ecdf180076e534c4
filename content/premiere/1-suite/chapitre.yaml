format: 1
id: 1-suite
titre: Généralités sur les suites
classe: Première
thème: Algèbre
ordre: 2
poids: 90
compétences:
  - id: 1-suite-generer
    titre: Comprendre la définition d’une suite
    prérequis: [2-fonc-image, 2-calc-developper]
  - id: 1-suite-termes
    titre: Calculer des termes
    prérequis: [1-suite-generer, 2-algo-for]
  - id: 1-suite-registres
    titre: Passer d’une formule à un graphique ou à une phrase
    prérequis: [1-suite-termes, 2-fonc-courbe]
  - id: 1-suite-modeliser
    titre: Modéliser par une suite
    prérequis: [1-suite-generer, 2-evol-taux]
  - id: 1-suite-variation
    titre: Étudier le sens de variation d’une suite
    prérequis: [1-suite-generer, 2-equa-comparer, 2-var-monotonie]
  - id: 1-suite-limite
    titre: Conjecturer une limite
    prérequis: [1-suite-termes, 1-suite-registres]
