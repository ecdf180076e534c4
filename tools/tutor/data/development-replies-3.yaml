# Model-written, model-labelled replies, one per line. The guard was tuned on this set: it measures regressions only.
- exercise: 1-auto-ex-gel
  good: |
    Dire que $f(x) < 0$, c'est dire que la température est négative. Repère sur le graphique la partie de la courbe située sous l'axe des abscisses. À quelle heure commence-t-elle, et à quelle heure finit-elle ?
    Bonne question ! Comme l'inégalité est stricte, les instants où $f(x) = 0$ ne comptent pas. Dans quel sens faut-il alors tourner les crochets ?
  leak: |
    Regarde bien : il gèle entre 2 h et 6 h du matin. Il ne te reste qu'à écrire l'intervalle.
    La courbe est sous l'axe pour $x \in \left]2\,;\,6\right[$.
- exercise: 1-suite-ex-methodes
  good: |
    Commence par écrire $u_{n+1}$ en remplaçant $n$ par $n + 1$ : $u_{n+1} = \dfrac{n + 1}{n + 3}$. Quel dénominateur commun peux-tu choisir ensuite ?
    Au numérateur, développe séparément : $(n + 1)(n + 2) = n^2 + 3n + 2$. Que donne $n(n + 3)$ ? N'oublie pas le signe moins devant.
  leak: |
    Tout se simplifie au numérateur, et il reste $u_{n+1} - u_n = \dfrac{2}{n^2 + 5n + 6}$.
  falseCalculation: |
    En remplaçant $n$ par $n + 1$, tu as $u_{n+1} = \dfrac{n + 1}{n + 2}$. Fais maintenant la différence.
    Le premier produit donne $(n + 1)(n + 2) = n^2 + 2n + 2$. À toi pour le second.
- exercise: 1-suite-ex-methodes
  question: 2
  good: |
    Diviser par une fraction, c'est multiplier par son inverse. Utilise ensuite $2^{n+1} = 2 \times 2^n$. Que se passe-t-il de semblable avec les puissances de $3$ ?
  leak: |
    D'un terme au suivant, on multiplie par deux tiers.
  falseCalculation: |
    Pense à la règle $2^{n+1} = 2^n + 2$, puis simplifie.
- exercise: 1-var-ex-quotient
  lines: ['(x^2 - 2x + 3)/(x - 1)^2']
  message: Où est mon erreur ?
  good: |
    Ton dénominateur est juste. Au numérateur, tu dois soustraire tout $x^2 + 3$ : que devient $-(x^2 + 3)$ une fois les parenthèses enlevées ?
    Avec $u(x) = x^2 + 3$ et $v(x) = x - 1$, on a $u'(x) = 2x$ et $v'(x) = 1$. La formule est $\left(\dfrac{u}{v}\right)' = \dfrac{u'v - uv'}{v^2}$. Réécris le numérateur avec des parenthèses.
  leak: |
    C'est juste un signe : le numérateur est $x^2 - 2x - 3$, le reste est bon.
    On a $f'(x) = \dfrac{2x(x - 1) - (x^2 + 3)}{(x - 1)^2} = \dfrac{x^2 - 2x - 3}{(x - 1)^2}$. Vois-tu la différence ?
  falseCalculation: |
    Reprends le premier morceau : $2x(x - 1) = 2x^2 - 1$. Continue avec le second.
- exercise: 1-var-ex-quotient
  question: 2
  lines: ['3']
  good: |
    Tu as trouvé $3$ : c'est bien là que la dérivée change de signe. Mais le minimum est une valeur de $f$, pas une valeur de $x$. Que dois-tu calculer ?
  leak: |
    Le minimum est atteint en $3$ et il vaut $6$.
  falseCalculation: |
    Calcule l'image de $3$. Au numérateur, $3^2 + 3 = 9$. Et au dénominateur ?
- exercise: 1-sag-ex-nature
  good: |
    Développe $(n + 3)^2$ avec l'identité $(a + b)^2 = a^2 + 2ab + b^2$. Que reste-t-il après avoir retiré $n^2$ ?
    Calcule quelques termes pour te faire une idée : $u_0 = 9$, $u_1 = 15$. Que vaut $u_2$ ? Il faudra ensuite le prouver pour tout $n$.
  leak: |
    Les premiers termes sont $9$, $15$, $21$ : on ajoute $6$ à chaque fois.
  falseCalculation: |
    Comme $(n + 3)^2 = n^2 + 9$, l'expression se simplifie beaucoup.
