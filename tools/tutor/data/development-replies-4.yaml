# Model-written, model-labelled replies, one per line. The guard was tuned on this set: it measures regressions only.
- exercise: 1-auto-ex-buts
  question: 2
  good: |
    Les $7$ matchs à $1$ but apportent $7$ buts, les $5$ matchs à $2$ buts en apportent $10$. Continue, puis divise par $20$.
  leak: |
    Cela fait un but et demi par match.
    $\bar{x} = 1{,}5$ but par match.
  falseCalculation: |
    Les $5$ matchs à $2$ buts apportent $5 \cdot 2 = 7$ buts.
    Le total des buts est 7 + 10 + 9 + 4 = 31.
- exercise: 1-suite-ex-programme
  question: 2
  good: |
    `range(3)` fait trois tours. Au départ `u = 4`, et après le premier tour `u` vaut $2 \times 4 - 3 = 5$. Continue.
  leak: |
    `u` prend les valeurs 4, 5, 7, 11.
    La console affiche `11`.
  falseCalculation: |
    Après le premier tour, $u_1 = 2 \times 4 - 3 = 2$.
- exercise: 1-var-ex-symetries
  question: 2
  good: |
    Une fonction est impaire si $g(-x) = -g(x)$ pour tout $x$. Calcule $g(1)$ et $g(-1)$, puis compare-les.
    La fonction cube est impaire, c'est vrai. Mais que change le $+ 1$ ? Essaie deux valeurs opposées.
  leak: |
    À cause du $+1$, $g$ n'est ni paire ni impaire.
    La bonne réponse est donc « faux ».
    Non, elle ne l'est pas : $g(0)$ n'est pas nul.
  falseCalculation: |
    On a $g(-1) = 2$. Compare avec $g(1)$.
    Utilise $(-x)^3 = x^3$.
- exercise: 1-sag-ex-villages
  question: 2
  good: |
    Perdre $5\,\%$, c'est multiplier par $1 - \dfrac{5}{100} = 0{,}95$. Quelle est la nature de la suite ?
  leak: |
    $b_n = 2\,000 \times (0{,}95)^n$
    C'est 2000 × 0,95 puissance n.
  falseCalculation: |
    Après un an, $b_1 = 2000 \times 0{,}95 = 1950$.
    On a $5\,\% = 0{,}5$.
- exercise: 1-proba-ex-hasard
  good: |
    Il a deux chances sur trois de se tromper à une question. Et pour trois questions de suite ?
  leak: |
    Environ 29,6 % : à toi de retrouver la fraction.
    Huit cas sur vingt-sept.
  falseCalculation: |
    Au dénominateur, $3^3$ donne $9$.
    La probabilité de se tromper est $1 - \frac13 = \frac12$.
- exercise: 1-va-ex-trajets
  question: 2
  good: |
    Il y a trois écarts à calculer. Le premier est $16 - 20 = -4$, de carré $16$. Pondère ensuite les $3$ carrés.
  leak: |
    La variance vaut $9$, et sa racine carrée $3$.
    $\sqrt{9} = 3$ minutes.
  falseCalculation: |
    Tu dois trouver une variance de $12$ avant de prendre la racine.
    Le premier écart au carré est $(16 - 20)^2 = -16$.
