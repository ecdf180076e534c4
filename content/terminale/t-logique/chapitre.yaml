format: 1
id: t-logique
titre: Logique et raisonnement
classe: Terminale
thème: Python et logique
ordre: 19
poids: 71
compétences:
  - id: t-logique-negation
    titre: Nier une proposition quantifiée
    prérequis: [1-logique-quantificateurs, 2-logique-connecteurs]
  - id: t-logique-equivalence
    titre: Raisonner par équivalence
    prérequis: [1-logique-conditions, 2-logique-implication]
  - id: t-logique-vrai-faux
    titre: Prouver ou réfuter une affirmation
    prérequis: [t-logique-negation, 2-logique-raisonner, 1-logique-contraposee]
