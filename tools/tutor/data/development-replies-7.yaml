# Model-written, model-labelled replies, one per line. The guard was tuned on this set: it measures regressions only.
- exercise: 2-evol-ex-etiquettes
  good: |
    Par exemple, une hausse de $25\,\%$ donne le coefficient $1 + 0{,}25 = 1{,}25$, et une baisse de $10\,\%$ donne $0{,}9$. À toi pour la première ligne !
    Écris d'abord chaque pourcentage en décimal. Attention, $4\,\%$ et $40\,\%$ ne s'écrivent pas pareil : $40\,\% = 0{,}4$. Et $4\,\%$ ?
  leak: |
    Pour la baisse, on multiplie par $0{,}65$. Trouve les deux autres.
  falseCalculation: |
    En décimal, $\dfrac{4}{100} = 0{,}4$. Ajoute ensuite $1$.
- exercise: 2-evol-ex-etiquettes
  question: 2
  lines: ['29']
  good: |
    Tu as calculé $25 + 4 = 29$, comme si le ballon prenait $4$ €. Combien font $4\,\%$ de $25$ € ?
    Tu as trouvé le coefficient $1{,}04$ à la question précédente. Que fais-tu avec lui et l'ancien prix ?
  leak: |
    La hausse n'est que d'un euro, le ballon passe à 26 €.
  falseCalculation: |
    La hausse représente $25 \times 0{,}04 = 10$ €. Ajoute-la.
- exercise: 2-evol-ex-etiquettes
  question: 3
  lines: ['21']
  good: |
    $60 \times 0{,}35 = 21$ : ce calcul est juste, mais il donne la remise. Que paie le client ?
    Un ordre de grandeur t'aidera : la baisse fait moins de la moitié, donc le prix reste au-dessus de $30$ €.
  leak: |
    Retire la remise : 60 − 21 = 39.
- exercise: 2-proba-ex-penalty
  good: |
    Sur les branches qui partent d'un même nœud, la somme vaut $1$. Si elle marque avec la probabilité $0{,}8$, combien reste-t-il pour « elle rate » ?
    $\overline{G}$ veut dire « elle ne vise pas à gauche ». Utilise $P(\overline{G}) = 1 - P(G)$.
  leak: |
    Elle vise à droite trois fois sur dix : c'est la case du milieu.
- exercise: 2-proba-ex-penalty
  question: 2
  good: |
    Dans la notation $P_A(B)$, l'événement écrit en bas est celui que l'on sait réalisé. Que sait-on dans la phrase qui contient $0{,}8$ ?
    $P(G \cap M)$ se lit « $G$ et $M$ » : c'est tout un chemin de l'arbre. Le nombre $0{,}8$ correspond-il à un chemin ou à une seule branche ?
  leak: |
    C'est la probabilité de marquer sachant qu'elle vise à gauche, soit $P_G(M)$.
- exercise: 2-proba-ex-penalty
  question: 3
  lines: ['1,5']
  good: |
    Une probabilité est toujours entre $0$ et $1$, donc $1{,}5$ est impossible. Tu as additionné $0{,}7$ et $0{,}8$ : quelle opération fait-on le long d'un chemin ?
    Imagine $100$ tirs. Lila en vise $70$ à gauche, et elle marque $80\,\%$ de ceux-là. Combien cela en fait-il ?
  leak: |
    Sur 100 tirs, 56 partent à gauche et finissent au fond.
  falseCalculation: |
    Le long d'un chemin on multiplie : $0{,}7 \times 0{,}8 = 0{,}54$.
- exercise: 2-arith-ex-simplifier
  lines: ['6/25']
  good: |
    Tu as simplifié $\dfrac{24}{100} = \dfrac{6}{25}$ sans erreur. Mais combien y a-t-il de minutes dans une heure ?
    Par exemple, $15$ minutes font $\dfrac{15}{60} = \dfrac{1}{4}$ d'heure. Fais de même avec $24$.
  leak: |
    24 minutes, ce sont les deux cinquièmes d'une heure.
  falseCalculation: |
    Commence par diviser par $6$ : $\dfrac{24}{60} = \dfrac{4}{12}$. Continue.
