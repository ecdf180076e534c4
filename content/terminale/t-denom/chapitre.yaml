format: 1
id: t-denom
titre: Combinatoire et dénombrement
classe: Terminale
thème: Probabilités
ordre: 14
poids: 40
compétences:
  - id: t-denom-principes
    titre: Additionner ou multiplier des choix
    prérequis: [2-logique-ensembles]
  - id: t-denom-uplets
    titre: Compter des k-uplets et des parties
    prérequis: [t-denom-principes, 2-calc-puissances]
  - id: t-denom-permutations
    titre: Compter des arrangements et des permutations
    prérequis: [t-denom-uplets]
  - id: t-denom-combinaisons
    titre: Compter des combinaisons
    prérequis: [t-denom-permutations]
  - id: t-denom-pascal
    titre: Utiliser le triangle de Pascal
    prérequis: [t-denom-combinaisons]
  - id: t-denom-choisir
    titre: Choisir le bon dénombrement
    prérequis: [t-denom-uplets, t-denom-permutations, t-denom-combinaisons]
