format: 1
id: t-offert
titre: Équations
classe: Terminale
thème: Analyse
ordre: 1
compétences:
  - id: t-offert-resoudre
    titre: Résoudre une équation du premier degré