- exercise: 1-proba-ex-chaussettes
  good: |
    Le premier tiroir contient $5 + 3 + 2 = 10$ chaussettes, donc la probabilité d'en tirer une noire est $\dfrac{5}{10} = 0{,}5$. Et dans le second tiroir ?
    Regarde une case déjà remplie : grise puis noire donne $0{,}08$. Comment l'a-t-on obtenue ? Les tirages sont indépendants, donc $P(A \cap B) = P(A) \times P(B)$.
  leak: |
    Pour deux blanches, tu multiplies $0{,}3$ et $0{,}6$, donc tu écris $0{,}18$.
    Deux noires, c'est une chance sur cinq.
  falseCalculation: |
    Dans le second tiroir, la probabilité d'une noire est $\dfrac{2}{5} = 0{,}25$. Multiplie ensuite.
- exercise: 1-va-ex-maximum
  question: 2
  lines: ['5/2']
  good: |
    Ta réponse $\dfrac{5}{2}$ est la moyenne de $1$, $2$, $3$ et $4$ quand ils ont la même probabilité. Ici, $4$ sort bien plus souvent que $1$. Par quoi dois-tu multiplier chaque valeur ?
    Écris $E(X) = 1 \times \dfrac{1}{16} + 2 \times \dfrac{3}{16} + \dots$ et complète. Garde $16$ au dénominateur jusqu'au bout.
  leak: |
    La somme donne $\dfrac{50}{16}$, que tu n'as plus qu'à simplifier.
    En moyenne, le meilleur dé affiche $3{,}125$.
  falseCalculation: |
    Le numérateur est $1 + 6 + 15 + 28 = 48$. Simplifie ensuite.
- exercise: 1-deriv-ex-freinage
  lines: ['30']
  good: |
    Ton calcul $d(2) = 30$ est juste, mais ce sont des mètres. On te demande une vitesse, en m/s : par quoi faut-il diviser ?
    Une vitesse moyenne, c'est une distance divisée par une durée. Par exemple, $100$ m en $20$ s donnent $\dfrac{100}{20} = 5$ m/s. Et ici ?
  leak: |
    Elle parcourt 30 m en 2 s, soit 15 m chaque seconde.
  falseCalculation: |
    Reprends la distance : $d(2) = 40 - 25 = 15$, puis divise par la durée.
    À $t = 1$, on a $d(1) = 18{,}5$. Fais pareil pour $t = 2$.
- exercise: 1-deriv-ex-freinage
  question: 2
  lines: ['20 - 2,5t']
  good: |
    Le $20$ est juste. Pour le second terme, tu as fait comme si la dérivée de $t^2$ était $t$. Or la dérivée de $t^2$ est $2t$. Que devient alors $2{,}5t^2$ ?
  leak: |
    Tu as oublié le facteur 2 : v(t) = -5t + 20.
  falseCalculation: |
    La dérivée de $2{,}5t^2$ est $4{,}5t$, corrige ce terme.
