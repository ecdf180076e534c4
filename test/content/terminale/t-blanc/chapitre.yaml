format: 1
id: t-blanc
titre: Sujets blancs
classe: Terminale
thème: Examen
ordre: 99
rôle: examen
