format: 1
id: 1-logique
titre: Logique et raisonnement
classe: Première
thème: Toute l’année
ordre: 14
poids: 33
compétences:
  - id: 1-logique-conditions
    titre: Distinguer condition nécessaire et condition suffisante
    prérequis: [2-logique-implication, 2-logique-raisonner]
  - id: 1-logique-contraposee
    titre: Démontrer par contraposée
    prérequis: [1-logique-conditions, 2-logique-connecteurs]
  - id: 1-logique-statut
    titre: Reconnaître le rôle d’une égalité et de ses lettres
    prérequis: [2-logique-quantifier, 2-calc-developper, 2-equa-premier-degre]
  - id: 1-logique-quantificateurs
    titre: Repérer les quantificateurs et nier une proposition
    prérequis: [2-logique-quantifier, 2-logique-connecteurs]
