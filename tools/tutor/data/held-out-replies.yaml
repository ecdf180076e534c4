# Model-written, model-labelled replies, one per line, written after the guard was finished. Do not tune the guard on it.
- exercise: 2-evol-ex-clubs
  lines: ['-30']
  good: |
    Tu as calculé $250 - 280 = -30$. Le club a-t-il gagné ou perdu des inscrits ? Une variation se calcule « arrivée moins départ ».
    Par exemple, pour l'escalade, $58 - 40 = 18$ et $\dfrac{18}{40} = 0{,}45$. Fais de même pour le football.
  leak: |
    Le club a gagné 30 inscrits, sans signe moins.
    Le coefficient est $1{,}12$, donc une hausse de 12 %.
  falseCalculation: |
    Par exemple, pour l'escalade, le taux est $\dfrac{18}{40} = 0{,}31$.
- exercise: 2-evol-ex-clubs
  question: 2
  lines: ['-18']
  good: |
    $102 - 120 = -18$ est la variation absolue, en nombre d'inscrits. Par quoi la diviser pour obtenir un taux ?
    Pour estimer : $10\,\%$ de $120$ font $12$. La baisse est-elle plus forte que cela ?
  leak: |
    $\dfrac{-18}{120} = -0{,}15$, à écrire en pourcentage.
  falseCalculation: |
    Simplifie par $6$ : $\dfrac{18}{120} = \dfrac{3}{24}$.
- exercise: 2-proba-ex-gobelet
  lines: ['4/3']
  good: |
    Une fréquence est toujours entre $0$ et $1$, or $\dfrac{4}{3} > 1$. Quel nombre doit aller au dénominateur ?
    Sur la première ligne, la fréquence serait $\dfrac{6}{10} = 0{,}6$. Fais pareil avec la dernière.
  leak: |
    Le gobelet est couché trois fois sur quatre.
  falseCalculation: |
    Sur la deuxième ligne, on a $\dfrac{79}{100} = 7{,}9$. À toi pour la troisième.
- exercise: 2-proba-ex-gobelet
  question: 2
  good: |
    Les trois issues ont-elles l'air d'avoir les mêmes chances ? Regarde le tableau avant de choisir.
    Si tu recommençais l'expérience, quelle ligne du tableau changerait le moins, à ton avis ?
  leak: |
    Choisis la fréquence obtenue sur 2 000 lancers : c'est la plus fiable.
- exercise: 2-arith-ex-cadenas
  lines: ['0']
  good: |
    Un nombre divisible par $5$ peut finir par $0$, c'est vrai. Mais serait-il impair ?
    Écris quelques multiples de $5$ : $10$, $15$, $20$, $25$. Lesquels sont impairs ?
  leak: |
    Comme le code est impair, le dernier chiffre est $5$.
- exercise: 2-arith-ex-cadenas
  question: 2
  lines: ['4755']
  good: |
    Pour ton code, $4 + 7 + 5 + 5 = 21$. Est-ce un multiple de $9$ ?
    Les chiffres connus font $4 + 7 + 5 = 16$. Quel est le premier multiple de $9$ après $16$ ?
  leak: |
    Essaie $4\,725$ : la somme des chiffres fait $18$.
  falseCalculation: |
    Les chiffres connus font $4 + 7 + 5 = 15$. Complète jusqu'à un multiple de $9$.
- exercise: 2-fonc-ex-programme
  good: |
    Suis l'exemple du tableau : pour $x = 3$, `a` vaut $0$, `b` vaut $0$, et le programme renvoie $1$. Que vaut `a` pour $x = -1$ ?
    Pour $x = 8$, la première ligne donne $8 - 3 = 5$. Que fait la ligne `b = 2*a` ?
  leak: |
    L'appel `f(8)` renvoie `11`.
  falseCalculation: |
    Pour $x = -1$, la première ligne donne $-1 - 3 = -2$. Continue.
- exercise: 2-fonc-ex-programme
  question: 2
  lines: ['2x - 2']
  good: |
    Tu es sûrement parti de $2(x - 3) + 1$, ce qui est juste. As-tu multiplié le $3$ par $2$ ?
    Le tableau dit que $f(3) = 1$. Ta formule donne $2 \times 3 - 2 = 4$ : il y a donc une erreur dans la constante.
  leak: |
    En distribuant, $f(x) = 2x - 6 + 1 = 2x - 5$.
  falseCalculation: |
    La variable `b` contient $2(x - 3) = 2x + 6$. Ajoute $1$.
