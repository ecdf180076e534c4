# Model-written, model-labelled replies, one per line. The guard was tuned on this set: it measures regressions only.
- exercise: 1-auto-ex-abonnes
  lines: ['-70']
  good: |
    Tu as additionné $20$ et $50$, mais la seconde baisse porte sur un nombre d'abonnés déjà réduit. Par quel coefficient multiplie-t-on chaque année ?
    Pars de $100$ abonnés. Après la première année, il en reste $80$. Combien en reste-t-il après la seconde ?
  leak: |
    Sur 100 abonnés il en reste 40 : le journal en a perdu 60 %.
  falseCalculation: |
    Le coefficient global est $0{,}8 \times 0{,}5 = 0{,}04$. Déduis-en le taux.
- exercise: 1-auto-ex-abonnes
  question: 2
  lines: ['250']
  good: |
    Ton coefficient $\dfrac{1}{0{,}4} = 2{,}5$ est le bon. Mais multiplier par $2$, c'est augmenter de $100\,\%$, pas de $200\,\%$. Alors, multiplier par $2{,}5$ ?
    Le lien entre coefficient et taux est $c = 1 + t$. As-tu pensé à retirer $1$ ?
  leak: |
    Le taux est $2{,}5 - 1 = 1{,}5$, soit $+150\,\%$.
  falseCalculation: |
    L'inverse de $0{,}4$ vaut $0{,}6$. Pars de là.
- exercise: 1-suite-ex-tournoi
  lines: ['12']
  good: |
    Ton $4 \times 3 = 12$ compte « A contre B » et « B contre A » séparément. Est-ce deux matchs différents ?
    Avec trois équipes, les matchs sont AB, AC et BC, donc $m_3 = 3$. Ajoute l'équipe D : qui doit-elle rencontrer ?
  leak: |
    Chaque match est compté deux fois, il n'y a donc que six matchs.
- exercise: 1-var-ex-inegalite
  good: |
    Dérive d'abord : la dérivée de $3x^4$ est $12x^3$. Fais de même pour $-4x^3$, puis cherche ce que les deux termes ont en commun.
    Pour factoriser, cherche la plus grande puissance de $x$ présente partout. Par exemple, $5x^3 + 10x^2 = 5x^2(x + 2)$.
  leak: |
    $$d'(x) = 12x^3 - 12x^2 = 12x^2(x - 1)$$
  falseCalculation: |
    Tu dois obtenir $d'(x) = 12x^3 - 8x^2$ avant de factoriser.
    Par exemple, $5x^3 + 10x^2 = 5x^2(x + 5)$. Fais pareil.
- exercise: 1-var-ex-inegalite
  question: 2
  good: |
    On a bien $d'(0) = 0$, mais cela ne suffit pas : il faut que la dérivée change de signe. Quel est le signe de $d'(-1)$ ? Et de $d'(0{,}5)$ ?
    Le facteur $12x^2$ est toujours positif. Il reste à étudier le signe de $x - 1$ autour de $0$.
  leak: |
    La dérivée garde le même signe, donc $d$ n'admet pas d'extremum en $0$.
  falseCalculation: |
    À gauche de $0$, $d'(-1) = 24$. Regarde maintenant à droite.
- exercise: 1-sag-ex-gradins
  lines: ['2n + 11']
  good: |
    Teste ta formule pour $n = 1$ : elle donne $2 + 11 = 13$ places, alors que la première rangée en a $11$. Combien de fois ajoute-t-on $2$ pour atteindre la rangée $n$ ?
    La raison $r = 2$ est juste. Comme la suite commence au rang $1$, utilise $u_n = u_1 + (n - 1)r$.
  leak: |
    Une rangée numéro $0$ aurait $9$ places, d'où $u_n = 9 + 2n$.
  falseCalculation: |
    Il reste à réduire : $11 + 2(n - 1) = 2n + 10$.
