import { ROLE_KEYWORDS } from '@cahier/core/content/files/keywords';
import { GRADE_NAMES } from '@cahier/core/content/grades';
import { writeSettings } from '@cahier/core/content/files/write-item';
import type { ChapterSource, ItemSource } from '@cahier/core/content/source';
import { type Change, diffLines, diffWordsWithSpace } from 'diff';
import { type ReactNode, useMemo } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { consoleStrings } from '../strings';

export type Source = ChapterSource | ItemSource;

/** Past this, the texts have little in common: whole lines are then clearer, and far quicker to compare. */
const MOST_WORD_EDITS = 400;
const CONTEXT_CHARACTERS = 100;

export function Difference({ from, to }: { from: Source; to: Source }): ReactNode {
  const t = useStrings(consoleStrings);
  const [before, after] = [describe(from), describe(to)];
  const changes = useMemo(
    () => diffWordsWithSpace(before, after, { maxEditLength: MOST_WORD_EDITS }) ?? diffLines(before, after),
    [before, after],
  );
  return (
    <Card>
      <Text selectable>
        {before === after ? t.noDifference : changes.map((change, index) => <Stretch key={index} {...change} />)}
      </Text>
    </Card>
  );
}

function Stretch({ value, added, removed }: Change): ReactNode {
  const { colors } = useTheme();
  if (added)
    return (
      <Text color="right" style={{ backgroundColor: colors.rightTint, textDecorationLine: 'underline' }}>
        {value}
      </Text>
    );
  if (removed)
    return (
      <Text color="wrong" style={{ backgroundColor: colors.wrongTint, textDecorationLine: 'line-through' }}>
        {value}
      </Text>
    );
  if (value.length < 3 * CONTEXT_CHARACTERS) return value;
  const firstWords = value.slice(0, CONTEXT_CHARACTERS).replace(/\s+\S*$/, '');
  const lastWords = value.slice(-CONTEXT_CHARACTERS).replace(/^\S*\s+/, '');
  return `${firstWords}\n[…]\n${lastWords}`;
}

/** In the words of the content format. */
function describe(source: Source): string {
  if ('body' in source) return [source.title, ...writeSettings(source), '', source.body].join('\n').trim();
  return [
    source.title,
    `classe : ${GRADE_NAMES[source.grade]}`,
    `thème : ${source.theme}`,
    `ordre : ${source.order}`,
    `poids : ${source.examWeight}`,
    `rôle : ${ROLE_KEYWORDS[source.role]}`,
    ...source.skills.map(({ title, prerequisites }) => [`- ${title}`, ...prerequisites].join(' · ')),
  ].join('\n');
}
