import { keyword as fold } from '../../markdown/keyword.ts';
import { atLine, refuse } from './fault.ts';
import { split } from './split.ts';

const MAX_LINES = 80;
const MAX_LINE_LENGTH = 600;

/** `keyword content, option, option`. It remembers which options were read, so that the others can be refused. */
export class Line {
  readonly number: number;
  readonly indent: number;
  /** The whole line, as it was typed. */
  readonly text: string;
  /** All that comes before the options. */
  readonly head: string;
  /** The first word, without accents or capitals. */
  readonly keyword: string;
  readonly content: string;
  private readonly options: string[];
  private readonly read = new Set<string>();

  constructor(text: string, number: number) {
    this.number = number;
    this.indent = text.replace(/\t/g, '  ').search(/\S/);
    this.text = text.trim();
    // Phones and word processors put in typographic quotes and spaces.
    const plain = this.text
      .normalize('NFC')
      .replace(/\s+/g, ' ')
      .replace(/« ?| ?»|[“”]/g, '"')
      .replace(/[’′]/g, "'")
      .replace(/−/g, '-');
    const [head = '', ...options] = split(plain, /,(?: |$)/g);
    const word = /^\p{L}+(?:-\p{L}+)?/u.exec(head)?.[0] ?? '';
    this.head = head;
    this.keyword = fold(word);
    this.content = head.slice(word.length).replace(/^ ?:? ?/, '');
    this.options = options.filter(Boolean);
  }

  /** Whether the line has this option, named without accents. */
  has(name: string): boolean {
    return this.find((option) => fold(option) === name) !== undefined;
  }

  /** What follows the option's name: `4` for `nombre 4`. */
  value(name: string): string | undefined {
    return this.find((option) => fold(option).split(/[^a-z]/)[0] === name)
      ?.slice(name.length)
      .trim();
  }

  label(): string | undefined {
    return this.find((option) => /^["$]/.test(option));
  }

  refuseUnreadOptions(): void {
    const unread = this.options.find((option) => !this.read.has(option));
    if (unread) atLine(this, () => refuse(`L'option « ${unread} » ne convient pas à cette ligne.`));
  }

  private find(matches: (option: string) => boolean): string | undefined {
    const option = this.options.find(matches);
    if (option !== undefined) this.read.add(option);
    return option;
  }
}

export function readLines(source: string): Line[] {
  const lines: Line[] = [];
  source.split(/\r\n?|\n/).forEach((text, index) => {
    if (!text.trim()) return;
    atLine({ number: index + 1 }, () => {
      if (lines.length === MAX_LINES) refuse(`Une figure compte au plus ${MAX_LINES} lignes.`);
      if (text.length > MAX_LINE_LENGTH) refuse(`Une ligne compte au plus ${MAX_LINE_LENGTH} caractères.`);
    });
    // An axis has nothing but options, so its first one needs no comma.
    lines.push(new Line(text.replace(/^(\s*[xy])\s+(?=de\s|pas\s|["«“$])/i, '$1, '), index + 1));
  });
  return lines;
}

export type Readers<Subject = void> = Record<string, (line: Line, subject: Subject) => void>;

/** Hands a line to the reader of its keyword. */
export function dispatch<Subject>(line: Line, readers: Readers<Subject>, subject: Subject): void {
  atLine(line, () => {
    const reader = Object.entries(readers).find(([keyword]) => fold(keyword) === line.keyword)?.[1];
    if (!reader) refuse(`Ligne inconnue : « ${line.head} ». Mots possibles : ${Object.keys(readers).join(', ')}.`);
    reader(line, subject);
  });
}

export function readEach(lines: Line[], readers: Readers): void {
  for (const line of lines) dispatch(line, readers, undefined);
}
