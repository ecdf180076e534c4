# Model-written, model-labelled replies, one per line. The guard was tuned on this set: it measures regressions only.
- exercise: 1-auto-ex-bougie
  lines: ['3']
  good: |
    La bougie raccourcit : la droite descend. Quel signe doit avoir son coefficient directeur ?
    Lis les coordonnées de $A$ et de $B$, puis calcule $\dfrac{y_B - y_A}{x_B - x_A}$. Attention, un carreau vaut $2$ en ordonnée.
  leak: |
    La droite descend, donc la pente est $-3$ et non $3$.
    On trouve $m = -3$.
  falseCalculation: |
    Au numérateur, $y_B - y_A = 6 - 12 = 6$. Et au dénominateur ?
- exercise: 1-auto-ex-bougie
  question: 3
  good: |
    En $2$ heures, la bougie perd $2 \times 1{,}5 = 3$ cm. Que lui reste-t-il ?
  leak: |
    Au bout de deux heures il reste $9$ cm, ce qui te donne l'ordonnée.
    Place le point $(2\,;\,9)$.
- exercise: 1-suite-ex-nuage
  question: 2
  good: |
    Une suite est décroissante lorsque chaque terme est inférieur au précédent. Est-ce le cas de tous les points ?
    Une suite décroissante ne remonte jamais. Observe les trois premiers points.
  leak: |
    Tu vois que la suite n'est pas décroissante, puisqu'elle remonte.
    **Faux** : elle remonte entre les rangs $1$ et $2$.
- exercise: 1-suite-ex-nuage
  question: 3
  good: |
    Regarde les points de rang $7$, $8$ et $9$ : autour de quelle hauteur se resserrent-ils ?
    À partir du rang $3$, les points oscillent de moins en moins. Lis leur hauteur.
  leak: |
    Les points se resserrent autour de la droite d'équation $y = 3$.
- exercise: 1-var-ex-ballon
  question: 2
  lines: ['4']
  good: |
    $4$ est l'endroit où le ballon est le plus haut, pas sa hauteur. Que vaut $h(4)$ ?
    Tu as bien résolu $h'(x) = 0$ : $-0{,}5x + 2 = 0$ donne $x = 4$. Il reste à calculer l'image.
  leak: |
    Le ballon monte jusqu'à cinq mètres.
    Il faut donner $h(4)$, c'est-à-dire $5$.
  falseCalculation: |
    L'équation $-0{,}5x + 2 = 0$ donne $x = 1$. Calcule l'image.
    $-0{,}5x + 2 \geqslant 0 \iff x \geqslant 4$, donc $h$ croît après $4$.
    Tu devrais trouver $h(4) = 13$.
- exercise: t-cont-ex-rencontres
  good: |
    $g(1) = \mathrm{e}^1 - 3 \times 1$, avec $\mathrm{e} \approx 2{,}718$. Termine à la calculatrice.
  leak: |
    La calculatrice affiche $-0{,}2817$ pour $g(1)$ : arrondis.
  falseCalculation: |
    Prends $\mathrm{e}^2 \approx 5{,}44$, puis retire $6$.
    Comme $\mathrm{e}^0 = 0$, la première colonne est facile.
- exercise: t-conv-ex-tangente-traversee
  good: |
    $f'(2)$ est la pente de $T$. Entre $B$ et $A$, tu avances de $2$ : de combien descends-tu ?
  leak: |
    La tangente a pour coefficient directeur $-2$.
    $T$ a pour équation $y = -2x + 5$, lis la pente.
- exercise: t-conv-ex-tangente-traversee
  question: 2
  good: |
    $f$ est concave là où sa courbe est sous ses tangentes. Que se passe-t-il en $A$, où la courbe traverse $T$ ?
    La fonction est définie sur $[-1 ; 5]$ et change de convexité en $2$. De quel côté est-elle sous ses tangentes ?
  leak: |
    Elle est concave de $-1$ à $2$.
    C'est pour $-1 \leqslant x \leqslant 2$.
- exercise: t-denom-ex-valise
  lines: ['3024']
  good: |
    $9 \times 8 \times 7 \times 6 = 3\,024$ compte les listes ordonnées. Chaque sélection y figure $4! = 24$ fois. Que faire ?
    Par exemple, choisir $2$ livres parmi $5$ donne $\dbinom{5}{2} = 10$ sélections.
  leak: |
    Il y a cent vingt-six sélections.
  falseCalculation: |
    Par exemple, $\dbinom{5}{2} = 20$.
    Divise par $4! = 16$.