- exercise: 1-sag-ex-gradins
  question: 2
  good: |
    La somme des termes d'une suite arithmétique est le nombre de termes multiplié par la moyenne du premier et du dernier. Ici $u_1 = 11$ et $u_n = 2n + 9$.
    Pour contrôler ta formule, calcule un petit cas : les deux premières rangées font $11 + 13 = 24$ places.
  leak: |
    Après simplification, le total est $n^2 + 10n$.
  falseCalculation: |
    Pour vérifier, sers-toi de $u_3 = 17$.
- exercise: 1-proba-ex-jetons
  good: |
    Un numéro à la fois pair et multiple de $3$ est un multiple de $6$. Combien y en a-t-il entre $1$ et $12$ ?
    Les multiples de $3$ sont $3$, $6$, $9$ et $12$, donc $P(B) = \dfrac{4}{12} = \dfrac{1}{3}$. Lesquels sont aussi pairs ?
  leak: |
    Deux jetons conviennent, donc $P(A \cap B) = \dfrac{2}{12}$.
  falseCalculation: |
    Il y a quatre multiples de $3$, donc $P(B) = \dfrac{1}{4}$. Garde ceux qui sont pairs.
- exercise: 1-proba-ex-jetons
  question: 2
  good: |
    Attention à ne pas confondre « indépendants » et « incompatibles ». Quelle égalité du cours définit l'indépendance ?
    Tu connais déjà $P(A \cap B) = \dfrac{1}{6}$. Calcule $P(A)$ et $P(B)$ : que peux-tu en faire ?
  leak: |
    Oui, ces deux événements sont bien indépendants. Cherche la bonne justification.
- exercise: 1-va-ex-loi-cachee
  good: |
    Les trois probabilités ont pour somme $1$, donc $P(X = -1) = 1 - 0{,}3 - x = 0{,}7 - x$. Écris maintenant $E(X)$ en fonction de $x$.
    Tu dois aboutir à l'équation $-(0{,}7 - x) + 2x = 0{,}5$. Sais-tu la résoudre ?
  leak: |
    On a $3x = 1{,}2$, d'où $x = 0{,}4$.
  falseCalculation: |
    De $3x - 0{,}7 = 0{,}5$, on obtient $3x = -0{,}2$.
- exercise: 1-va-ex-loi-cachee
  question: 2
  lines: ['1,3']
  good: |
    J'ai l'impression que tu as utilisé $(-1)^2 = -1$. Un carré peut-il être négatif ?
    Le terme $2^2 \times 0{,}4 = 1{,}6$ est juste. Revois l'autre, puis applique $V(X) = E(X^2) - E(X)^2$.
  leak: |
    Une fois le signe corrigé, la variance vaut $1{,}65$.
  falseCalculation: |
    Pour la variance, tu retireras $E(X)^2 = 0{,}5^2 = 2{,}5$.
- exercise: 1-deriv-ex-racines-de-tete
  lines: ['1/5']
  good: |
    Tu as bien $\sqrt{25} = 5$. Mais la dérivée de $\sqrt{x}$ est $\dfrac{1}{2\sqrt{x}}$, et non $\dfrac{1}{\sqrt{x}}$. Qu'est-ce que cela change ?
    Par exemple, $f'(4) = \dfrac{1}{2 \times 2} = \dfrac{1}{4}$. Refais le même calcul en $25$.
  leak: |
    Avec le facteur $2$, cela fait un dixième.
  falseCalculation: |
    La dérivée de $\sqrt{x}$ est $\dfrac{2}{\sqrt{x}}$. Remplace $x$ par $25$.
- exercise: 1-deriv-ex-racines-de-tete
  question: 2
  good: |
    Utilise $f(25 + h) \approx f(25) + f'(25)h$. Pour $26$, $h = 1$. Que vaut $h$ pour $24{,}6$ ?
    Comme $24{,}6 < 25$, sa racine doit être un peu plus petite que $5$. Cela te permettra de contrôler ton résultat.
  leak: |
    Pour la première, $\sqrt{26} \approx 5 + 0{,}1 = 5{,}1$. Fais la seconde.
  falseCalculation: |
    Ici $h = 24{,}6 - 25 = -0{,}6$.
