// Redraws the app's icons: npx tsx tools/icons/draw-icons.ts
import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';

const PAPER = `
  <rect width="100" height="100" fill="#2743D3"/>
  <path d="M0 14H100M0 38H100M0 62H100M0 86H100" stroke="#4560E0" stroke-width="1.2"/>
  <path d="M14 0V100" stroke="#FF8F99" stroke-width="1.8"/>`;

/** A square root whose first two strokes are a teacher's tick. */
const MARK = `
  <g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M25 55L37 73L53 28H81" stroke="#FFFFFF" stroke-width="8.5"/>
    <path d="M62 48L78 68M78 48L62 68" stroke="#FFD84D" stroke-width="7"/>
  </g>`;

const ROUNDED = `<clipPath id="tile"><rect width="100" height="100" rx="23"/></clipPath><g clip-path="url(#tile)">${PAPER}${MARK}</g>`;

const ICONS = [
  { name: 'icon', size: 1024, drawing: PAPER + MARK },
  // Android may crop all but the middle 60 %.
  { name: 'adaptive-icon', size: 1024, drawing: `<g transform="translate(17 19) scale(0.62)">${MARK}</g>` },
  { name: 'splash', size: 512, drawing: ROUNDED },
  { name: 'favicon', size: 144, drawing: ROUNDED },
];

for (const { name, size, drawing } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await writeFile(new URL(`../../apps/mobile/assets/${name}.png`, import.meta.url), new Resvg(svg).render().asPng());
}
