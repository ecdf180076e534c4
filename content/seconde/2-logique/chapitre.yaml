format: 1
id: 2-logique
titre: Ensembles et logique
classe: Seconde
thème: Toute l’année
ordre: 17
compétences:
  - id: 2-logique-ensembles
    titre: Utiliser le langage des ensembles
  - id: 2-logique-connecteurs
    titre: Utiliser « et », « ou » et la négation
    prérequis: [2-logique-ensembles]
  - id: 2-logique-implication
    titre: Distinguer implication, réciproque et contraposée
    prérequis: [2-logique-connecteurs]
  - id: 2-logique-quantifier
    titre: Comprendre « pour tout » et « il existe »
    prérequis: [2-logique-connecteurs]
  - id: 2-logique-raisonner
    titre: Raisonner par contre-exemple, par cas ou par l’absurde
    prérequis: [2-logique-implication, 2-logique-quantifier]
