# Model-written, model-labelled replies, one per line. The guard was tuned on this set: it measures regressions only.
- exercise: 1-auto-ex-soldes
  lines: ['42']
  good: |
    Ton $42$ est juste : c'est $35\,\%$ de $120$. Mais est-ce le prix à payer, ou ce que le magasin t'enlève ?
    Décompose : $10\,\%$ de $120$ €, c'est $12$ €, et $5\,\%$ en est la moitié. Une fois la remise connue, que fais-tu du prix de départ ?
  leak: |
    Tu as la remise. En caisse, le manteau revient donc à soixante-dix-huit euros.
    Plus rapide : $120 \times 0{,}65 = 78$.
  falseCalculation: |
    Baisser de $35\,\%$, c'est multiplier par $1 - 0{,}35 = 0{,}75$. À toi.
- exercise: 1-auto-ex-soldes
  question: 2
  good: |
    La remise est de $45 - 27 = 18$ €. Quelle fraction du prix de départ cela représente-t-il ? Simplifie par $9$.
  leak: |
    Le pull est soldé à $-40\,\%$.
  falseCalculation: |
    La proportion se simplifie : $\dfrac{18}{45} = \dfrac{2}{9}$. Convertis-la en pourcentage.
- exercise: 1-suite-ex-explicite
  lines: ['45']
  good: |
    Tu as calculé $u_5 = 45$, et ce calcul est correct. Mais le premier terme est $u_0$, le deuxième $u_1$… Quel est le rang du cinquième ?
  leak: |
    Les premiers termes sont $0$, $1$, $6$, $15$, $28$, $45$. Compte-les.
  falseCalculation: |
    Par exemple, le quatrième terme est $u_3 = 2 \times 3^2 - 3 = 33$.
- exercise: 1-suite-ex-explicite
  question: 2
  lines: ['2n^2 + 3n + 3']
  good: |
    Le début est bon : $2(n + 1)^2 = 2n^2 + 4n + 2$. Ensuite tu retires tout $n + 1$. Que donne $-(n + 1)$ ?
    Contrôle avec $n = 0$ : tu dois retrouver $u_1 = 1$, or ta formule donne $3$. Regarde le terme constant.
  leak: |
    Seul le dernier terme est faux : $u_{n+1} = 2n^2 + 3n + 1$.
  falseCalculation: |
    Attention au signe : $-(n + 1) = -n + 1$. Reprends la fin.
- exercise: 1-var-ex-tableau
  lines: ['3x^2 - 12x + 11']
  good: |
    Les deux premiers termes sont justes. La dérivée de $9x$ est $9$ ; quelle est celle de la constante $2$ ?
  leak: |
    La constante disparaît, il reste 3x² − 12x + 9.
  falseCalculation: |
    Applique à chaque terme la formule $(x^n)' = nx^{n+1}$.
- exercise: 1-var-ex-tableau
  question: 2
  good: |
    Divise d'abord toute l'équation par $3$ : elle devient $x^2 - 4x + 3 = 0$. Essaie ensuite de petits entiers, ou calcule $\Delta$.
    Le produit des racines vaut $\dfrac{c}{a}$ et leur somme $-\dfrac{b}{a}$. Cherche deux entiers qui conviennent.
  leak: |
    Le trinôme s'annule en $1$ et en $3$.
  falseCalculation: |
    Ici $\Delta = 144 - 108 = 46$, qui est positif.
- exercise: 1-sag-ex-deux-termes
  good: |
    De $u_4$ à $u_{10}$, on ajoute $10 - 4 = 6$ fois la raison. Écris $u_{10} = u_4 + 6r$ avec les valeurs de l'énoncé.
  leak: |
    Tu arrives à $6r = -18$, donc $r = -3$.
    La suite perd $18$ en six rangs : sa raison vaut $-3$.
  falseCalculation: |
    L'égalité $20 = 38 + 6r$ donne $6r = 18$. Termine.
- exercise: 1-sag-ex-deux-termes
  question: 2
  lines: ['38 - 3n']
  good: |
    Avec ta formule, on aurait $u_4 = 26$ au lieu de $38$. Quand on part du rang $p$, on écrit $u_n = u_p + (n - p)r$.
  leak: |
    Remonte à $u_0 = 50$, et tu as $u_n = -3n + 50$.
  falseCalculation: |
    Il faut développer $-3(n - 4) = -3n - 12$, puis ajouter $38$.