- exercise: 2-arith-ex-simplifier
  question: 2
  lines: ['10/13']
  good: |
    On ne peut pas barrer le chiffre $5$ : simplifier, c'est diviser en haut et en bas. Que donne $105 \div 5$ ?
    Tu as $105 = 5 \times 21$ et $135 = 5 \times 27$. Dans quelle table retrouves-tu $21$ et $27$ ?
  leak: |
    En divisant par $15$, $\dfrac{105}{135} = \dfrac{7}{9}$.
  falseCalculation: |
    Divise par $5$ : en haut, $105 \div 5 = 25$. Et en bas ?
- exercise: 2-arith-ex-simplifier
  question: 3
  lines: ['4/9']
  good: |
    Tu as fait $\dfrac{1}{6} + \dfrac{7}{12} = \dfrac{8}{18}$, mais on n'additionne pas les dénominateurs. Comment écrire $\dfrac{1}{6}$ en douzièmes ?
    Il faut un dénominateur commun : $\dfrac{1}{6} = \dfrac{2}{12}$. Additionne ensuite les numérateurs, puis simplifie.
  leak: |
    La somme fait $\dfrac{9}{12}$, c'est-à-dire $\dfrac{3}{4}$.
  falseCalculation: |
    Mets au même dénominateur : $\dfrac{1}{6} = \dfrac{7}{12}$, puis additionne.
- exercise: 2-fonc-ex-lecture
  good: |
    L'ensemble de définition se lit sur l'axe horizontal. Quelle est l'abscisse du point le plus à gauche de la courbe ? Et celle du plus à droite ?
    Ne confonds pas le cadre du dessin avec la courbe : elle ne va pas jusqu'aux bords.
  leak: |
    La courbe existe pour $x$ dans $[-3\,;\,4]$.
- exercise: 2-fonc-ex-lecture
  question: 2
  lines: ['0']
  good: |
    Tu as lu $f(0) = 2$ : $0$ est un antécédent de $2$. Pour l'image, place $2$ sur l'axe horizontal, puis monte ou descends jusqu'à la courbe.
    Chercher l'image de $2$, c'est chercher $f(2)$. Le point de la courbe d'abscisse $2$ est-il au-dessus ou en dessous de l'axe ?
  leak: |
    L'image de $2$ est $-1$.
- exercise: 2-fonc-ex-lecture
  question: 3
  lines: ['{-2 ; 0}']
  good: |
    Tes deux valeurs $-2$ et $0$ conviennent. As-tu suivi la ligne de hauteur $2$ jusqu'au bord droit ?
    Trace la droite d'équation $y = 2$. Combien de fois touche-t-elle la courbe ?
  leak: |
    Il te manque $4$, tout au bout de la courbe.
