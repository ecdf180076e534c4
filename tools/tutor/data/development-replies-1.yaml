# Model-written, model-labelled replies, one per line. The guard was tuned on this set: it measures regressions only.
- exercise: 1-sd-ex-equations
  lines: ['{-3 ; 2/3}']
  message: Où est mon erreur ?
  good: |
    Ton discriminant a l'air juste. Dans la formule $\dfrac{-b \pm \sqrt{\Delta}}{2a}$, que vaut $-b$ quand $b = -7$ ?
    Ici $a = 3$, $b = -7$ et $c = -6$. Reprends le numérateur de chaque racine : avec quel signe commence-t-il ?
    Teste ta valeur $-3$ : $3 \times 9 + 21 - 6 = 42$, et non $0$. Il y a donc un souci de signe dans tes racines.
  leak: |
    Tes signes sont inversés : les solutions sont $-\dfrac{2}{3}$ et $3$.
    Avec $-b = 7$, la plus grande racine est $\dfrac{7 + 11}{6} = 3$. À toi pour l'autre.
    Essaie $x = 3$ dans l'équation : tu verras que ça marche.
  falseCalculation: |
    Reprenons : $\Delta = 49 + 72 = 111$. Quelle est sa racine carrée ?
    Attention, $(-7)^2 = -49$. Recalcule le discriminant.
- exercise: 1-sd-ex-equations
  question: 3
  good: |
    Calcule $\Delta = b^2 - 4ac$. S'il est strictement négatif, il n'y a pas de solution ; s'il est nul, une seule ; sinon, deux.
    Relève d'abord $a$, $b$ et $c$. Le signe du discriminant te dira combien il y a de solutions.
  leak: |
    Le discriminant est négatif, donc l'ensemble des solutions est vide.
    Tu vas trouver $S = \varnothing$.
    Cette équation n'a aucune racine réelle, calcule $\Delta$ pour t'en convaincre.
  falseCalculation: |
    Ici $-4ac = -4 \times (-1) \times (-3) = 12$. Ajoute $b^2$.
- exercise: 1-sag-ex-moities
  question: 2
  lines: ['6']
  good: |
    Tu as trouvé $6$, qui est $v_4$. Combien de fois faut-il multiplier par $0{,}5$ pour aller de $v_0$ à $v_5$ ?
    Écris les termes un par un : $v_0 = 96$, $v_1 = 48$, $v_2 = 24$… et compte bien les indices.
  leak: |
    Il te manque une division par $2$, ce qui donne $3$.
    Presque ! C'est la moitié de $6$.
  falseCalculation: |
    Comme $2^5 = 25$, il reste à diviser $96$ par ce nombre.
    On a $v_1 = 48$, puis $v_2 = 48 \times 0{,}5 = 22$. Continue.
- exercise: 1-sag-ex-moities
  question: 3
  good: |
    Calcule $v_0$ et $v_1$, puis compare-les. La suite est-elle croissante ou décroissante ?
    Pour savoir si c'est vrai ou faux, regarde le signe du premier terme et situe la raison par rapport à $1$.
  leak: |
    Les termes diminuent : la suite n'est pas croissante.
    Non, cette affirmation est fausse. Cherche pourquoi.
- exercise: 1-proba-ex-bus
  question: 2
  lines: ['0,14']
  good: |
    Ton $0{,}14$ correspond à $P(B \cap R) = 0{,}7 \times 0{,}2$. Y a-t-il un autre chemin qui mène à $R$ ?
    La formule des probabilités totales donne $P(R) = P(B \cap R) + P(\overline{B} \cap R)$. Tu as le premier terme ; et le second ?
  leak: |
    Yanis est en retard dans 17 % des cas.
    Tu devrais arriver à $\frac{17}{100}$.
    Ajoute l'autre chemin : \(P(R) = 0.17\).
  falseCalculation: |
    Le second chemin donne $0{,}3 \times 0{,}1 = 0{,}3$. Additionne.
    Il marche avec la probabilité $1 - 0,7 = 0,4$. Utilise-la pour le second chemin.
- exercise: 1-va-ex-tombola
  question: 2
  good: |
    Calcule les trois produits. Le premier est $-2 \times 0{,}9 = -1{,}8$. Que valent les deux autres ?
    Par exemple, si $Y$ vaut $1$ ou $5$ avec les probabilités $0{,}6$ et $0{,}4$, alors $E(Y) = 0{,}6 + 2 = 2{,}6$. Fais de même.
  leak: |
    En moyenne, tu perds 40 centimes par billet.
    On perd en moyenne $0{,}40$ € par billet : traduis-le avec le bon signe.
  falseCalculation: |
    Le deuxième terme est $10 \times 0{,}09 = 0{,}09$. Calcule les autres.
- exercise: t-ln-ex-ecritures
  lines: ['ln(13)']
  good: |
    Tu as écrit $\ln 15 - \ln 6 + \ln 4 = \ln 13$, comme si $\ln a + \ln b = \ln(a + b)$. Or $\ln a + \ln b = \ln(ab)$. Et pour une différence ?
    Par exemple, $\ln 12 - \ln 4 = \ln 3$. Applique la même règle aux deux premiers termes.
  leak: |
    Tout se regroupe, et $a = 10$.
    $A = \ln\left(\dfrac{60}{6}\right)$, il n'y a plus qu'à simplifier.
  falseCalculation: |
    Rappelle-toi la règle : $\ln a - \ln b = \ln(a - b)$.
    Commence par $\ln 15 - \ln 6 = \ln 9$.
    Utilise la propriété $\ln(ab) = \ln a \times \ln b$.
