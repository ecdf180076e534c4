import type { BlankBox, Formula, Piece, Tint } from '../document.ts';

/** Figures are laid out for about this width, in units that are close to a pixel on a small phone. */
export const FIGURE_WIDTH = 300;

/** A figure that is ready to draw: its shapes, back to front, within a box whose y grows downwards. */
export type Figure = {
  left: number;
  top: number;
  width: number;
  height: number;
  shapes: Shape[];
  /** In French, for screen readers and the tutor. */
  description: string;
  slider?: Slider;
};

/** A role, which the theme turns into a value. `paper` is the figure's background. */
export type Colour = Tint | 'text' | 'grid' | 'paper';

/** A shape with `positions` shows only at those positions of the slider. */
export type Shape = (PathShape | TextShape | FormulaShape | BlankShape) & { positions?: number[] };

export type PathShape = { type: 'path'; d: string } & Paint;

/** `opacity` is that of the fill. */
export type Paint = { stroke?: Colour; width?: number; dashed?: true; fill?: Colour; opacity?: number };

/** `x` is the middle of the text and `y` its baseline. */
export type TextShape = { type: 'text'; text: string; x: number; y: number; size: number; colour: Colour };

/** `x` is the left of the formula and `y` its baseline. */
export type FormulaShape = { type: 'formula'; pieces: Piece[]; x: number; y: number; size: number; colour: Colour };

export type BlankShape = { type: 'blank' } & BlankBox;

/** Every position is laid out in advance, so that moving the slider computes and typesets nothing. */
export type Slider = { start: number; parameter: Readout; readouts: Readout[] };

/** `values` holds what follows the label at each position, such as `≈ 0,33`. */
export type Readout = { label: (string | Formula)[]; speech: string; values: string[] };
