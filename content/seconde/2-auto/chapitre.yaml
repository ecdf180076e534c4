format: 1
id: 2-auto
titre: Automatismes
classe: Seconde
thème: Toute l’année
ordre: 15
compétences:
  - id: 2-auto-fractions
    titre: Calculer avec des fractions
    prérequis: []
  - id: 2-auto-puissances
    titre: Calculer une puissance
    prérequis: []
  - id: 2-auto-ecritures
    titre: Passer d’une écriture d’un nombre à une autre
    prérequis: [2-auto-fractions]
  - id: 2-auto-comparer
    titre: Comparer deux nombres
    prérequis: [2-auto-ecritures]
  - id: 2-auto-ordre-grandeur
    titre: Estimer un ordre de grandeur
    prérequis: [2-auto-puissances]
  - id: 2-auto-vraisemblance
    titre: Repérer un résultat impossible
    prérequis: [2-auto-ordre-grandeur]
  - id: 2-auto-proportion
    titre: Calculer une proportion
    prérequis: [2-auto-ecritures]
  - id: 2-auto-partie-tout
    titre: Retrouver la partie ou le tout
    prérequis: [2-auto-proportion]
  - id: 2-auto-coefficient
    titre: Traduire une évolution par un coefficient
    prérequis: [2-auto-partie-tout]
  - id: 2-auto-abscisse
    titre: Lire une abscisse sur une droite graduée
    prérequis: []
  - id: 2-auto-coordonnees
    titre: Lire les coordonnées d’un point
    prérequis: [2-auto-abscisse]
  - id: 2-auto-unites
    titre: Convertir des unités
    prérequis: [2-auto-puissances]
  - id: 2-auto-mesures
    titre: Calculer un périmètre, une aire, un volume
    prérequis: [2-auto-formule]
  - id: 2-auto-pythagore-thales
    titre: Appliquer Pythagore et Thalès
    prérequis: [2-auto-puissances, 2-auto-fractions]
  - id: 2-auto-trigo
    titre: Utiliser cosinus, sinus et tangente
    prérequis: [2-auto-pythagore-thales]
  - id: 2-auto-formule
    titre: Remplacer les lettres d’une formule
    prérequis: [2-auto-puissances]
  - id: 2-auto-litteral
    titre: Simplifier une écriture littérale
    prérequis: [2-auto-fractions]
  - id: 2-auto-developper
    titre: Développer et factoriser dans des cas simples
    prérequis: [2-auto-litteral]
  - id: 2-auto-equations
    titre: Résoudre une équation ou une inéquation simple
    prérequis: [2-auto-litteral]
  - id: 2-auto-isoler
    titre: Isoler une lettre dans une formule
    prérequis: [2-auto-equations]
  - id: 2-auto-image
    titre: Lire une image ou des antécédents
    prérequis: [2-auto-coordonnees]
  - id: 2-auto-courbe
    titre: Utiliser l’équation d’une courbe
    prérequis: [2-auto-coordonnees, 2-auto-formule]
  - id: 2-auto-affine
    titre: Reconnaître une fonction affine ou linéaire
    prérequis: [2-auto-courbe]
  - id: 2-auto-graphiques
    titre: Lire un diagramme statistique
    prérequis: [2-auto-coordonnees, 2-auto-proportion]
  - id: 2-auto-indicateurs
    titre: Calculer moyenne, médiane et quartiles
    prérequis: [2-auto-graphiques]
  - id: 2-auto-boites
    titre: Comparer des boîtes à moustaches
    prérequis: [2-auto-indicateurs]
  - id: 2-auto-proba-bornes
    titre: Situer une probabilité entre 0 et 1
    prérequis: [2-auto-comparer]
  - id: 2-auto-somme-issues
    titre: Additionner les probabilités des issues
    prérequis: [2-auto-proba-bornes]
  - id: 2-auto-contraire
    titre: Utiliser l’événement contraire
    prérequis: [2-auto-somme-issues]
  - id: 2-auto-equiprobabilite
    titre: Calculer une probabilité en comptant les issues
    prérequis: [2-auto-proportion, 2-auto-somme-issues]
