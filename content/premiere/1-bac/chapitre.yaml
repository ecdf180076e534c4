format: 1
id: 1-bac
titre: Sujets blancs de l’épreuve anticipée
classe: Première
thème: Examen
ordre: 99
rôle: examen
