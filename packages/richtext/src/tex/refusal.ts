/** Why a formula is not typeset, in words for its author. It never leaves the typesetter. */
export class Refusal extends Error {}
