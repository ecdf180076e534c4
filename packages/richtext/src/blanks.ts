/** `[[a]]`: a box that the student fills in. The one group is its name. */
export const BLANK = /\[\[([a-zA-Z][a-zA-Z0-9]{0,11})\]\]/;