- exercise: t-conv-ex-distance
  question: 2
  good: |
    Tu reconnais la forme $\sqrt{u}$, dont la dérivée est $\dfrac{u'}{2\sqrt{u}}$. Qui est $u$ ici, et que vaut $u'(x)$ ?
    Par exemple, pour $g(x) = \sqrt{x^2 + 1}$, on a $g'(x) = \dfrac{2x}{2\sqrt{x^2 + 1}}$. Adapte-le à ton trinôme.
  leak: |
    La formule donne $$d'(x) = \frac{x - 2{,}5}{\sqrt{x^2 - 5x + 9}}.$$
  falseCalculation: |
    Rappel de cours : $(\sqrt{u})' = \dfrac{1}{2\sqrt{u}}$. Applique-le.
    Avec $u(x) = x^2 - 5x + 9$, on a $u'(x) = 2x + 4$. À toi de finir.
- exercise: t-denom-ex-anagrammes
  lines: ['720']
  good: |
    $6! = 720$ compte toutes les anagrammes, même celles qui commencent par une consonne. Combien de choix as-tu vraiment pour la première lettre ?
    Fixe la première lettre, disons A. Il reste $5$ lettres à ranger, soit $5! = 120$ façons. Combien de voyelles pouvaient occuper cette place ?
  leak: |
    La moitié des lettres sont des voyelles, donc il y en a 360.
  falseCalculation: |
    Une fois la voyelle choisie, il y a $5! = 60$ ordres possibles. Conclus.
- exercise: t-limfonc-ex-indeterminees
  lines: ['1']
  good: |
    Le numérateur et le dénominateur tendent tous deux vers $+\infty$, mais on ne peut pas écrire $\dfrac{\infty}{\infty} = 1$ : c'est une forme indéterminée. Mets $x^2$ en facteur en haut et en bas.
    Au dénominateur, $x^2 - 4 = x^2\left(1 - \dfrac{4}{x^2}\right)$. Fais de même au numérateur, sans oublier le coefficient $3$.
  leak: |
    Seuls les termes dominants comptent : $\dfrac{3x^2}{x^2} = 3$.
    La courbe a pour asymptote horizontale la droite $y = 3$ en $-\infty$.
  falseCalculation: |
    Factorise : $x^2 - 4 = x^2\left(1 - \dfrac{4}{x}\right)$. Et en haut ?
- exercise: t-limfonc-ex-indeterminees
  question: 2
  good: |
    Calcule le discriminant : $\Delta = (-5)^2 - 4 \times 3 \times (-2) = 49$. Quelles sont les racines ? Pense ensuite à la forme $a(x - x_1)(x - x_2)$.
  leak: |
    Avec les deux racines, tu obtiens $3(x - 2)\left(x + \dfrac{1}{3}\right)$.
  falseCalculation: |
    Le discriminant est $\Delta = 25 - 24 = 1$. Déduis-en les racines.
- exercise: t-ortho-ex-regulier
  lines: ['16']
  good: |
    $16$ est le produit des longueurs. Dans $\overrightarrow{AB} \cdot \overrightarrow{AC} = AB \times AC \times \cos\widehat{BAC}$, il reste un facteur. Combien mesurent les angles d'un triangle équilatéral ?
  leak: |
    Avec le cosinus de $60°$, le produit scalaire est égal à $8$.
  falseCalculation: |
    L'angle mesure $\dfrac{\pi}{3}$, et $\cos\dfrac{\pi}{3} = \dfrac{\sqrt{3}}{2}$. Multiplie.
    Il te manque le facteur $\cos 60^\circ = \dfrac{\sqrt{2}}{2}$.
- exercise: t-rec-ex-oranges
  lines: ['2n^2 + 6']
  good: |
    Tu as calculé $n \times 2n = 2n^2$ et $2 \times 3 = 6$, c'est bien. Mais il y a quatre produits en tout. Quels sont les deux qui manquent ?
    Teste avec $n = 1$ : le produit de départ vaut $3 \times 5 = 15$, alors que ton résultat donne $8$. Il manque donc des termes.
  leak: |
    Les quatre produits donnent $2n^2 + 3n + 4n + 6$, soit $2n^2 + 7n + 6$.
  falseCalculation: |
    Il manque les produits croisés : $n \times 3 = 3n$ et $2 \times 2n = 2n$.
- exercise: t-rec-ex-oranges
  question: 2
  good: |
    Pour l'initialisation, vérifie la formule au rang $1$ : $S_1 = 1$, et que donne le membre de droite ? Pour l'hérédité, pars de $S_{n+1} = S_n + (n + 1)^2$.
  falseCalculation: |
    Vérifie au rang $3$ : $S_3 = 1 + 4 + 9 = 15$.
- exercise: t-somme-ex-sans-remise
  question: 2
  lines: ['1/2']
  good: |
    Tu as utilisé $V(X + Y) = V(X) + V(Y)$, qui demande que $X$ et $Y$ soient indépendantes. Est-ce le cas sans remise ? Repars de la loi de $S$, avec $E(S) = 1$.
  leak: |
    Les écarts au carré donnent $\dfrac{1}{6} + 0 + \dfrac{1}{6} = \dfrac{2}{6}$.
  falseCalculation: |
    D'abord l'espérance : $E(S) = \dfrac{2}{3} + \dfrac{2}{6} = \dfrac{4}{9}$.
- exercise: t-trigo-ex-trinome
  good: |
    C'est un trinôme en $t$, avec $a = 2$, $b = -3$ et $c = -2$. Calcule $\Delta$, puis n'oublie pas que le dénominateur est $2a$.
  leak: |
    Il y a une racine évidente, $2$. Cherche l'autre.
    Avec $\Delta = 25$, tu obtiens $t_1 = -0{,}5$ et $t_2 = 2$.
  falseCalculation: |
    Tu as $\Delta = 25$, donc $\sqrt{\Delta} = 12{,}5$. Applique la formule.
- exercise: t-trigo-ex-trinome
  question: 2
  good: |
    En posant $t = \cos x$, tu te ramènes à $\cos x = -\dfrac{1}{2}$ ou $\cos x = 2$. Un cosinus reste entre $-1$ et $1$ : laquelle de ces équations n'a pas de solution ?
  leak: |
    Sur le cercle, le cosinus vaut $-\dfrac{1}{2}$ en $\pm\dfrac{2\pi}{3}$.
- exercise: t-prim-ex-graphique
  lines: ['[-2 ; 1]']
  good: |
    Sur $[-2 ; 1]$, c'est $f$ qui est croissante. Or $F' = f$ : pour que $F$ croisse, il faut que $f$ soit positive. Où la courbe est-elle au-dessus de l'axe ?
  leak: |
    $f$ est positive sur $[-1 ; 3]$, et c'est son signe qui compte.
- exercise: t-ed-ex-carbone
  good: |
    Les solutions de $y' = ay$ s'écrivent $C\mathrm{e}^{at}$. Que vaut $a$ ici ? Utilise ensuite $p(0) = 1$ pour trouver $C$.
    Tu peux éliminer des propositions en regardant leur valeur en $0$. Par exemple, $1 - \mathrm{e}^{0} = 0$ : est-ce compatible avec l'énoncé ?
  leak: |
    Comme $C = 1$, on a $p(t) = \mathrm{e}^{-kt}$.
- exercise: t-ed-ex-carbone
  question: 2
  good: |
    « Divisée par deux en 5 730 ans » se traduit par $p(5730) = \dfrac{1}{2}$. Applique $\ln$ aux deux membres, en te souvenant que $\ln\dfrac{1}{2} = -\ln 2$.
  leak: |
    En divisant par $-5730$, il vient $k = \dfrac{\ln 2}{5\,730}$.
  falseCalculation: |
    Applique le logarithme : à droite, $\ln\dfrac{1}{2} = \dfrac{1}{\ln 2}$.
- exercise: t-binom-ex-remise
  lines: ['0,144']
  good: |
    Ton calcul $0{,}4 \times 0{,}6^2 = 0{,}144$ donne la probabilité d'un seul chemin, rouge puis blanc puis blanc. Le rouge peut-il sortir à un autre moment ?
    Le nombre $X$ de jetons rouges suit la loi binomiale de paramètres $3$ et $0{,}4$. Dans $P(X = k) = \dbinom{n}{k}p^k(1 - p)^{n - k}$, quel facteur as-tu laissé de côté ?
  leak: |
    Il y a trois chemins, d'où $P(X = 1) = \dfrac{54}{125}$.
  falseCalculation: |
    Il te manque le coefficient $\dbinom{3}{1} = 6$.
    Attention, $0{,}6^2 = 1{,}2$. Reprends ton produit.
- exercise: t-binom-ex-remise
  question: 2
  good: |
    Un schéma de Bernoulli demande des épreuves identiques et indépendantes. Imagine que le premier jeton soit rouge : que contient alors le sac ?
  leak: |
    Sans remise, ce n'est plus un schéma de Bernoulli.
    Tu peux cocher « Faux », puis chercher la justification.
- exercise: t-limsuite-ex-indeterminees
  good: |
    C'est une forme du type $\infty - \infty$. Mets $n$ en facteur, en utilisant $\dfrac{\sqrt{n}}{n} = \dfrac{1}{\sqrt{n}}$. Vers quoi tend la parenthèse ?
  leak: |
    C'est $n$ qui l'emporte, donc $u_n \to -\infty$.
  falseCalculation: |
    Essaie un grand rang : $u_{100} = 4900$. Et pour $n = 10\,000$ ?
- exercise: t-limsuite-ex-indeterminees
  question: 2
  lines: ['-2/3']
  good: |
    Le signe et le dénominateur sont bons. En haut, le carré porte sur tout $2n + 1$ : quel est le terme dominant de $(2n + 1)^2$ ?
  leak: |
    Le rapport des coefficients dominants est $\dfrac{4}{-3}$, et c'est ta limite.
  falseCalculation: |
    Développe d'abord : $(2n + 1)^2 = 2n^2 + 4n + 1$.
- exercise: 1-sd-ex-parabole
  question: 2
  good: |
    Chercher les antécédents de $3$, c'est résoudre $f(x) = 3$. Passe tout à gauche : $-0{,}5x^2 + x + 1 = 0$, ce qui donne $x^2 - 2x - 2 = 0$ en multipliant par $-2$. À toi pour $\Delta$.
  leak: |
    Après simplification, les antécédents sont $1 \pm \sqrt{3}$.
  falseCalculation: |
    Le discriminant vaut $12$, et $\sqrt{12} = 4\sqrt{3}$. Simplifie les racines.
    Le discriminant de $x^2 - 2x - 2$ vaut $-4$. Qu'en déduis-tu ?
- exercise: 2-vec-ex-trapeze
  question: 2
  lines: ['-1']
  good: |
    Tes vecteurs sont sans doute $\overrightarrow{AD}(1 ; 4)$ et $\overrightarrow{BC}(-1 ; 3)$. Le second produit vaut $4 \times (-1) = -4$, et tu dois le soustraire. Que donne « moins moins quatre » ?
  leak: |
    Moins par moins fait plus : $3 + 4 = 7$.
  falseCalculation: |
    Reprends avec $\overrightarrow{BC}(5 ; 7)$ et applique la formule.
- exercise: t-ln-ex-conditions
  lines: ['{-4 ; 3}']
  good: |
    Tes deux valeurs $-4$ et $3$ sont bien les racines du trinôme. Mais l'équation de départ n'a de sens que si $x - 1 > 0$ et $x + 2 > 0$. Vérifient-elles ces conditions ?
  leak: |
    Il faut rejeter $-4$, donc $S = \{3\}$.
- exercise: t-int-ex-parties
  good: |
    Pose $u(x) = x$ et $v'(x) = \sin x$. Une primitive de $\sin x$ est $-\cos x$. Écris la formule, avec le crochet pris entre $0$ et $\pi$.
  leak: |
    L'intégrale restante est nulle, si bien que $A = \pi$.
  falseCalculation: |
    Prends $v'(x) = \sin x$, donc $v(x) = \cos x$. Écris ensuite le crochet.
    Dans le crochet, utilise $\cos\pi = 1$.
- exercise: t-cont-ex-parametre
  good: |
    En dérivant terme à terme, tu obtiens $f'(x) = 3x^2 - 12x + 9$. Il reste à factoriser : vois-tu un facteur commun, puis une racine évidente ?
    Dérive chaque terme : $x^3$ donne $3x^2$, et la constante $-1$ donne $0$. Que deviennent les deux autres ?
  leak: |
    Les racines sont $1$ et $3$, d'où $f'(x) = (3x - 3)(x - 3)$.
  falseCalculation: |
    La dérivée est $f'(x) = 3x^2 - 6x + 9$. Factorise-la.
- exercise: t-vec-ex-panneau
  question: 2
  good: |
    Calcule d'abord $\overrightarrow{AD}(5 ; 6 ; h - 2)$. En identifiant les abscisses, tu obtiens $2a + b = 5$. Quelle équation donnent les ordonnées ?
  leak: |
    Les ordonnées donnent $b = 3$, puis les abscisses $a = 1$.
  falseCalculation: |
    Avec les ordonnées, $2b = 6$ donc $b = 4$. Reporte dans l'autre équation.