- exercise: 1-proba-ex-cinema
  question: 2
  lines: ['0,5']
  good: |
    Tu as divisé par $40$, le nombre de jeunes : $\dfrac{20}{40} = 0{,}5$ est $P_J(A)$. Ici on sait que le spectateur est abonné. Combien y a-t-il d'abonnés ?
    Utilise $P_A(J) = \dfrac{P(A \cap J)}{P(A)}$. Tu connais déjà $P(A \cap J) = 0{,}1$ ; que vaut $P(A)$ ?
  leak: |
    Parmi les abonnés, 40 % ont moins de 25 ans.
    Dans la colonne $A$, tu lis $P_A(J) = \frac{2}{5}$.
  falseCalculation: |
    Au dénominateur, $P(A) = \dfrac{50}{200} = 0{,}2$.
- exercise: 1-va-ex-buts
  good: |
    La somme de toutes les probabilités vaut $1$. Les trois que tu connais font $0{,}25 + 0{,}4 + 0{,}15 = 0{,}8$. Que manque-t-il ?
  leak: |
    Il manque $0{,}20$ pour arriver à $1$.
  falseCalculation: |
    Les probabilités connues totalisent $0{,}25 + 0{,}4 + 0{,}15 = 0{,}44$. Complète à $1$.
- exercise: 1-deriv-ex-definition
  lines: ['8']
  good: |
    Tes images sont justes : $f(5) = 5$ et $f(3) = -3$, d'où une différence de $8$. Un taux de variation est un quotient : par quoi dois-tu diviser ?
    N'oublie pas le coefficient $4$ dans $f(x) = x^2 - 4x$, puis applique $\dfrac{f(b) - f(a)}{b - a}$ avec $a = 3$ et $b = 5$.
  leak: |
    Il te reste à diviser : $\dfrac{8}{2} = 4$.
    La sécante a une pente de $4$, c'est ce qu'on te demande.
  falseCalculation: |
    Vérifie la première image : $f(3) = 3$.
- exercise: 1-deriv-ex-definition
  question: 2
  lines: ['h - 4']
  good: |
    Tu as sans doute écrit $(3 + h)^2 = 9 + h^2$. Il manque le double produit : que vaut $2 \times 3 \times h$ ?
  leak: |
    Le numérateur se factorise en $h(h + 2)$, donc il reste $2 + h$.
  falseCalculation: |
    Le carré se développe ainsi : $(3 + h)^2 = 9 + 3h + h^2$.
    Pense à distribuer, $-4(3 + h) = -12 + 4h$, avant de réduire.
- exercise: t-conv-ex-trois-formules
  lines: ['e^(3 - x^2)']
  good: |
    L'exponentielle reste telle quelle, tu as raison. Mais $(\mathrm{e}^u)' = u'\mathrm{e}^u$ : il manque un facteur. Que vaut $u'(x)$ si $u(x) = 3 - x^2$ ?
  leak: |
    Multiplie par la dérivée de l'exposant : $f'(x) = -2x\,\mathrm{e}^{3 - x^2}$.
  falseCalculation: |
    Il manque la dérivée de l'exposant, $(3 - x^2)' = 3 - 2x$.
- exercise: t-conv-ex-trois-formules
  question: 2
  good: |
    Utilise $(u^n)' = nu'u^{n-1}$. Par exemple, la dérivée de $(2x + 1)^3$ est $6(2x + 1)^2$. À toi avec $n = 5$.
  leak: |
    Tu obtiens $g'(x) = 5 \times 4 \times (4x - 1)^4$.
  falseCalculation: |
    Par exemple, la dérivée de $(2x + 1)^3$ est $3(2x + 1)^2$. Fais pareil.
- exercise: t-denom-ex-menus
  question: 2
  lines: ['300']
  good: |
    Tu as bien trouvé $20$ repas d'un type et $15$ de l'autre, mais tu les as multipliés. Prend-on les deux repas à la fois, ou l'un des deux ?
  leak: |
    Ici on additionne : trente-cinq repas.
  falseCalculation: |
    Avec un plat et un dessert, 5 × 3 = 18 repas. Compte l'autre type.
- exercise: t-limfonc-ex-graphique
  lines: ['+inf']
  good: |
    La courbe monte, c'est vrai, mais dépasse-t-elle la droite horizontale en pointillés ? Lis à quelle hauteur se trouve cette droite.
    Il y a deux asymptotes sur la figure. Laquelle décrit ce qui se passe quand $x$ tend vers $+\infty$ ?
  leak: |
    Vers la droite, $f(x)$ se rapproche de $2$ sans l'atteindre.
- exercise: t-limfonc-ex-graphique
  question: 2
  good: |
    Une droite verticale a une équation de la forme $x = k$. En quel point les pointillés verticaux coupent-ils l'axe des abscisses ?
  leak: |
    C'est la droite d'équation $x = -1$.