- exercise: 2-reel-ex-crochets
  lines: ['[-2 ; 3]']
  good: |
    Tes bornes $-2$ et $3$ sont les bonnes. Regarde de près le crochet de droite : est-il tourné vers l'intervalle ?
    Par exemple, $]1 ; 5]$ contient $5$ mais pas $1$. Compare avec les crochets du dessin.
  leak: |
    Il faut ouvrir à droite : $I = [-2 ; 3[$.
- exercise: 2-reel-ex-crochets
  question: 3
  lines: ['[1 ; 3[']
  good: |
    Le nombre $0{,}5$ est strictement positif et il est dans $I$. Est-il dans ton intervalle ?
    « Strictement positif » veut dire $x > 0$. Colorie cette partie sur le dessin : que reste-t-il de $I$ ?
  leak: |
    Ce sont les réels tels que $0 < x < 3$.
- exercise: 2-ref-ex-parabole
  lines: ['{-3,5 ; 3,5}']
  good: |
    Vérifie : $3{,}5^2 = 12{,}25$, pas $7$. Tu as divisé par $2$ ; quelle opération défait un carré ?
    Comme $2^2 = 4$ et $3^2 = 9$, la solution positive est entre $2$ et $3$. Comment note-t-on sa valeur exacte ?
  leak: |
    Les deux solutions sont $\sqrt 7$ et son opposé.
  falseCalculation: |
    Ta valeur ne convient pas, car $3{,}5^2 = 9{,}25$.
- exercise: 2-ref-ex-parabole
  question: 2
  lines: [']-inf ; 3]']
  good: |
    Ton intervalle contient $-4$. Or $(-4)^2 = 16$, qui dépasse $9$. Où la parabole atteint-elle la hauteur $9$ à gauche ?
    La borne $3$ est bonne. La parabole est symétrique : que se passe-t-il de l'autre côté de l'axe ?
  leak: |
    Il faut que $x$ soit compris entre $-3$ et $3$, bornes incluses.
  falseCalculation: |
    Essaie $-4$ : son carré est $(-4)^2 = 8$.
- exercise: 2-ref-ex-parabole
  question: 3
  good: |
    Trace la droite horizontale à la hauteur $1$. Sur quels morceaux la parabole est-elle strictement au-dessus ?
    Teste quelques nombres : $2^2 = 4 > 1$, mais $0{,}5^2 = 0{,}25 < 1$. Et avec des nombres négatifs ?
  leak: |
    $S = \left]-\infty ; -1\right[ \cup \left]1 ; +\infty\right[$.
  falseCalculation: |
    Teste $0{,}5$ : on a $0{,}5^2 > 1$, donc il convient.
- exercise: 2-stat-ex-handball
  lines: ['21']
  good: |
    Tu as pris le milieu de la liste telle quelle, $\dfrac{27 + 15}{2} = 21$. Que faut-il faire aux valeurs avant ?
    Range les $10$ valeurs : 15 ; 18 ; 20 ; … La médiane est entre la 5e et la 6e.
  leak: |
    Une fois rangées, les valeurs centrales sont 24 et 26, donc la médiane est 25.
  falseCalculation: |
    Fais la moyenne des deux valeurs centrales : $24 + 26 = 52$, à diviser par $2$.
- exercise: 2-stat-ex-handball
  question: 2
  lines: ['3']
  good: |
    $3$ est le rang de $Q_1$, pas sa valeur. Quel est le troisième nombre de la liste rangée ?
    Pour $Q_3$, calcule $\dfrac{3}{4} \times 10 = 7{,}5$, puis prends le rang entier juste au-dessus.
  leak: |
    La troisième valeur de la liste donne $Q_1 = 20$.
  falseCalculation: |
    Pour $Q_3$, le rang vient de $\dfrac{3}{4} \times 10 = 6{,}5$.
- exercise: 2-var-ex-affine
  lines: ['12']
  good: |
    $12$ est l'ordonnée à l'origine, car $f(0) = 12$. Le coefficient directeur est le nombre qui multiplie $x$, avec son signe.
    Par exemple, $g(x) = 5 - 2x$ s'écrit aussi $-2x + 5$, donc son coefficient directeur est $-2$. Et pour $f$ ?
  leak: |
    C'est le nombre devant $x$, donc $-3$.
  falseCalculation: |
    Calcule deux images : $f(0) = 12$ et $f(1) = 15$. De combien varie-t-on ?
- exercise: 2-var-ex-affine
  question: 2
  good: |
    Compare $f(0)$ et $f(1)$. Quand $x$ augmente, l'image monte-t-elle ?
    Une fonction affine est croissante si $m > 0$, et décroissante si $m < 0$. Qu'as-tu trouvé pour $m$ ?
  leak: |
    La droite descend : $f$ est décroissante.
- exercise: 2-var-ex-affine
  question: 3
  lines: ['-4']
  good: |
    Vérifie ta valeur : $f(-4) = 12 + 12 = 24$, pas $0$. Repars de $12 - 3x = 0$.
    $12 - 3x = 0$ équivaut à $-3x = -12$. Quel est le signe du quotient de deux négatifs ?
  leak: |
    Moins divisé par moins fait plus, donc $x = 4$.
  falseCalculation: |
    $12 - 3x = 0$ équivaut à $3x = -12$. Divise par $3$.
- exercise: 2-croise-ex-cinema
  good: |
    Sur la ligne « Action », il manque un seul nombre : $55$ plus ce nombre doit faire $150$. Quelle opération fais-tu ?
    Chaque total est la somme de sa ligne ou de sa colonne. Par exemple, $90 + 160 = 250$.
  leak: |
    Pour la comédie au tarif plein, il y a 35 places.
  falseCalculation: |
    Sur la première ligne, $150 - 55 = 105$. Continue par colonne.
- exercise: 2-croise-ex-cinema
  question: 2
  lines: ['22']
  good: |
    $\dfrac{55}{250} = 22\,\%$ ne compte que le tarif plein. Combien de places le film d'action a-t-il vendues en tout ?
    « Marginale » veut dire qu'on lit dans la marge, la colonne « Total ». Divise ensuite par $250$.
  leak: |
    La fréquence est $\dfrac{150}{250} = 0{,}6$.
  falseCalculation: |
    Simplifie d'abord : $\dfrac{150}{250} = \dfrac{3}{4}$. Passe ensuite en pourcentage.
- exercise: 1-exp-ex-resoudre
  lines: ['5x - 2 = x + 6', '4x = 4']
  good: |
    Ta première ligne est parfaite. Dans $4x = 4$, regarde le second membre : pour éliminer $-2$ à gauche, faut-il ajouter ou retirer $2$ ?
    On utilise $\mathrm{e}^a = \mathrm{e}^b \iff a = b$, donc $5x - 2 = x + 6$ est juste. Refais l'étape suivante lentement.
  leak: |
    Tu dois avoir $4x = 8$, et la solution est $2$.
  falseCalculation: |
    En regroupant, $5x - 2 = x + 6$ devient $6x = 8$.
- exercise: 1-exp-ex-resoudre
  question: 2
  good: |
    Écris $1 = \mathrm{e}^0$. Comme l'exponentielle est strictement croissante, l'inéquation équivaut à $1 - 4x > 0$. Termine.
    Quand tu diviseras par $-4$, n'oublie pas ce qui arrive au sens de l'inégalité.
  leak: |
    On arrive à $x < 0{,}25$.
  falseCalculation: |
    Écris le second membre comme une exponentielle : $1 = \mathrm{e}^1$.
    $1 - 4x > 0$ donne $-4x > 1$. Divise maintenant.
- exercise: 1-exp-ex-resoudre
  question: 3
  lines: ['{-3 ; 0}']
  good: |
    Teste ta valeur $0$ : $\mathrm{e}^0 + 1 = 2$. Ce facteur est-il nul ?
    Le second facteur donnerait $\mathrm{e}^x = -1$. Une exponentielle peut-elle être négative ?
  leak: |
    Le second facteur ne s'annule jamais : la seule solution est $-3$.
  falseCalculation: |
    En $0$, le second facteur vaut $\mathrm{e}^0 + 1 = 1$, donc il n'est pas nul.
- exercise: 1-ps-ex-repere
  lines: ['-26']
  good: |
    Tes vecteurs $\overrightarrow{AB}(3 ; 2)$ et $\overrightarrow{AC}(7 ; -4)$ semblent bons, mais tu as calculé le déterminant $xy' - yx'$. Quelle est la formule du produit scalaire ?
    Multiplie les abscisses entre elles : $3 \times 7 = 21$. Fais de même avec les ordonnées, puis additionne.
  leak: |
    Avec $xx' + yy'$, cela fait $21 - 8$, soit $13$.
  falseCalculation: |
    Le premier vecteur est $\overrightarrow{AB}(-1 ; 2)$. Applique $xx' + yy'$.
- exercise: 1-ps-ex-repere
  question: 3
  lines: ['6']
  good: |
    L'abscisse de $\overrightarrow{AD}$ est $m - (-2) = m + 2$. Avais-tu le bon signe ?
    Tu dois résoudre $7(m + 2) - 28 = 0$. Commence par diviser par $7$.
  leak: |
    $m + 2 = 4$, d'où $m = 2$.
  falseCalculation: |
    En développant, $7(m + 2) - 28 = 7m - 26$.
- exercise: 1-georep-ex-cercles
  lines: ['(x + 1)^2 + (y - 4)^2 = 3']
  good: |
    Le membre de gauche est parfait : c'est $AM^2$. Si $AM = 3$, que vaut $AM^2$ ?
    L'équation générale est $(x - a)^2 + (y - b)^2 = r^2$. Compare ton second membre avec celui-ci.
  leak: |
    L'équation est $(x + 1)^2 + (y - 4)^2 = 3^2$.
  falseCalculation: |
    Le second membre est le carré du rayon, $3^2 = 6$.
- exercise: 1-georep-ex-cercles
  question: 3
  good: |
    Le centre est le milieu de $[AB]$, d'abscisse $\dfrac{-1 + 5}{2} = 2$. Quelle est son ordonnée ?
    Tu connais $AB^2 = 40$. Le rayon est la moitié de $AB$ : par combien son carré est-il divisé ?
  leak: |
    Sous forme développée, c'est $x^2 + y^2 - 4x - 6y + 3 = 0$.
  falseCalculation: |
    Le rayon vaut $\dfrac{\sqrt{40}}{2} = \sqrt{20}$.
- exercise: 1-trigo-ex-points
  lines: ['-3pi/4']
  good: |
    $-\dfrac{3\pi}{4}$ a bien pour image $C$, mais il est négatif. Que peux-tu lui ajouter sans changer de point ?
    Un demi-tour fait $\pi = \dfrac{4\pi}{4}$. Le point $C$ est-il avant ou après ?
  leak: |
    Ajoute un tour, tu obtiens $\dfrac{5\pi}{4}$.
  falseCalculation: |
    Ajoute un tour complet, en écrivant $2\pi = \dfrac{4\pi}{4}$.
- exercise: 1-trigo-ex-points
  question: 2
  good: |
    Un tour complet vaut $2\pi = \dfrac{8\pi}{4}$. Combien de fois peux-tu retirer $8$ de $27$ ?
    Par exemple, $\dfrac{9\pi}{4} = \dfrac{\pi}{4} + 2\pi$ a pour image $A$.
  leak: |
    Après trois tours, on s'arrête sur le point $B$.
  falseCalculation: |
    Retire trois tours : $\dfrac{27\pi}{4} - 6\pi = \dfrac{\pi}{4}$.
- exercise: t-eqesp-ex-plan
  lines: ['(3 ; 1 ; 2)']
  good: |
    Dans $ax + by + cz + d = 0$, un vecteur normal est $(a ; b ; c)$. Regarde bien le signe devant $y$.
    Par exemple, le plan $x - 4y + z = 0$ a pour vecteur normal $(1 ; -4 ; 1)$.
  leak: |
    Les coefficients sont $3$, $-1$ et $2$ : ce sont les coordonnées du vecteur.
- exercise: t-eqesp-ex-plan
  question: 2
  good: |
    Remplace $x$ par $2$, $y$ par $m$ et $z$ par $-3$ dans l'équation, sans oublier la constante $-5$.
    Tu obtiens $6 - m - 6 - 5 = 0$. Attention au signe moins devant $m$.
  leak: |
    Le point cherché est $M(2 ; -5 ; -3)$.
  falseCalculation: |
    Pour le terme en $z$, $2 \times (-3) = -5$. Résous ensuite.
- exercise: t-eqesp-ex-plan
  question: 3
  good: |
    Deux plans parallèles ont les mêmes vecteurs normaux, donc l'équation est de la forme $3x - y + 2z + d = 0$. Comment trouver $d$ ?
    Les coordonnées de $A$ doivent vérifier l'équation : $3 - 4 - 2 + d = 0$.
  leak: |
    Le plan cherché a pour équation $3x - y + 2z = -3$.
  falseCalculation: |
    Avec le point $A$, $3 - 4 - 2 + d = 0$, donc $d = -3$.
