format: 1
id: 2-fonc
titre: Généralités sur les fonctions
classe: Seconde
thème: Fonctions
ordre: 5
compétences:
  - id: 2-fonc-image
    titre: Trouver une image ou un antécédent
    prérequis: [2-equa-premier-degre]
  - id: 2-fonc-domaine
    titre: Déterminer un ensemble de définition
    prérequis: [2-fonc-image, 2-reel-intervalles, 2-equa-inequation]
  - id: 2-fonc-courbe
    titre: Utiliser l’équation d’une courbe
    prérequis: [2-fonc-image]
  - id: 2-fonc-resoudre-k
    titre: Résoudre f(x) = k et f(x) < k
    prérequis: [2-fonc-courbe, 2-reel-intervalles]
  - id: 2-fonc-resoudre-fg
    titre: Résoudre f(x) = g(x) et f(x) < g(x)
    prérequis: [2-fonc-resoudre-k]
  - id: 2-fonc-modeliser
    titre: Modéliser avec une fonction
    prérequis: [2-fonc-image, 2-fonc-domaine, 2-calc-developper]
