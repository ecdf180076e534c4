import svgpath from 'svgpath';
import type { Frame, Rectangle } from './geometry.ts';
import { glyphPath } from './mathjax.ts';

/** A glyph at one size. Its outline starts at (`startX`, `startY`) from the glyph's origin. */
export type SizedGlyph = { key: string; outline: string; startX: number; startY: number };

// Bounded by the font: a few hundred glyphs in a few sizes.
const sizedGlyphs = new Map<string, SizedGlyph>();

export function sizedGlyph(id: string, scale: number): SizedGlyph {
  const permille = Math.round(scale * 1000);
  const name = permille === 1000 ? id : `${id}@${permille}`;
  let glyph = sizedGlyphs.get(name);
  if (!glyph) {
    const size = permille / 1000;
    const path = svgpath(glyphPath(id)).scale(size, -size).round(0).rel().toString();
    const [, x, y, outline = ''] = /^M(-?\d+) ?(-?\d+)(.*)/.exec(path) ?? [];
    glyph = { key: name.replace(/^MJX-NCM-(N-)?/, ''), outline, startX: Number(x), startY: Number(y) };
    sizedGlyphs.set(name, glyph);
  }
  return glyph;
}

/** The straight middle of a long arrow or brace. It has no curve near its ends, so clamping its points clips it. */
export function stretchedGlyph(id: string, frame: Frame, clip: Rectangle): string {
  const clampX = (x: number) => Math.min(Math.max(x, clip.x), clip.x + clip.width);
  const clampY = (y: number) => Math.min(Math.max(y, clip.y), clip.y + clip.height);
  let path = '';
  svgpath(glyphPath(id))
    .matrix([frame.scaleX, 0, 0, frame.scaleY, frame.x, frame.y])
    .abs()
    .iterate(([command, ...values]) => {
      path +=
        command +
        values.map((value, index) => (command === 'V' || index % 2 ? clampY(value) : clampX(value))).join(' ');
    });
  return path;
}

/** Rewrites a path so that it draws from wherever the pen is. */
export function relativePath(path: string): string {
  return `m${svgpath(path).round(0).rel().toString().slice(1)}`;
}
