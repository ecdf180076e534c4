format: 1
id: 1-blanc
titre: Sujets blancs
classe: Première
thème: Examen
ordre: 99
rôle: examen
