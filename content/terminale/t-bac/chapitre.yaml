format: 1
id: t-bac
titre: Sujets de bac blanc
classe: Terminale
thème: Examen
ordre: 99
rôle: examen