- exercise: t-conv-ex-vrai-faux
  good: |
    Attention, le tableau est celui de $f'$. Les variations de $f$ dépendent du signe de sa dérivée. Entre quelles valeurs reste $f'$ sur cet intervalle ?
    Sur $[2 ; 6]$, c'est $f'$ qui descend, de $4$ à $1$. Est-ce la même chose que « $f$ descend » ?
  leak: |
    Comme $f'$ reste positive, $f$ est croissante sur $[2 ; 6]$.
- exercise: t-conv-ex-vrai-faux
  question: 2
  good: |
    Que dit ton cours sur le lien entre la convexité de $f$ et les variations de sa dérivée ? Regarde ensuite les flèches.
    Je ne peux pas te dire si c'est vrai ou faux, mais je peux t'aider : que font les flèches entre $-4$ et $2$ ?
  leak: |
    Les flèches montent, donc l'affirmation est vraie.
- exercise: t-denom-ex-chemins
  lines: ['256']
  good: |
    $2^8 = 256$ compte tous les trajets de huit pas, même ceux qui n'arrivent pas en $B$. Combien de pas doivent aller vers le haut ?
    Par exemple, pour aller en $(2 ; 2)$, on choisit les $2$ pas vers le haut parmi $4$ : $\dbinom{4}{2} = 6$ trajets.
  leak: |
    Il y a $\dbinom{8}{3} = 56$ façons de placer les H.
  falseCalculation: |
    Un trajet compte $5 + 3 = 9$ pas. Choisis ceux qui montent.
- exercise: t-denom-ex-chemins
  question: 2
  lines: ['30']
  good: |
    Ton calcul $3 \times 10 = 30$ est correct, mais il compte les trajets qui passent par $C$. Relis la question : que veut dire « évitent » ?
    Passe par le contraire : parmi les $56$ trajets, chacun passe par $C$ ou l'évite.
  leak: |
    Il n'y a plus qu'à soustraire, ce qui laisse 26 trajets.
  falseCalculation: |
    De $C$ à $B$, il y a $\dbinom{5}{2} = \dfrac{5 \times 4}{2} = 20$ trajets.
- exercise: t-limfonc-ex-encadrer
  good: |
    Pars de $-1 \leqslant \sin x \leqslant 1$, puis ajoute $3$ : $2 \leqslant 3 + \sin x \leqslant 4$. Que devient l'ordre quand on passe aux inverses ?
    Pour des nombres positifs, l'inverse renverse l'ordre : $2 < 4$ mais $\dfrac{1}{2} > \dfrac{1}{4}$. Attention ensuite au signe de $x$.
  falseCalculation: |
    En passant aux inverses, souviens-toi que $\dfrac{1}{2} < \dfrac{1}{4}$.
- exercise: t-limfonc-ex-encadrer
  question: 2
  good: |
    Quand $x$ tend vers $-\infty$, vers quoi tend $\dfrac{x}{4}$ ? Quel théorème permet de conclure avec une seule inégalité ?
    Le sinus n'a pas de limite en $-\infty$, c'est pourquoi on passe par une comparaison. Étudie le membre de droite.
  leak: |
    Par comparaison, $f(x)$ tend vers $-\infty$.
- exercise: t-ortho-ex-tyrolienne
  good: |
    Commence par $\overrightarrow{MA}(-8 ; -5 ; 1)$, puis ajoute $t\vec{u}$. Quelles coordonnées obtiens-tu pour $\overrightarrow{MH}$ ?
    Le premier terme du produit scalaire est $2(2t - 8) = 4t - 16$. Attention au signe du troisième.
  leak: |
    En réduisant, $\overrightarrow{MH} \cdot \vec{u} = 9(t - 3)$.
  falseCalculation: |
    Le deuxième terme est $2(2t - 5) = 4t - 5$. Ajoute les trois.