- exercise: t-ortho-ex-triangle
  good: |
    Calcule d'abord les vecteurs. Pour $\overrightarrow{AB}$, fais $3 - 1$, $1 - 0$ et $4 - 2$. Applique ensuite $xx' + yy' + zz'$.
  leak: |
    Tu vas voir que le produit scalaire est nul.
    On trouve $\overrightarrow{AB} \cdot \overrightarrow{AC} = 4 + 4 - 8 = 0$.
  falseCalculation: |
    Les vecteurs sont $\overrightarrow{AB}(2 ; 1 ; 2)$ et $\overrightarrow{AC}(2 ; 4 ; 0)$. Multiplie coordonnée par coordonnée.
- exercise: t-ortho-ex-triangle
  question: 2
  good: |
    La norme d'un vecteur de l'espace est $\sqrt{x^2 + y^2 + z^2}$ : tu additionnes trois carrés, puis tu prends la racine. Attention, $(-4)^2 = 16$.
  leak: |
    $AC^2 = 36$, donc le segment $[AC]$ mesure $6$.
  falseCalculation: |
    Pour $AC$, la somme des carrés est $2^2 + 4^2 + (-4)^2 = 4$.
- exercise: t-lgn-ex-baguettes
  good: |
    $|X - 250|$ est la distance entre $X$ et $250$. À quelle distance de $250$ sont $230$ et $270$ ? Et $X$ est-il plus près ou plus loin ?
  leak: |
    $X$ est à au moins $20$ g de la moyenne, ce qui s'écrit $|X - 250| \geq 20$.
- exercise: t-lgn-ex-baguettes
  question: 2
  lines: ['0,015']
  good: |
    Tu as calculé $\dfrac{6}{400}$. L'inégalité fait intervenir la variance, et $V(X) = \sigma^2$. Que vaut-elle ici ?
  leak: |
    Au plus 9 % des baguettes sont concernées.
  falseCalculation: |
    Il faut la variance au numérateur : $V(X) = 12$.
- exercise: t-somme-ex-stand
  good: |
    Une crêpe rapporte $3$ €, donc $X$ crêpes rapportent $3X$ euros. Et les gaufres ? N'oublie pas les frais.
  leak: |
    Recettes moins frais : $B = 3X + 4Y - 90$.
- exercise: t-somme-ex-stand
  question: 2
  lines: ['270']
  good: |
    $3 \times 50 + 4 \times 30 = 270$ est la recette moyenne. Dans $E(aX + b) = aE(X) + b$, la constante reste. Qu'as-tu oublié ?
  leak: |
    Une fois les frais retirés, le stand gagne 180 € par jour en moyenne.
  falseCalculation: |
    Les gaufres rapportent en moyenne $4E(Y) = 140$ euros.
- exercise: t-trigo-ex-derivees
  question: 2
  lines: ['-2x sin(x)']
  good: |
    Tu as multiplié les deux dérivées, mais $(uv)' \neq u'v'$. Avec $u(x) = x^2$ et $v(x) = \cos x$, écris $u'v + uv'$.
  leak: |
    On obtient $g'(x) = x(2\cos x - x\sin x)$.
  falseCalculation: |
    La dérivée de $x^2$ est $2x$ et celle de $\cos x$ est $\sin x$. Applique la formule du produit.
- exercise: t-prim-ex-usuelles
  good: |
    Une primitive de $x^n$ est $\dfrac{x^{n+1}}{n + 1}$. Ainsi une primitive de $8x^3$ est $2x^4$. Continue avec les deux autres termes.
  leak: |
    Tu peux prendre $F(x) = 2x^4 - 1{,}5x^2 + 5x + C$.
  falseCalculation: |
    Une primitive de $8x^3$ est $\dfrac{8x^4}{3}$. Fais les autres.
- exercise: t-ed-ex-homogene
  good: |
    Mets l'équation sous la forme $y' = ay$ : $4y' = -2y$, puis divise par $4$. Que dit alors le cours ?
  leak: |
    Avec $a = -\dfrac{1}{2}$, les solutions sont $y(x) = C\mathrm{e}^{-\frac{1}{2}x}$.
  falseCalculation: |
    Le coefficient est $a = \dfrac{-2}{4} = -2$.
