format: 1
id: t-conv
titre: Dérivation et convexité
classe: Terminale
thème: Analyse
ordre: 4
poids: 67
compétences:
  - id: t-conv-composee
    titre: Dériver une fonction composée
    prérequis: [1-deriv-usuelles, 1-exp-derivee]
  - id: t-conv-etude
    titre: Mener l’étude complète d’une fonction
    prérequis: [t-conv-composee, 1-var-signe-derivee, t-limfonc-operations]
  - id: t-conv-seconde
    titre: Calculer une dérivée seconde
    prérequis: [t-conv-composee, 1-deriv-somme-produit]
  - id: t-conv-convexite
    titre: Étudier la convexité d’une fonction
    prérequis: [t-conv-seconde, 1-var-signe-derivee]
  - id: t-conv-inflexion
    titre: Trouver un point d’inflexion
    prérequis: [t-conv-convexite]
  - id: t-conv-graphique
    titre: Lire la convexité sur un graphique
    prérequis: [t-conv-convexite, t-conv-inflexion, 1-deriv-graphique]
  - id: t-conv-inegalite
    titre: Démontrer une inégalité par convexité
    prérequis: [t-conv-convexite, 1-deriv-tangente]
