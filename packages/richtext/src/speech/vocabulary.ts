/** Reads `symbols words`, where each of the symbols is said the same way. */
function glossary(entries: string): Map<string, string> {
  const pairs = entries.split(/[,\n]/).flatMap((entry) => {
    const [symbols = '', ...words] = entry.trim().split(' ');
    return [...symbols].map((symbol) => [symbol, words.join(' ')] as const);
  });
  return new Map(pairs);
}

export const SYMBOL_WORDS = glossary(`
  + plus, −- moins, ×∗⋅ fois, ÷ divisé par, / sur, ± plus ou moins, ∓ moins ou plus, ∘ rond, ! factorielle
  = égale, ≠ différent de, ≈≃ environ égal à, ≡ congru à, ∼↪ suit
  < strictement inférieur à, > strictement supérieur à, ⩽ inférieur ou égal à, ⩾ supérieur ou égal à
  ∈ appartient à, ∉ n’appartient pas à, ⊂⊆ inclus dans, ⊄ non inclus dans, ⊃⊇∋ contient
  ∩⋂ inter, ∪⋃ union, ∖⧵\\ privé de, ∅ ensemble vide, ∞ l’infini
  ⟂⊥ perpendiculaire à, ∥ parallèle à, ∦ non parallèle à, ∣ tel que, ∠ angle, △ triangle
  →⟶ tend vers, ↦⟼ a pour image, ←⟵ reçoit, ⇒⟹ implique, ⇐⟸ est impliqué par, ⇔⟺ équivaut à
  ↗ croissante, ↘ décroissante, ∀ pour tout, ∃ il existe, ¬ non, ∧ et, ∨ ou
  % pour cent, € euros, ° degrés, ′ prime, ″ seconde, ‴ tierce, …⋯⋮ et ainsi de suite, ◻□ case vide
  ∑ somme, ∏ produit, ∫ intégrale, ♡ cœur, ♠ pique, ♢ carreau, ♣ trèfle, ℓ l, ı i, ȷ j
  ℕ N, ℤ Z, ℚ Q, ℝ R, ℂ C
  α alpha, β bêta, γΓ gamma, δΔ delta, εϵ epsilon, ζ zêta, η êta, θϑΘ thêta, ι iota, κ kappa, λΛ lambda, μ mu, ν nu
  ξΞ xi, πΠ pi, ρ rhô, σΣ sigma, τ tau, υ upsilon, φϕΦ phi, χ khi, ψΨ psi, ωΩ oméga
`);

export const FUNCTION_WORDS = new Map([
  ['ln', 'logarithme népérien'],
  ['log', 'logarithme'],
  ['exp', 'exponentielle'],
  ['sin', 'sinus'],
  ['cos', 'cosinus'],
  ['tan', 'tangente'],
  ['lim', 'limite'],
  ['min', 'minimum'],
  ['max', 'maximum'],
  ['det', 'déterminant'],
  ['Card', 'cardinal'],
]);

/** Exponents that are not read with « puissance ». */
export const EXPONENT_WORDS = glossary(
  '2 au carré, 3 au cube, ′ prime, ″ seconde, ‴ tierce, ∘ degrés, ∗ étoile, + plus, − moins',
);

export const FRACTION_WORDS = new Map([
  ['1/2', 'un demi'],
  ['1/3', 'un tiers'],
  ['2/3', 'deux tiers'],
  ['1/4', 'un quart'],
  ['3/4', 'trois quarts'],
]);

/** `#` stands for what is under the accent. */
export const ACCENT_WORDS = glossary('→\u20d7 vecteur #, ―‾¯ # barre, ^ˆ angle #, ⏜ arc #, ~˜ # tilde, ⏞⏟_ #');