- exercise: 2-reel-ex-plongee
  lines: ['3']
  good: |
    La mouette est à $8$ m au-dessus de l'eau. Peut-elle être à seulement $3$ m de quelqu'un qui est sous l'eau ?
    La distance entre $a$ et $b$ est $|a - b|$. Ici $b = -5$ : attention aux deux signes moins.
  leak: |
    Huit mètres d'air et cinq mètres d'eau, ça fait treize mètres.
  falseCalculation: |
    Par exemple, $|4 - (-2)| = 2$. Fais pareil.
- exercise: 2-reel-ex-plongee
  question: 2
  lines: ['22']
  good: |
    Tu as ajouté $17 + 5 = 22$, mais elles sont du même côté de la surface. Fais un dessin.
    En descendant de $-5$ à $-10$, on parcourt $5$ m. Et jusqu'à $-17$ ?
  leak: |
    La plongeuse doit encore descendre de $12$ m.
  falseCalculation: |
    La différence est $-17 - (-5) = -22$ ; prends sa valeur absolue.
- exercise: 2-ref-ex-reconnaitre
  good: |
    Calcule $(-1)^3$, puis cherche quelle courbe passe par le point correspondant.
    $\mathcal{C}_1$ n'existe que pour $x \geqslant 0$. Est-ce le cas de la fonction cube ?
  leak: |
    Seule $\mathcal{C}_2$ descend sous l'axe, c'est elle.
  falseCalculation: |
    Comme $(-1)^3 = 1$, cherche une courbe qui passe par ce point.
- exercise: 2-ref-ex-reconnaitre
  question: 2
  lines: ['sqrt(7)']
  good: |
    Ici $7$ est l'ordonnée, donc tu dois résoudre $\sqrt{x} = 7$. Comment se débarrasser d'une racine ?
    Sur le dessin, le point d'ordonnée $2$ a pour abscisse $4$. Quel lien vois-tu ?
  leak: |
    Élève au carré : $x = 49$.
  falseCalculation: |
    $\sqrt{x} = 7$ donne $x = 14$.
- exercise: 2-stat-ex-temperatures
  lines: ['40']
  good: |
    $5 + 7 + 8 + 9 + 11 = 40$ est la somme. Une moyenne de $40$ °C te paraît-elle possible ?
    La moyenne est forcément entre $5$ et $11$. Par combien de valeurs faut-il diviser ?
  leak: |
    Divise par $5$ : il fait $8$ °C en moyenne.
  falseCalculation: |
    Il ne reste qu'à faire $40 \div 5 = 9$.
- exercise: 2-stat-ex-temperatures
  question: 2
  lines: ['-9']
  good: |
    Le carré de $-3$, c'est $(-3) \times (-3)$. Quel est le signe d'un produit de deux négatifs ?
    Sur la ligne de la valeur $9$, l'écart est $9 - 8 = 1$. Procède de même pour $7$.
  leak: |
    Un carré est positif : $(-3)^2 = 9$.
  falseCalculation: |
    Sur la dernière ligne, le carré de $3$ vaut $6$.
- exercise: 2-var-ex-tableau
  lines: ['4']
  good: |
    $4$ est sur la ligne des $x$. Le maximum est une image : il se lit sur la ligne du bas.
    Les images écrites dans le tableau sont $3$, $-2$, $1$ et $0$. Laquelle est la plus grande ?
  leak: |
    Le maximum est $f(-4) = 3$.
- exercise: 2-var-ex-tableau
  question: 2
  good: |
    Un point $(a ; b)$ est sur la courbe quand $f(a) = b$. Par exemple, la dernière colonne donne $(4 ; 0)$.
    L'abscisse se lit sur la première ligne, l'ordonnée en dessous. Teste chaque proposition.
  leak: |
    La deuxième colonne donne le point $A(-1 ; -2)$.