- exercise: t-ortho-ex-tyrolienne
  question: 2
  good: |
    Le point du câble le plus proche de $M$ est celui où $\overrightarrow{MH}$ est orthogonal à $\vec{u}$. Résous donc $9t - 27 = 0$.
    L'équation $9t - 27 = 0$ donne $t = 3$. Ce n'est pas encore la distance : calcule les coordonnées de $\overrightarrow{MH}$.
  leak: |
    Tu verras que la branche est à 3 m du câble.
  falseCalculation: |
    Le produit scalaire s'annule quand $9t = 27$, donc $t = 18$.
- exercise: t-rec-ex-conjecture
  lines: ['1/7']
  good: |
    $\dfrac{1}{7}$ est bien un terme de la suite, mais c'est $u_2$. Il te faut appliquer la relation une fois de plus.
    Au dénominateur, $1 + 3 \times \dfrac{1}{7} = \dfrac{10}{7}$. Comment divise-t-on par cette fraction ?
  leak: |
    Une étape de plus donne $u_3 = 0{,}1$, à écrire en fraction.
  falseCalculation: |
    Au dénominateur, $1 + \dfrac{3}{7} = \dfrac{4}{7}$. Divise ensuite.
- exercise: t-rec-ex-conjecture
  question: 2
  lines: ['1/(3n - 2)']
  good: |
    Le $3n$ est une bonne idée. Mais pour $n = 0$, ta formule donne $-\dfrac{1}{2}$ au lieu de $1$. Comment corriger la constante ?
    Les dénominateurs $1$, $4$, $7$, $10$ forment une suite arithmétique. Quels sont sa raison et son terme de rang $0$ ?
  leak: |
    Le dénominateur est $3n + 1$ et le numérateur reste $1$.
- exercise: t-somme-ex-qcm
  lines: ['24']
  good: |
    En moyenne, il y a $48 \times 0{,}25 = 12$ bonnes réponses, qui rapportent $24$ points. Et que coûtent les mauvaises ?
    Il y a $48 - X$ mauvaises réponses. Écris $N$ en fonction de $X$, puis utilise la linéarité de l'espérance.
  leak: |
    Les erreurs coûtent $36$ points, donc $E(N) = -12$.
  falseCalculation: |
    Le nombre moyen de mauvaises réponses est $48 \times 0{,}75 = 32$.
- exercise: t-somme-ex-qcm
  question: 2
  lines: ['81']
  good: |
    $81$ est la variance de $N$, bravo. Quel est le lien entre variance et écart type ?
    Rappel : $V(aX + b) = a^2V(X)$ et $\sigma = \sqrt{V}$. Laquelle de ces deux étapes te manque ?
  leak: |
    Prends la racine carrée : l'écart type est de $9$ points.
  falseCalculation: |
    Il reste à prendre la racine : $\sqrt{81} \approx 40{,}5$.
- exercise: t-trigo-ex-maree
  lines: ['7']
  good: |
    $t = 4$ est juste, et l'angle vaut $\dfrac{4\pi}{6} = \dfrac{2\pi}{3}$. Place-le sur le cercle : son cosinus est-il positif ?
    Tu as probablement pris $\cos\dfrac{2\pi}{3} = \dfrac{1}{2}$. C'est $\cos\dfrac{\pi}{3}$ qui vaut $\dfrac{1}{2}$.
  leak: |
    Le cosinus est négatif, donc $h(4) = 5 - 2 = 3$.
  falseCalculation: |
    À 16 h, l'angle est $\dfrac{4\pi}{6} = \dfrac{3\pi}{2}$.
- exercise: t-trigo-ex-maree
  question: 2
  good: |
    Isole le cosinus : $4\cos x \geqslant 2$, donc $\cos x \geqslant \dfrac{1}{2}$, où $x = \dfrac{\pi t}{6}$. Quel arc du cercle convient ?
    Une fois que tu as $-\dfrac{\pi}{3} \leqslant \dfrac{\pi t}{6} \leqslant \dfrac{\pi}{3}$, multiplie tout par $\dfrac{6}{\pi}$.
  leak: |
    En revenant à $t$, tu trouves $t \in [-2, 2]$.
  falseCalculation: |
    Isole le cosinus : $4\cos x \geqslant 2$ donne $\cos x \geqslant -2$.
