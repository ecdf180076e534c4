import { isNode, isScalar, LineCounter, parseDocument, visit } from 'yaml';
import { z } from 'zod';
import { fold, keywordReader } from '../../text/fold.ts';
import { GRADE_NAMES } from '../grades.ts';
import { CONTENT_LIMITS, ID_PATTERN, ID_RULE } from '../limits.ts';
import type { ChapterSource, Problem } from '../source.ts';
import { CONTENT_FORMAT, ROLE_KEYWORDS } from './keywords.ts';

const id = z.string().regex(ID_PATTERN, ID_RULE);
const title = z.string().trim().min(1).max(CONTENT_LIMITS.titleCharacters);

function keyword<Key extends string>(keywords: Record<Key, string>): z.ZodType<Key> {
  const read = keywordReader(keywords);
  return z.string().transform((word, context) => {
    const key = read(word);
    if (!key) context.addIssue(`au choix, ${Object.values(keywords).join(', ')}`);
    return key ?? z.NEVER;
  });
}

// Keys are matched without their accents.
const chapterFile = z
  .strictObject({
    format: z.literal(CONTENT_FORMAT, `cette version lit le format ${CONTENT_FORMAT}`),
    id,
    titre: title,
    classe: keyword(GRADE_NAMES),
    theme: title,
    ordre: z.int().min(0).max(10_000),
    poids: z.int().min(0).max(100).default(50),
    role: keyword(ROLE_KEYWORDS).default('course'),
    competences: z.array(z.strictObject({ id, titre: title, prerequis: z.array(id).default([]) })).default([]),
  })
  .transform(
    (file): ChapterSource => ({
      id: file.id,
      grade: file.classe,
      order: file.ordre,
      title: file.titre,
      theme: file.theme,
      role: file.role,
      examWeight: file.poids,
      skills: file.competences.map((skill) => ({ id: skill.id, title: skill.titre, prerequisites: skill.prerequis })),
    }),
  );

export function readChapterFile(text: string): { chapter?: ChapterSource; problems: Problem[] } {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter });
  const lineAt = (offset = 0): number => Math.max(1, lineCounter.linePos(offset).line);
  const problems: Problem[] = document.errors.map(({ pos }) => ({
    line: lineAt(pos[0]),
    message:
      'Ligne illisible. Vérifier l’indentation et les doublons, et mettre entre guillemets un texte qui contient « : ».',
  }));
  visit(document, {
    Alias: (_, alias) =>
      void problems.push({
        line: lineAt(alias.range?.[0]),
        message: 'Mettre entre guillemets un texte qui commence par « * ».',
      }),
    Pair: (_, { key }) => {
      if (isScalar(key)) key.value = fold(String(key.value));
    },
  });
  if (problems.length > 0) return { problems };

  const result = chapterFile.safeParse(document.toJS(), { error: z.locales.fr().localeError });
  if (result.success) return { chapter: result.data, problems };
  return {
    problems: result.error.issues.map(({ path, message }) => {
      const node = document.getIn(path, true);
      return {
        line: lineAt(isNode(node) ? node.range?.[0] : 0),
        message: [...path.slice(-1).map(String), message].join(' : '),
      };
    }),
  };
}
