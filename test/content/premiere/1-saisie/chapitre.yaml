format: 1
id: 1-saisie
titre: Toutes les réponses
classe: Première
thème: Essais
ordre: 90
compétences:
  - id: 1-saisie-calculer
    titre: Mener un calcul