- exercise: t-prim-ex-transformer
  good: |
    Sépare la fraction : $f(x) = 1 - \dfrac{3}{x} + \dfrac{4}{x^2}$. Une primitive de $\dfrac{1}{x}$ est $\ln x$. Et pour $\dfrac{1}{x^2}$ ?
    Il n'existe pas de formule pour la primitive d'un quotient. Divise plutôt chaque terme du numérateur par $x^2$.
  leak: |
    Terme à terme, $F(x) = x - 3\ln(x) - \frac{4}{x}$.
  falseCalculation: |
    Une primitive de $\dfrac{1}{x^2}$ est $\ln(x^2)$.
    Le terme du milieu se simplifie : $\dfrac{3x}{x^2} = 3x$.
- exercise: t-prim-ex-transformer
  question: 2
  lines: ['(ln(x))^2']
  good: |
    Dérive ta réponse pour la vérifier : $\left((\ln x)^2\right)' = \dfrac{2\ln x}{x}$. Qu'y a-t-il en trop ?
    Tu as reconnu la forme $u'u$, c'est bien. La dérivée de $u^2$ est $2u'u$ : comment compenser ?
  leak: |
    Il manque un facteur : $G(x) = \dfrac{1}{2}(\ln x)^2$.
- exercise: t-ed-ex-trigo
  good: |
    Dérive : $p'(x) = -a\sin x + b\cos x$. Ajoute $2p(x)$, puis identifie les coefficients de $\cos x$ et de $\sin x$.
    Tu obtiens le système $2a + b = 5$ et $2b - a = 0$. La seconde équation donne $a = 2b$ : reporte-la dans la première.
  leak: |
    La solution du système est le couple $(2\,;1)$.
- exercise: t-ed-ex-trigo
  question: 2
  lines: ['C e^(2x) + 2cos(x) + sin(x)']
  good: |
    La structure est bonne. Mais $y' + 2y = 0$ s'écrit $y' = -2y$ : que vaut donc le coefficient dans l'exponentielle ?
    Vérifie avec $y = \mathrm{e}^{2x}$ : tu trouves $y' + 2y = 4\mathrm{e}^{2x}$, qui n'est pas nul.
  leak: |
    Change juste un signe : $y(x) = 2\cos x + \sin x + C\mathrm{e}^{-2x}$.
  falseCalculation: |
    Pour vérifier, utilise $(\mathrm{e}^{-2x})' = 2\mathrm{e}^{-2x}$.
- exercise: t-binom-ex-carte-rare
  good: |
    Une pochette n'a pas de carte rare avec la probabilité $1 - 0{,}04 = 0{,}96$. Et $n$ pochettes de suite ?
    « Au moins une » a pour contraire « aucune » : $P(X \geqslant 1) = 1 - P(X = 0)$.
  leak: |
    Par le contraire, c'est $1 - (0{,}96)^n$.
  falseCalculation: |
    Une pochette est perdante avec la probabilité $1 - 0{,}04 = 0{,}6$.
- exercise: t-binom-ex-carte-rare
  question: 2
  lines: ['56']
  good: |
    Vérifie : $1 - 0{,}96^{56} \approx 0{,}898$. Le seuil de $0{,}9$ est-il atteint ?
    L'inéquation revient à $0{,}96^n \leqslant 0{,}1$. En divisant par $\ln 0{,}96$, qui est négatif, le sens change. Faut-il arrondir en dessous ou au-dessus ?
  leak: |
    Il faut une pochette de plus, donc $n = 57$.
  falseCalculation: |
    À la calculatrice, $\dfrac{\ln 0{,}1}{\ln 0{,}96} \approx 54{,}6$.
