format: 1
id: 2-evol
titre: Proportions et évolutions
classe: Seconde
thème: Statistiques et probabilités
ordre: 11
compétences:
  - id: 2-evol-proportion
    titre: Calculer et utiliser une proportion
    prérequis: [2-arith-irreductible]
  - id: 2-evol-pourcentage-de
    titre: Calculer un pourcentage de pourcentage
    prérequis: [2-evol-proportion]
  - id: 2-evol-taux
    titre: Calculer et appliquer un taux d’évolution
    prérequis: [2-evol-proportion, 2-equa-premier-degre]
  - id: 2-evol-successives
    titre: Enchaîner plusieurs évolutions
    prérequis: [2-evol-taux]
  - id: 2-evol-reciproque
    titre: Trouver une évolution réciproque
    prérequis: [2-evol-taux, 2-evol-successives]
