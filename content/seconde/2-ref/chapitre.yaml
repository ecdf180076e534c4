format: 1
id: 2-ref
titre: Fonctions de référence
classe: Seconde
thème: Fonctions
ordre: 7
compétences:
  - id: 2-ref-carre
    titre: Utiliser la fonction carré
    prérequis: [2-fonc-courbe, 2-var-tableau, 2-calc-puissances]
  - id: 2-ref-inverse
    titre: Utiliser la fonction inverse
    prérequis: [2-fonc-domaine, 2-var-tableau]
  - id: 2-ref-absolue
    titre: Utiliser la fonction valeur absolue
    prérequis: [2-reel-distance, 2-var-tableau]
  - id: 2-ref-racine-cube
    titre: Utiliser les fonctions racine carrée et cube
    prérequis: [2-fonc-courbe, 2-calc-racines, 2-calc-puissances]
  - id: 2-ref-resoudre
    titre: Résoudre avec une fonction de référence
    prérequis: [2-fonc-resoudre-k, 2-ref-carre, 2-ref-inverse]
  - id: 2-ref-comparer
    titre: Comparer deux images sans les calculer
    prérequis: [2-var-monotonie, 2-ref-carre, 2-ref-inverse]
