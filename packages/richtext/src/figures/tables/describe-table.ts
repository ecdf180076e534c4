import type { Row, Stretch, Table } from './read-table.ts';

export function describeTable({ variable, values, rows }: Table): string[] {
  const places = values.map(({ speech }) => speech);
  const title = rows.some(({ type }) => type === 'variation') ? 'Tableau de variations' : 'Tableau de signes';
  return [
    `${title}. Valeurs de ${variable.speech} : ${places.join(' ; ')}`,
    ...rows.map((row) => describeRow(row, places)),
  ];
}

function describeRow({ type, heading, stops, stretches }: Row, places: string[]): string {
  const parts: string[] = [];
  stops.forEach((stop, index) => {
    if (stop.isBarred) parts.push(`double barre en ${places[index]}`);
    else if (type === 'sign' && stop.value) parts.push(`zéro en ${places[index]}`);
    const [stretch, next] = [stretches[index], stops[index + 1]];
    if (!stretch || !next) return;
    const [from, to] = stretch.type === 'arrow' ? [stop.value ?? stop.after, next.value ?? next.before] : [];
    const ends = (from ? ` depuis ${from.speech}` : '') + (to ? ` jusqu'à ${to.speech}` : '');
    parts.push(`entre ${places[index]} et ${places[index + 1]}, ${describeStretch(stretch)}${ends}`);
  });
  return `${type === 'sign' ? 'Signe' : 'Variations'} de ${heading.speech} : ${parts.join(' ; ')}`;
}

function describeStretch(stretch: Stretch): string {
  if (stretch.type === 'hatched') return 'hors du domaine';
  if (stretch.type === 'sign') return stretch.label.speech;
  return ['décroissante', 'constante', 'croissante'][stretch.slope + 1] ?? '';
}