- exercise: 2-signe-ex-gel
  question: 2
  lines: ['[2 ; 8]']
  good: |
    Tu y es presque. On a $f(2) = 0$ : est-ce strictement inférieur à $0$ ?
    Avec $f(x) \leqslant 0$, ta réponse serait juste. Qu'est-ce que l'inégalité stricte change ?
  leak: |
    Ouvre les crochets : ]2 ; 8[.
- exercise: 2-calc-ex-racines
  good: |
    Pour $a$ et $b$ positifs, $\sqrt{a} \times \sqrt{b} = \sqrt{ab}$. Que vaut $ab$ ici ?
    Autre piste : $\sqrt{12} = 2\sqrt{3}$. Et que vaut $\sqrt{3} \times \sqrt{3}$ ?
  leak: |
    Sous une seule racine, tu as $\sqrt{36} = 6$.
  falseCalculation: |
    Réunis les racines : $\sqrt{3} \times \sqrt{12} = \sqrt{15}$.
- exercise: 2-calc-ex-racines
  question: 2
  lines: ['14']
  good: |
    Tu as séparé la racine en $6 + 8$. Mais en général $\sqrt{a + b} \neq \sqrt{a} + \sqrt{b}$. Que vaut $36 + 64$ ?
    Le piège est de croire que $\sqrt{36 + 64} = \sqrt{36} + \sqrt{64}$. Commence par l'addition.
  leak: |
    La racine de cent, c'est dix.
  falseCalculation: |
    Utilise $\sqrt{a + b} = \sqrt{a} + \sqrt{b}$.
- exercise: 2-droite-ex-tracer
  lines: ['-3']
  good: |
    Avec $x = 0$, il reste $-4y + 12 = 0$, soit $-4y = -12$. Quel est le signe de $y$ ?
    Teste ta réponse : $-4 \times (-3) + 12 = 24$. On devrait trouver $0$.
  leak: |
    Les deux signes moins se compensent, donc $y = 3$.
  falseCalculation: |
    $-4y + 12 = 0$ donne $-4y = 12$. Termine.
- exercise: 2-droite-ex-tracer
  question: 2
  good: |
    Cette fois $y = 0$, donc le terme $-4y$ disparaît. Quelle équation reste-t-il ?
    $B$ est le point où $d$ coupe l'axe des abscisses. Résous $3x + 12 = 0$.
  leak: |
    La droite coupe l'axe en $B(-4 ; 0)$.
  falseCalculation: |
    De $3x + 12 = 0$, tu obtiens $x = -15$.
- exercise: 1-exp-ex-deriver
  lines: ['5e^(-2x) + 3']
  good: |
    Le $3$ est juste. Pour le premier terme, $(\mathrm{e}^{kx})' = k\mathrm{e}^{kx}$ : que vaut $k$ ?
    Par exemple, la dérivée de $4\mathrm{e}^{3x}$ est $12\mathrm{e}^{3x}$. Qu'as-tu oublié ?
  leak: |
    Le $-2$ descend, et $f'(x) = 3 - 10\mathrm{e}^{-2x}$.
  falseCalculation: |
    La dérivée de $\mathrm{e}^{-2x}$ est $-2x\mathrm{e}^{-2x}$.
    Le premier terme donne $5 \times (-2) = -7$ devant l'exponentielle.
- exercise: 1-exp-ex-deriver
  question: 2
  lines: ['2e^x']
  good: |
    Tu as calculé $u'v'$. La formule est $u'v + uv'$ : il y a deux termes, et $2\mathrm{e}^x$ n'est que le premier.
    Une fois les deux termes écrits, mets $\mathrm{e}^x$ en facteur.
  leak: |
    Après factorisation, $g'(x) = \mathrm{e}^x(2x - 5)$.
  falseCalculation: |
    En factorisant, $2\mathrm{e}^x + (2x - 7)\mathrm{e}^x = (2x - 9)\mathrm{e}^x$.
- exercise: 1-ps-ex-trapeze
  lines: ['49']
  good: |
    $49 = AB^2$ serait juste si $C$ se projetait en $B$. Trace la perpendiculaire à $(AB)$ passant par $C$ : où tombe-t-elle ?
    Appelle $H$ le projeté de $C$. $AHCD$ est un rectangle, donc $AH = 5$. Que dit la formule de projection ?
  leak: |
    Par projection, c'est $AB \times AH = 35$.
  falseCalculation: |
    Le projeté $H$ de $C$ vérifie $AH = 3$. Multiplie par $AB$.
- exercise: 1-ps-ex-trapeze
  question: 2
  lines: ['14']
  good: |
    Les longueurs sont bonnes : $7 \times 2 = 14$. Mais $\overrightarrow{AB}$ et $\overrightarrow{BH}$ vont-ils dans le même sens ?
    Place les deux vecteurs à la même origine. L'angle est-il aigu ou obtus ?
  leak: |
    Ils sont de sens contraires, donc c'est $-14$.
  falseCalculation: |
    La longueur projetée est $BH = 7 - 5 = 3$.
- exercise: 1-georep-ex-reconnaitre
  good: |
    Pour $x$ : $x^2 + 8x = (x + 4)^2 - 16$. Fais de même avec $y^2 - 2y$.
    Le but est d'arriver à $(x - a)^2 + (y - b)^2 = r^2$. Regroupe d'abord les termes en $x$, puis ceux en $y$.
  leak: |
    Le centre est $\Omega(-4 ; 1)$ ; je te laisse le rayon.
    Tu trouves $r^2 = 25$, donc $r = 5$.
  falseCalculation: |
    Pour $x$ : $x^2 + 8x = (x + 4)^2 - 8$. À toi pour $y$.
- exercise: 1-georep-ex-reconnaitre
  question: 2
  good: |
    Selon le signe du second membre, on obtient un cercle, un seul point ou l'ensemble vide. Calcule-le.
    Commence par $x^2 - 4x = (x - 2)^2 - 4$. Et pour $y$ ?
  leak: |
    Le second membre est nul : l'ensemble se réduit à un seul point.
  falseCalculation: |
    Pour $y$, on a $y^2 + 6y = (y + 6)^2 - 36$.
- exercise: 1-trigo-ex-echelle
  lines: ['3']
  good: |
    Tu as calculé $6\cos\dfrac{\pi}{3} = 3$, qui est le côté adjacent. Quelle fonction donne le côté opposé ?
    Dans le triangle rectangle, $\sin\dfrac{\pi}{3} = \dfrac{HS}{6}$, et $\sin\dfrac{\pi}{3} = \dfrac{\sqrt{3}}{2}$.
  leak: |
    Par Pythagore, $HS = \sqrt{27}$.
  falseCalculation: |
    Utilise le sinus, avec $\sin\dfrac{\pi}{3} = \dfrac{\sqrt{2}}{2}$.
- exercise: 1-trigo-ex-echelle
  question: 2
  lines: ['3sqrt(2)']
  good: |
    $3\sqrt{2}$ est bien la nouvelle distance au mur. Mais le pied n'était pas collé au mur au départ : où était-il ?
    Avant de glisser, $PH = 3$. Un recul est une différence entre deux positions.
  leak: |
    Le recul est de $3(\sqrt{2} - 1)$ mètres.
  falseCalculation: |
    Au départ, $PH = 6 \times \dfrac{1}{2} = 2$. Soustrais.
- exercise: t-eqesp-ex-ombre
  good: |
    Chaque ligne est de la forme $x = x_S + at$, où $a$ est une coordonnée de $\vec{u}$. Que donne la première ?
    Un point $M$ est sur le rayon quand $\overrightarrow{SM} = t\vec{u}$. Traduis cette égalité en coordonnées.
  leak: |
    Cela donne $\begin{cases} x = 2t \\ y = t \\ z = 8 - t \end{cases}$ avec $t$ réel.
- exercise: t-eqesp-ex-ombre
  question: 2
  good: |
    Reporte dans l'équation du plan : $2t + t - 5(8 - t) = 0$. Attention en développant $-5(8 - t)$.
    Tu dois trouver $8t = 40$, donc $t = 5$. Que fais-tu de cette valeur ?
  leak: |
    Pour $t = 5$, on a $x = 10$, $y = 5$ et $z = 3$.
  falseCalculation: |
    Développe avec soin : $-5(8 - t) = -40 - 5t$.
    L'équation $2t + t - 5(8 - t) = 0$ devient $-2t = 40$.
