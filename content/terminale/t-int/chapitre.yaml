format: 1
id: t-int
titre: Calcul intégral
classe: Terminale
thème: Analyse
ordre: 10
poids: 83
compétences:
  - id: t-int-aire
    titre: Voir une intégrale comme une aire
    prérequis: [t-cont-definition]
  - id: t-int-fonction
    titre: Étudier une fonction définie par une intégrale
    prérequis: [t-int-aire, t-prim-verifier]
  - id: t-int-calculer
    titre: Calculer une intégrale avec une primitive
    prérequis: [t-int-fonction, t-prim-reference, t-prim-composee]
  - id: t-int-proprietes
    titre: Utiliser la linéarité et la relation de Chasles
    prérequis: [t-int-calculer]
  - id: t-int-inegalites
    titre: Comparer et encadrer des intégrales
    prérequis: [t-int-proprietes, 1-var-inegalite]
  - id: t-int-ipp
    titre: Intégrer par parties
    prérequis: [t-int-calculer, t-int-proprietes, 1-deriv-somme-produit]
  - id: t-int-entre-courbes
    titre: Calculer l’aire entre deux courbes
    prérequis: [t-int-aire, t-int-calculer, 1-var-inegalite]
  - id: t-int-moyenne
    titre: Calculer et interpréter une valeur moyenne
    prérequis: [t-int-calculer]
  - id: t-int-suite
    titre: Étudier une suite d’intégrales
    prérequis: [t-int-inegalites, t-int-ipp, t-limsuite-comparaison]
