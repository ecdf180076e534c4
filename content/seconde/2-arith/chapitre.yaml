format: 1
id: 2-arith
titre: Arithmétique
classe: Seconde
thème: Nombres et calculs
ordre: 2
compétences:
  - id: 2-arith-multiples
    titre: Reconnaître multiples et diviseurs
    prérequis: [2-reel-ensembles]
  - id: 2-arith-parite
    titre: Raisonner sur les nombres pairs et impairs
    prérequis: [2-arith-multiples, 2-auto-developper]
  - id: 2-arith-irreductible
    titre: Rendre une fraction irréductible
    prérequis: [2-arith-multiples, 2-auto-fractions]
  - id: 2-arith-problemes
    titre: Résoudre un problème sur les entiers
    prérequis: [2-arith-multiples, 2-arith-parite]
