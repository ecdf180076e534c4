format: 1
id: t-cont
titre: Continuité
classe: Terminale
thème: Analyse
ordre: 5
poids: 58
rôle: cours
compétences:
  - id: t-cont-definition
    titre: Reconnaître une fonction continue
    prérequis: [t-limfonc-operations, 1-deriv-non-derivable]
  - id: t-cont-tvi
    titre: Prouver qu’une équation a une solution
    prérequis: [t-cont-definition, 2-fonc-resoudre-k]
  - id: t-cont-unicite
    titre: Prouver qu’une solution est unique (bijection)
    prérequis: [t-cont-tvi, t-conv-etude]
  - id: t-cont-encadrer
    titre: Encadrer une solution
    prérequis: [t-cont-unicite, 2-reel-encadrer, 2-algo-while]
  - id: t-cont-suite
    titre: Trouver la limite d’une suite récurrente
    prérequis: [t-cont-definition, t-limsuite-monotone, t-rec-inegalite]
