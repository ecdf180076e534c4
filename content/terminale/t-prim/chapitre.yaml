format: 1
id: t-prim
titre: Primitives
classe: Terminale
thème: Analyse
ordre: 8
poids: 40
compétences:
  - id: t-prim-verifier
    titre: Vérifier qu’une fonction est une primitive
    prérequis: [t-conv-composee, 1-deriv-somme-produit, t-ln-derivee]
  - id: t-prim-reference
    titre: Utiliser les primitives usuelles
    prérequis: [t-prim-verifier, 1-deriv-usuelles, t-trigo-derivees]
  - id: t-prim-composee
    titre: Reconnaître la dérivée d’une composée
    prérequis: [t-prim-reference, t-conv-composee, t-ln-derivee]
  - id: t-prim-condition
    titre: Trouver la primitive qui vérifie une condition
    prérequis: [t-prim-reference, t-prim-composee]