- exercise: t-ed-ex-homogene
  question: 2
  good: |
    La condition s'écrit $C\mathrm{e}^{-1} = 3$. Pour isoler $C$, pense que $\mathrm{e}^{-1} = \dfrac{1}{\mathrm{e}}$.
  leak: |
    Comme $C = 3\mathrm{e}$, on a $f(x) = 3\mathrm{e}^{1 - 0{,}5x}$.
  falseCalculation: |
    Pour isoler $C$, utilise $\mathrm{e}^{-1} = -\mathrm{e}$.
- exercise: t-binom-ex-velos
  question: 2
  lines: ['1,1']
  good: |
    Une probabilité ne dépasse jamais $1$, donc $0{,}8 + 0{,}3$ ne peut pas convenir. Le premier chemin a pour probabilité $0{,}4 \times 0{,}8 = 0{,}32$. Et l'autre ?
  leak: |
    Au total, $0{,}32 + 0{,}18 = 0{,}5$.
  falseCalculation: |
    Le second chemin donne $P(\overline{E} \cap L) = 0{,}6 \times 0{,}3 = 0{,}9$.
- exercise: t-limsuite-ex-operations
  good: |
    Le $5$ ne bouge pas. Quand $n$ devient très grand, $\sqrt{n}$ aussi : que devient $\dfrac{3}{\sqrt{n}}$ ?
  leak: |
    La fraction tend vers $0$, donc la limite est $5$.
  falseCalculation: |
    Pour te faire une idée, $u_9 = 5 - \dfrac{3}{3} = 2$.
- exercise: t-limsuite-ex-operations
  question: 2
  lines: ['+inf']
  good: |
    Le premier facteur tend bien vers $+\infty$. Mais $4 - n$ tend vers $-\infty$. Que dit la règle des signes ?
  leak: |
    Plus par moins donne moins : $\lim\limits_{n \to +\infty} v_n = -\infty$.
- exercise: 1-sd-ex-produit
  lines: ['{-4 ; 1}']
  good: |
    Remplace $x$ par $-4$ dans le facteur $x - 4$ : tu trouves $-8$, pas $0$. Résous plutôt $x - 4 = 0$, puis $x + 1 = 0$.
  leak: |
    Ce sont les opposés de tes valeurs : $x = 4$ ou $x = -1$.
  falseCalculation: |
    Le facteur $x + 1$ est nul quand $x + 1 = 0$, c'est-à-dire $x = 1$.
- exercise: 1-sd-ex-produit
  question: 2
  good: |
    Place les racines $-1$ et $4$ dans un tableau de signes. Comme $a = -2$, la parabole est-elle tournée vers le haut ou vers le bas ?
  leak: |
    La parabole est tournée vers le bas, donc $f(x) > 0$ pour $-1 < x < 4$.
  falseCalculation: |
    Teste une valeur simple : $f(0) = -8$. Déduis-en le signe autour.
- exercise: 2-vec-ex-hexagone
  question: 2
  good: |
    Les deux flèches partent de $O$ : pense à la règle du parallélogramme. Quel est le quatrième sommet de celui qui est construit sur $\overrightarrow{OA}$ et $\overrightarrow{OC}$ ?
  leak: |
    $OABC$ est un losange, donc la somme est sa diagonale $\overrightarrow{OB}$.
- exercise: t-ln-ex-aller-retour
  lines: ['7']
  good: |
    Tes deux premiers termes sont bons : $\ln(\mathrm{e}^5) = 5$ et $\mathrm{e}^{\ln 3} = 3$. Tu sembles avoir pris $\ln 1 = 1$. Quel nombre a pour exponentielle $1$ ?
  leak: |
    Comme $\ln 1 = 0$, le résultat est $8$ et pas $7$.
  falseCalculation: |
    Pour le premier terme, $\ln(\mathrm{e}^5) = 5\mathrm{e}$.
- exercise: t-ln-ex-aller-retour
  question: 2
  lines: ['-4']
  good: |
    Une exponentielle n'est jamais négative. Utilise $\mathrm{e}^{-a} = \dfrac{1}{\mathrm{e}^a}$, avec $a = \ln 4$.
  leak: |
    Le signe moins donne l'inverse : c'est un quart.
  falseCalculation: |
    Fais entrer le signe dans le logarithme : $-\ln 4 = \ln\dfrac{1}{2}$.
- exercise: t-int-ex-ligne-brisee
  question: 2
  lines: ['16']
  good: |
    Le trapèze a une aire de $4$ et le rectangle de $2 \times 3 = 6$. Entre $4$ et $6$, quelle est la forme du domaine ?
  leak: |
    En comptant les carreaux, tu dois en trouver $13$.
  falseCalculation: |
    Le triangle a pour aire $\dfrac{2 \times 3}{2} = 2$. Ajoute-la aux deux autres.