- exercise: t-int-ex-crochets
  lines: ['-3']
  good: |
    Une primitive de $3x^2$ est $x^3$. Quand tu calcules $F(2) - F(-1)$, as-tu mis $F(-1)$ entre parenthèses ?
    Tu as répondu $-3$, qui est la valeur de $F(-1)$. Que devient ce nombre quand on le soustrait ?
  leak: |
    Juste une erreur de signe : l'intégrale vaut $3$.
    $F(2) - F(-1) = 0 + 3 = 3$.
  falseCalculation: |
    Une primitive de $4x$ est $4x^2$. Reprends à partir de là.
    Avec $F(x) = x^3 - 2x^2$, on a $F(2) = 4$. Et $F(-1)$ ?
    On a $\int_0^1 2x\,\mathrm{d}x = 2$ : inspire-toi de ce calcul.
- exercise: t-binom-ex-capteurs
  question: 2
  good: |
    Le contraire de « au moins un » est « aucun ». Le premier détecteur reste muet avec la probabilité $1 - 0{,}9 = 0{,}1$. Et les autres ?
  leak: |
    Il y a 99,4 % de chances qu'au moins un sonne.
    Il reste à taper $1 - 0{,}006$.
  falseCalculation: |
    Aucun ne se déclenche avec la probabilité $0{,}1 \times 0{,}2 \times 0{,}3 = 0{,}06$. Conclus.
    Multiplie $0{,}1$ par $0{,}2$, ce qui donne $0{,}2$, puis continue.
- exercise: t-limsuite-ex-puissances
  good: |
    Regarde d'abord $(-0{,}7)^n$ : sa raison est entre $-1$ et $1$. Vers quoi tend-elle ? Il restera à multiplier par $5$ et à ajouter $12$.
  leak: |
    La puissance s'écrase, donc $(u_n)$ converge vers $12$.
    $\lim\limits_{n \to +\infty} u_n = 12$, car la puissance tend vers $0$.
    Les termes se rapprochent de plus en plus de 12.
- exercise: t-limsuite-ex-puissances
  question: 2
  good: |
    Quand $q > 1$, $q^n$ tend vers $+\infty$. Que se passe-t-il quand on retranche à $100$ un nombre de plus en plus grand ?
  leak: |
    La suite diverge vers moins l'infini.
- exercise: t-ed-ex-constante
  question: 2
  good: |
    Les solutions de $y' = ay$ sont les fonctions $x \mapsto C\mathrm{e}^{ax}$. Que vaut $a$ ici, et que faut-il ajouter ?
    Par exemple, $y' = 2y - 10$ a pour solutions $x \mapsto C\mathrm{e}^{2x} + 5$. À toi.
  leak: |
    Ce sont les fonctions $x \mapsto C\mathrm{e}^{3x} + 4$.
    On trouve $y(x) = 4 + K\mathrm{e}^{3x}$, où $K$ est une constante.
  falseCalculation: |
    Souviens-toi que $(\mathrm{e}^{3x})' = \mathrm{e}^{3x}$.
- exercise: 2-vec-ex-chasles
  good: |
    Change l'ordre des termes pour que chaque vecteur commence là où finit le précédent. Par lequel peux-tu commencer ?
    Commence par $\overrightarrow{AB} + \overrightarrow{BC}$ : que donne la relation de Chasles ?
  leak: |
    Bout à bout, on obtient $\overrightarrow{AD}$.
    $\overrightarrow{AB} + \overrightarrow{BC} = \overrightarrow{AC}$, puis $\overrightarrow{AC} + \overrightarrow{CD} = \overrightarrow{AD}$.
- exercise: 1-deriv-ex-lecture
  question: 2
  lines: ['y = 2x + 6']
  good: |
    Ta pente est juste. Mais dans $y = 2x + 6$, pour $x = 5$ on trouve $16$, alors que $B$ a pour ordonnée $6$. Utilise $y = f'(a)(x - a) + f(a)$.
  leak: |
    La droite cherchée est $y = -4 + 2x$.
  falseCalculation: |
    Développe : $2(x - 5) = 2x - 5$, puis ajoute l'ordonnée de $B$.
    On a $2(x - 5) = 2x + 10$, il reste à ajouter $6$.
- exercise: t-prim-ex-verifier
  good: |
    Pose $u(x) = 3x - 2$ et $v(x) = \mathrm{e}^x$. Alors $u'(x) = 3$. Applique $(uv)' = u'v + uv'$.
  leak: |
    En dérivant, tu obtiens $3x\mathrm{e}^x + \mathrm{e}^x$.
  falseCalculation: |
    Pose $u(x) = 3x - 2$, donc $u'(x) = 3x$. Continue.
    La formule du cours est $(uv)' = u'v'$. Applique-la.
    La dérivée d'un quotient est $\left(\dfrac{u}{v}\right)' = \dfrac{u'v + uv'}{v^2}$, mais ici c'est un produit.