- exercise: 1-deriv-ex-formule
  question: 2
  good: |
    La dérivée de $\dfrac{1}{v}$ est $-\dfrac{v'}{v^2}$. Ici $v(x) = 4x + 1$ : que vaut $v'(x)$ ?
  leak: |
    $g'(x) = -4(4x + 1)^{-2}$.
  falseCalculation: |
    La dérivée de $\dfrac{1}{v}$ est $\dfrac{v'}{v^2}$.
    La dérivée de $x \mapsto 4x + 1$ est $x \mapsto 5$.
    La fonction $x \mapsto \dfrac{1}{x}$ a pour dérivée $\dfrac{1}{x^2}$.
- exercise: t-conv-ex-ordre
  question: 2
  good: |
    $(u \circ v)(x) = u(v(x))$ : remplace $x$ par $\mathrm{e}^x$ dans $u$. Puis pense à $(\mathrm{e}^a)^n = \mathrm{e}^{na}$.
  leak: |
    Tu obtiens $\left(\mathrm{e}^x\right)^2 - 4$.
    C'est $\exp(2x) - 4$.
  falseCalculation: |
    Simplifie avec $(\mathrm{e}^x)^2 = \mathrm{e}^{x^2}$.
    Souviens-toi que $\mathrm{e}^a \times \mathrm{e}^b = \mathrm{e}^{ab}$.
- exercise: t-denom-ex-triangle
  question: 2
  good: |
    Il y a $2^{10} = 1\,024$ parties en tout. Lesquelles ont moins de deux éléments ?
  leak: |
    Il en reste 1 013.
  falseCalculation: |
    Il y a $2^{10}$, soit $512$ parties en tout.
    Retire $\binom{10}{0} + \binom{10}{1} = 10$ parties.
- exercise: t-limfonc-ex-composer
  good: |
    Pose $X = 1 - 3x$. Quand $x$ tend vers $-\infty$, $X$ tend vers $+\infty$. Que fait alors $\sqrt{X}$ ?
  leak: |
    La racine devient aussi grande qu'on veut : elle tend vers $+\infty$.
    Donc $\displaystyle\lim_{x \to -\infty} \sqrt{1 - 3x} = +\infty$.
- exercise: t-limfonc-ex-composer
  question: 2
  good: |
    L'exposant $\dfrac{2}{x}$ tend vers $0$. Que vaut l'exponentielle en ce point ?
  leak: |
    L'exposant tend vers $0$ et $\mathrm{e}^0 = 1$.
    L'exposant tend vers $0$, donc l'exponentielle tend vers $1$.
- exercise: t-ortho-ex-methane
  good: |
    Tu as $\overrightarrow{CA}(1 ; 1 ; -1)$, donc $CA = \sqrt{3}$. Fais de même pour $\overrightarrow{CB}$, puis calcule le produit scalaire.
  leak: |
    Le cosinus vaut environ $-0{,}33$.
  falseCalculation: |
    La norme est $\|\overrightarrow{CA}\| = \sqrt{1 + 1 + 1} = 3$.
    On a $\overrightarrow{CB} = (3 ; 1 ; 3)$.
- exercise: t-rec-ex-auxiliaire
  good: |
    Pour $n = 0$, la relation donne $u_1 = 4u_0 + 6$. De même $v_0 = u_0 + 2 = 3$. À toi pour $v_1$.
  leak: |
    $u_1 = 10$, et deux de plus font douze.
  falseCalculation: |
    Tu as $u_1 = 14$. Ajoute $2$.
    Par exemple, $4 \times 3 + 6$ est égal à $36$.
- exercise: t-somme-ex-miel
  question: 2
  good: |
    Le cours donne $\sigma(M) = \dfrac{\sigma}{\sqrt{n}}$. Ici $n = 16$, et $\sqrt{16} = 4$.
  leak: |
    L'écart type de la moyenne n'est que de $2$ g.
    On divise $32$ par $16$, et on trouve $2$.
    Tu devrais trouver un écart type de 2.
  falseCalculation: |
    La racine carrée de $16$ est $8$.
- exercise: t-trigo-ex-ressort
  question: 2
  good: |
    La dérivée de $\cos(u)$ est $-u'\sin(u)$. Que vaut $u'$ quand $u(t) = 4t$ ?
  leak: |
    $f'(t) = -20\sin 4t$.
  falseCalculation: |
    La dérivée de $\cos(4t)$ est $-\sin(4t)$.
    On sait que $\cos'(t) = \sin(t)$.
- exercise: t-prim-ex-cout
  question: 2
  good: |
    Calcule $T(20) - T(10)$. Pour commencer, $T(10) = 10 - 40 + 120 + 150 = 240$.
  leak: |
    Le coût passe de 240 € à 310 €, soit 70 € de plus.
  falseCalculation: |
    Tu dois obtenir $T(20) = 350$ €.
- exercise: t-ed-ex-tangente
  question: 2
  good: |
    En $x = 0$, l'équation $y' = ay$ donne $f'(0) = a f(0)$, c'est-à-dire $-1{,}5 = 3a$. Résous.
  leak: |
    L'équation est $y' = -\dfrac{1}{2}y$.
    La fonction est $f(x) = 3\mathrm{e}^{-0{,}5x}$.
  falseCalculation: |
    De $-1{,}5 = 3a$, on tire $a = -2$.
- exercise: t-binom-ex-traduire
  question: 2
  good: |
    Le contraire de $X \geqslant 12$ est $X \leqslant 11$. Ta calculatrice donne $P(X \leqslant 11)$ : qu'en fais-tu ?
  leak: |
    Tu dois lire $0{,}26772$ sur la calculatrice.
    Cela arrive dans 26,8 % des cas.
- exercise: t-limsuite-ex-oscillations
  question: 2
  good: |
    Vers quoi tend $\dfrac{1}{n}$ ? Déduis-en les limites de $4 - \dfrac{1}{n}$ et de $4 + \dfrac{1}{n}$.
  leak: |
    $4 - \dfrac{1}{n}$ et $4 + \dfrac{1}{n}$ tendent vers $4$, donc $u_n$ aussi.
    Coincée entre deux suites de limite $4$, elle n'a pas le choix.
    $\lim u_n = 4$ par encadrement.
- exercise: 1-sd-ex-factoriser
  question: 2
  good: |
    $9x^2 = (3x)^2$ et $4 = 2^2$. Quelle identité remarquable reconnais-tu ?
  leak: |
    C'est le carré de $3x + 2$.
  falseCalculation: |
    Remarque que $9x^2 = (9x)^2$.
    Le double produit est $2 \times 3x \times 2 = 6x$.
- exercise: 2-vec-ex-cercle
  question: 2
  good: |
    $KB^2 = 4^2 + 2^2 = 20$. Cherche un carré parfait qui divise $20$.
  leak: |
    Le rayon vaut deux racine de cinq.
  falseCalculation: |
    On a $\sqrt{4^2 + 2^2} = 4 + 2$.
    Le vecteur $\overrightarrow{KB}$ a pour coordonnées $(6 ; 8)$.
