format: 1
id: t-trigo
titre: Fonctions sinus et cosinus
classe: Terminale
thème: Analyse
ordre: 7
poids: 23
compétences:
  - id: t-trigo-derivees
    titre: Dériver et représenter sinus et cosinus
    prérequis: [1-trigo-cos-sin, t-conv-composee]
  - id: t-trigo-equation
    titre: Résoudre une équation trigonométrique
    prérequis: [1-trigo-valeurs, 1-trigo-associes]
  - id: t-trigo-inequation
    titre: Résoudre une inéquation trigonométrique
    prérequis: [t-trigo-equation, 1-trigo-placer]
  - id: t-trigo-etude
    titre: Étudier une fonction trigonométrique
    prérequis: [t-trigo-derivees, t-trigo-inequation, t-conv-etude]
