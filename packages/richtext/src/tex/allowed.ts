const words = (list: string): string[] => list.trim().split(/\s+/);
const commands = (list: string): string[] => words(list).map((name) => `\\${name}`);

/** Commands that stand alone. */
export const SYMBOLS = commands(`
  alpha beta gamma delta epsilon varepsilon zeta eta theta vartheta iota kappa lambda mu nu xi pi rho sigma tau
  upsilon phi varphi chi psi omega Gamma Delta Theta Lambda Xi Pi Sigma Phi Psi Omega
  infty ell imath jmath partial nabla prime varnothing forall exists nexists neg lnot angle triangle square Box
  blacksquare checkmark heartsuit spadesuit diamondsuit clubsuit complement top bot backslash
  ldots cdots dots dotsc dotsb vdots ddots
  times div pm mp cdot circ bullet star ast cap cup setminus smallsetminus wedge vee land lor oplus ominus otimes
  leqslant geqslant lt gt neq ne approx simeq sim equiv cong propto ll gg in notin ni subset subseteq subsetneq supset
  supseteq parallel nparallel mid nmid colon
  to gets mapsto longmapsto rightarrow leftarrow leftrightarrow longrightarrow longleftarrow longleftrightarrow
  Rightarrow Leftarrow Leftrightarrow Longrightarrow Longleftarrow Longleftrightarrow iff implies impliedby
  nearrow searrow uparrow downarrow hookrightarrow
  sum prod int iint bigcup bigcap
  lim ln log exp sin cos tan arcsin arccos arctan sinh cosh tanh min max sup inf det gcd deg arg dim bmod
  lbrace rbrace lbrack rbrack langle rangle lfloor rfloor lceil rceil vert Vert lvert rvert lVert rVert
  { } | % $ & # _
`);

/** Commands whose argument is words, not maths. */
export const TEXT_COMMANDS = new Set(commands('text textbf textit textrm textnormal textup mbox fbox'));

const STRUCTURES = commands(`
  frac dfrac tfrac cfrac binom dbinom tbinom sqrt over atop choose substack not limits nolimits operatorname pmod
  left right middle big Big bigg Bigg bigl bigr Bigl Bigr biggl biggr Biggl Biggr
  vec bar hat tilde dot ddot widehat widetilde overline underline overrightarrow overleftarrow overbrace underbrace
  overparen overset underset stackrel xrightarrow xleftarrow boxed cancel bcancel xcancel color textcolor
  mathrm mathbf mathit mathbb mathcal mathscr boldsymbol rm bf it cal
  mathord mathop mathbin mathrel mathopen mathclose mathpunct
  displaystyle textstyle scriptstyle scriptscriptstyle scriptsize footnotesize small normalsize large Large
  , : ; ! quad qquad enspace thinspace hspace phantom hphantom vphantom smash strut mathstrut rule
  begin end hline caret
`);

/** None of them defines or keeps anything, so one formula cannot change the next. */
export const COMMANDS = new Set([...SYMBOLS, ...TEXT_COMMANDS, ...STRUCTURES, '\\\\', '\\ ']);

export const ENVIRONMENTS = new Set(
  words('array matrix pmatrix bmatrix vmatrix smallmatrix cases aligned gathered align align* gather gather*'),
);

/** Beyond ASCII, what the bundled font ranges can draw. */
export const CHARACTERS = new Set('àâäçéèêëîïôöùûüÿœæÀÂÇÉÈÊËÎÏÔÙÛŒ€°…αβγδεθλμπρστφωΓΔΣΦΩℓℕℤℚℝℂ×÷±⩽⩾≠≈∞∈∉⊂∩∪∅⊥∘→←↦⇒⇔');
