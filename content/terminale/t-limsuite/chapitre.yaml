format: 1
id: t-limsuite
titre: Limites de suites
classe: Terminale
thème: Analyse
ordre: 2
poids: 70
rôle: cours
compétences:
  - id: t-limsuite-definition
    titre: Comprendre la limite d’une suite
    prérequis: [1-suite-limite, 2-reel-intervalles]
  - id: t-limsuite-operations
    titre: Calculer une limite par opérations
    prérequis: [t-limsuite-definition, 2-calc-factoriser]
  - id: t-limsuite-comparaison
    titre: Utiliser la comparaison ou le théorème des gendarmes
    prérequis: [t-limsuite-operations, 2-equa-inegalites]
  - id: t-limsuite-geometrique
    titre: Trouver la limite d’une suite géométrique
    prérequis: [t-limsuite-operations, 1-sag-geometrique, 1-sag-somme-geo]
  - id: t-limsuite-monotone
    titre: Prouver qu’une suite monotone converge
    prérequis: [t-limsuite-definition, t-rec-inegalite]
  - id: t-limsuite-seuil
    titre: Rechercher un seuil
    prérequis: [t-limsuite-definition, 2-algo-while, t-rec-modeliser]
