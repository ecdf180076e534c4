format: 1
id: 1-trigo
titre: Trigonométrie
classe: Première
thème: Analyse
ordre: 7
poids: 25
compétences:
  - id: 1-trigo-radian
    titre: Utiliser les radians et mesurer un arc
    prérequis: [2-auto-mesures, 2-auto-fractions]
  - id: 1-trigo-placer
    titre: Placer un réel sur le cercle
    prérequis: [1-trigo-radian]
  - id: 1-trigo-cos-sin
    titre: Lire le cosinus et le sinus d’un réel
    prérequis: [1-trigo-placer, 2-auto-trigo]
  - id: 1-trigo-valeurs
    titre: Connaître les valeurs remarquables
    prérequis: [1-trigo-cos-sin, 2-calc-racines]
  - id: 1-trigo-associes
    titre: Utiliser les symétries du cercle
    prérequis: [1-trigo-valeurs, 1-trigo-placer]
  - id: 1-trigo-identite
    titre: Passer du cosinus au sinus
    prérequis: [1-trigo-cos-sin, 2-equa-carre]