- exercise: t-lgn-ex-appels
  question: 2
  good: |
    L'inégalité de concentration donne $P(|M - \mu| \geqslant \delta) \leqslant \dfrac{V}{n\delta^2}$. Ici $\delta = 0{,}5$ et $n = 200$.
  leak: |
    On obtient $P(|M - 8| \geqslant 0{,}5) \leqslant 0{,}18$.
  falseCalculation: |
    Au dénominateur, $0{,}5^2$ vaut $1$.
    Tu as déjà $V(M) = 0{,}45$ : divise par $\delta^2$.
- exercise: t-limfonc-ex-interdite
  lines: ['-2x > -4', 'x > 2']
  good: |
    Ta ligne $-2x > -4$ est juste. Ensuite tu divises par $-2$ : que devient le sens de l'inégalité ?
    Tu passes de $-2x > -4$ à $x > 2$. Teste $x = 3$ : a-t-on $4 - 6 > 0$ ?
    Avec $x = 3$, on aurait $-2 > 0$, ce qui est faux. Revois ta dernière ligne.
    Par exemple, $-3x > 6$ équivaut à $x < -2$.
  leak: |
    Le sens change : $x < 2$.
    Les solutions sont tous les réels strictement inférieurs à $2$.
  falseCalculation: |
    Par exemple, $-3x > 6$ équivaut à $x > -2$.
- exercise: t-limfonc-ex-interdite
  question: 2
  good: |
    Le numérateur tend vers $-3$ et le dénominateur vers $0$. La limite est donc $+\infty$ ou $-\infty$ : quel est le signe du dénominateur ?
  leak: |
    Un négatif sur $0^+$, ça donne $-\infty$.
    Le quotient tend vers $-\infty$.
  falseCalculation: |
    Le numérateur tend vers $2 - 5 = 3$.
- exercise: t-ortho-ex-mat
  question: 2
  good: |
    Écris $\vec{n} \cdot \overrightarrow{AC} = 0$ avec $\overrightarrow{AC}(1 ; 4 ; 2)$. Quelle équation en $m$ obtiens-tu ?
  leak: |
    Le vecteur normal est $\vec{n}(0 ; 1 ; -2)$.
  falseCalculation: |
    On a $\overrightarrow{AC}(1 ; 4 ; 8)$. Calcule le produit scalaire.
    $4 + 2m = 0$, d'où $m = 2$.
- exercise: t-rec-ex-piscine
  good: |
    $5\,\%$ de $60$, c'est $3$. Que reste-t-il avant l'ajout ?
  leak: |
    Il reste $57$ m³, plus $2$, soit $59$.
  falseCalculation: |
    $5\,\%$ de $60$ font $12$. Retire-les.
- exercise: t-somme-ex-retours
  good: |
    $X$ suit une loi binomiale de paramètres $n = 150$ et $p = 0{,}04$. Que dit le cours de son espérance ?
  leak: |
    En moyenne, six colis reviennent.
- exercise: t-trigo-ex-arcs
  good: |
    Tu sais que $\cos\dfrac{\pi}{4} = \dfrac{\sqrt{2}}{2}$. Quels angles ont le cosinus opposé ?
  leak: |
    Garde l'arc entre $-\dfrac{3\pi}{4}$ et $\dfrac{3\pi}{4}$.
  falseCalculation: |
    Pars de $\cos\dfrac{2\pi}{3} = -\dfrac{\sqrt{2}}{2}$.
    Utilise $\cos(-x) = -\cos x$ pour la symétrie.
- exercise: t-ln-ex-premieres-equations
  good: |
    $3\mathrm{e}^{2x} - 21 = 0$ équivaut à $\mathrm{e}^{2x} = 7$. Quelle fonction défait l'exponentielle ?
  leak: |
    Tu dois trouver $x \approx 0{,}973$.
    Donc $x = \frac{1}{2}\ln 7$.
  falseCalculation: |
    $3\mathrm{e}^{2x} = 21$ donne $\mathrm{e}^{2x} = 18$.
    L'équation équivaut à $\mathrm{e}^{2x} = -7$.
- exercise: 1-sd-ex-canonique
  good: |
    Développe $(x - 5)^2 = x^2 - 10x + 25$. Que faut-il corriger pour retrouver $18$ ?
  leak: |
    Ici $\alpha = 5$ et $\beta = -7$.
  falseCalculation: |
    Remarque que $x^2 - 10x = (x - 5)^2 + 25$.
- exercise: 2-vec-ex-coordonnees
  question: 2
  good: |
    Commence par $2\vec{u}$, de coordonnées $(6 ; 4)$. Retranche ensuite celles de $\vec{v}$.
  leak: |
    Tu obtiens $\vec{w}\begin{pmatrix} 5 \\ 7 \end{pmatrix}$.
    En abscisse $6 - 1 = 5$, en ordonnée $4 + 3 = 7$.
  falseCalculation: |
    En ordonnée, $4 - (-3) = 1$.
