format: 1
id: 1-auto
titre: Automatismes
classe: Première
thème: Toute l’année
ordre: 12
poids: 100
compétences:
  - id: 1-auto-appliquer-taux
    titre: Trouver une valeur finale ou initiale
    prérequis: [2-auto-coefficient, 2-evol-taux]
  - id: 1-auto-calculer-taux
    titre: Calculer un taux d’évolution
    prérequis: [2-evol-taux, 2-auto-ecritures]
  - id: 1-auto-successives
    titre: Enchaîner des évolutions
    prérequis: [1-auto-appliquer-taux, 2-evol-successives]
  - id: 1-auto-reciproque
    titre: Calculer un taux réciproque
    prérequis: [1-auto-successives, 2-evol-reciproque]
  - id: 1-auto-produit-nul
    titre: Résoudre une équation produit nul
    prérequis: [2-equa-produit]
  - id: 1-auto-signe
    titre: Déterminer le signe d’une expression
    prérequis: [2-signe-affine, 2-signe-produit]
  - id: 1-auto-developper
    titre: Développer, factoriser, réduire
    prérequis: [2-calc-developper, 2-calc-factoriser]
  - id: 1-auto-resoudre-graphique
    titre: Résoudre graphiquement
    prérequis: [2-auto-image, 2-fonc-resoudre-k]
  - id: 1-auto-signe-variations
    titre: Lire un signe et des variations
    prérequis: [1-auto-resoudre-graphique, 2-var-tableau]
  - id: 1-auto-tracer-droite
    titre: Tracer une droite
    prérequis: [2-droite-tracer]
  - id: 1-auto-lire-droite
    titre: Lire l’équation réduite d’une droite
    prérequis: [2-droite-directeur, 2-var-affine]
  - id: 1-auto-pente
    titre: Calculer un coefficient directeur
    prérequis: [2-droite-reduite]
  - id: 1-auto-graphiques
    titre: Lire un graphique statistique
    prérequis: [2-auto-graphiques, 2-auto-boites]
  - id: 1-auto-donnees
    titre: Passer du graphique aux données
    prérequis: [1-auto-graphiques, 2-auto-proportion]
  - id: 1-auto-indicateurs
    titre: Calculer et interpréter des indicateurs
    prérequis: [2-stat-moyenne, 2-stat-mediane]
  - id: 1-auto-conditionnelle
    titre: Calculer une probabilité conditionnelle
    prérequis: [2-proba-conditionnelle, 2-proba-arbre]
  - id: 1-auto-distinguer
    titre: Distinguer « et » de « sachant que »
    prérequis: [1-auto-conditionnelle, 2-proba-inversion]
