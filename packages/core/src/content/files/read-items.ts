import { keywordReader } from '../../text/fold.ts';
import { DIRECTIVE_LINE } from '../body/directives.ts';
import { CONTENT_LIMITS, ID_PATTERN, ID_RULE } from '../limits.ts';
import type { ItemSource, Level, Problem } from '../source.ts';
import { titleFault } from '../titles.ts';
import { ITEM_HEADER, SETTING_KEYWORDS, TYPE_KEYWORDS } from './keywords.ts';

export interface WrittenItem {
  source: ItemSource;
  /** The file's line that holds the header. */
  line: number;
  /** The file's line that is line 1 of the body. */
  bodyLine: number;
}

const typeNamed = keywordReader(TYPE_KEYWORDS);
const settingNamed = keywordReader(SETTING_KEYWORDS);

/** Cuts a Markdown file into its items. Their bodies stay text, for `readBody`. */
export function readItemFile(text: string): { items: WrittenItem[]; problems: Problem[] } {
  const lines = text.split(/\r?\n/);
  const starts = lines.flatMap((line, index) => (ITEM_HEADER.test(line) ? [index] : []));
  const problems: Problem[] = [];

  const strayIndex = lines.slice(0, starts[0]).findIndex((line) => line.trim() !== '' && !line.startsWith('#'));
  if (strayIndex >= 0) {
    problems.push({
      line: strayIndex + 1,
      message: 'Ce texte n’appartient à rien : commencer par « === type identifiant : titre ».',
    });
  }
  const items = starts.flatMap(
    (start, rank) => readItem(lines.slice(start, starts[rank + 1]), start + 1, problems) ?? [],
  );
  return { items, problems };
}

function readItem([header = '', ...lines]: string[], line: number, problems: Problem[]): WrittenItem | undefined {
  const identity = readHeader(header);
  if ('error' in identity) {
    problems.push({ line, message: identity.error });
    return undefined;
  }

  let source: ItemSource = { ...identity, isPremium: true, skills: [], body: '' };
  for (const [index, text] of lines.entries()) {
    if (text.trim() === '') continue;
    const [, keyword = '', value = ''] = DIRECTIVE_LINE.exec(text.trim()) ?? [];
    const name = settingNamed(keyword);
    if (!name)
      return { source: { ...source, body: lines.slice(index).join('\n').trimEnd() }, line, bodyLine: line + 1 + index };
    const setting = readSetting(name, value);
    if ('error' in setting) problems.push({ line: line + 1 + index, message: setting.error });
    else source = { ...source, ...setting };
  }
  return { source, line, bodyLine: line };
}

function readHeader(header: string): Pick<ItemSource, 'id' | 'type' | 'title'> | { error: string } {
  const [, typeWord, id, title = ''] = /^===\s*(\S+)\s+([^\s:]+)\s*(?::\s*(.*))?$/.exec(header.trim()) ?? [];
  if (!typeWord || !id) return { error: 'Un en-tête s’écrit « === type identifiant : titre ».' };
  const type = typeNamed(typeWord);
  if (!type)
    return { error: `« ${typeWord} » n’est pas un type. Au choix : ${Object.values(TYPE_KEYWORDS).join(', ')}.` };
  if (!ID_PATTERN.test(id)) return { error: ID_RULE };
  const error = titleFault({ type, title });
  return error ? { error } : { id, type, title };
}

function readSetting(name: keyof typeof SETTING_KEYWORDS, value: string): Partial<ItemSource> | { error: string } {
  switch (name) {
    case 'free':
      return value
        ? { error: 'Rien ne suit @gratuit. Pour un contenu premium, retirer la ligne.' }
        : { isPremium: false };
    case 'skills': {
      const skills = value.split(/[\s,;]+/).filter(Boolean);
      return skills.every((skill) => ID_PATTERN.test(skill)) ? { skills } : { error: ID_RULE };
    }
    case 'slot':
      return ID_PATTERN.test(value) ? { slot: value } : { error: ID_RULE };
    case 'level':
      return /^[123]$/.test(value) ? { level: Number(value) as Level } : { error: 'Le niveau est 1, 2 ou 3.' };
    case 'minutes': {
      const minutes = Number(/^(\d+)\s*(?:min(?:utes?)?)?$/.exec(value)?.[1]);
      const isValid = minutes >= 1 && minutes <= CONTENT_LIMITS.minutes;
      return isValid
        ? { minutes }
        : { error: `La durée est un nombre entier de minutes, de 1 à ${CONTENT_LIMITS.minutes}.` };
    }
  }
}