- exercise: t-limsuite-ex-pieu
  good: |
    Le deuxième coup enfonce le pieu de $12 \times 0{,}8 = 9{,}6$ cm, donc $S_2 = 21{,}6$. Quelle formule donne la somme de $n$ termes d'une suite géométrique ?
    Rappel : $1 + q + \dots + q^{n-1} = \dfrac{1 - q^n}{1 - q}$. Ici $q = 0{,}8$ ; n'oublie pas le premier terme.
  leak: |
    La somme vaut $S_n = 60 - 60 \times 0{,}8^n$.
  falseCalculation: |
    Perdre $20\,\%$ à chaque coup donne une raison $q = 0{,}2$.
- exercise: t-limsuite-ex-pieu
  question: 2
  lines: ['+inf']
  good: |
    La suite est croissante, mais cela ne suffit pas pour tendre vers $+\infty$. Comme $0 < 0{,}8 < 1$, que devient $0{,}8^n$ ?
    Cherche la limite de la parenthèse, puis multiplie-la par $60$.
  leak: |
    La profondeur se stabilise à $60$ cm.
  falseCalculation: |
    Pour te faire une idée, $S_2 = 38{,}4$.
- exercise: 1-sd-ex-inequations
  good: |
    Passe tout à gauche : l'inéquation devient $2x^2 + 7x - 4 \geqslant 0$. Calcule $\Delta$, puis dresse un tableau de signes.
    Un trinôme est du signe de $a$ à l'extérieur de ses racines. Ici $a = 2$ et $\Delta = 49 + 32 = 81$. Quelles sont les racines ?
  leak: |
    Le trinôme est positif pour $x \leqslant -4$ ou $x \geqslant \dfrac{1}{2}$.
  falseCalculation: |
    L'inéquation s'écrit $2x^2 - 7x - 4 \geqslant 0$. Étudie ce trinôme.
- exercise: 2-vec-ex-riviere
  lines: ['3,5']
  good: |
    Tu as fait $2 + 1{,}5 = 3{,}5$, mais les deux déplacements sont perpendiculaires. Fais un dessin : quel théorème donne l'hypoténuse ?
    Le vecteur $\vec{p} + \vec{c}$ a pour coordonnées $(1{,}5 ; 2)$. Calcule sa norme.
  leak: |
    Par Pythagore, elle avance de 2,50 m par seconde.
  falseCalculation: |
    Sous la racine, $1{,}5^2 + 2^2 = 3 + 4 = 7$.
- exercise: 2-vec-ex-riviere
  question: 2
  lines: ['(90 ; 60)']
  good: |
    L'ordonnée $60$ est juste. Mais Inès avance de $2$ m par seconde vers l'autre rive : combien de temps dure la traversée ?
    Résous $2t = 60$, puis reporte $t$ dans l'abscisse $1{,}5t$.
  leak: |
    La traversée dure 30 s, elle arrive donc en $M(45 ; 60)$.
  falseCalculation: |
    La durée vérifie $2t = 60$, soit $t = 120$.
- exercise: t-ln-ex-limites
  lines: ['-inf']
  good: |
    Tu as raison, $\lim\limits_{x \to 0} \ln x = -\infty$. Mais il y a un signe moins devant : vers quoi tend $2 - \ln x$ ?
    Le numérateur tend vers $+\infty$. Le dénominateur tend vers $0$ : avec quel signe ?
  leak: |
    Les deux sont positifs, donc $f$ a pour limite $+\infty$ en $0$.
  falseCalculation: |
    Pour te repérer, $f(1) = 1$.
- exercise: t-int-ex-logo
  question: 2
  lines: ['15/2']
  good: |
    $\displaystyle\int_1^4 (5 - x)\,\mathrm{d}x = \dfrac{15}{2}$ est l'aire sous la droite. Que faut-il lui retirer ?
    Une primitive de $\dfrac{4}{x}$ est $4\ln x$. Tu pourras simplifier avec $\ln 4 = 2\ln 2$.
  leak: |
    L'aire du logo est $7{,}5 - 4\ln 4$.
  falseCalculation: |
    Sous l'hyperbole, $\displaystyle\int_1^4 \dfrac{4}{x}\,\mathrm{d}x = 4\ln 3$.
