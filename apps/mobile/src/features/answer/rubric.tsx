import type { Criterion } from '@cahier/core/content/items';
import { toggled } from '@cahier/core/practice/reply';
import type { ReactNode } from 'react';
import { formatNumber } from '../../i18n/format';
import { useLanguage, useStrings } from '../../i18n/strings';
import { Section } from '../../ui/list';
import { RichText } from '../../ui/rich-text/rich-text';
import { Text } from '../../ui/text';
import { Option } from './option';
import { answerStrings } from './strings';

interface Props {
  rubric: Criterion[];
  ticked: number[];
  onChange: (ticked: number[]) => void;
}

/** Reasoning cannot be checked by the app, so the student marks it against the solution. */
export function Rubric({ rubric, ticked, onChange }: Props): ReactNode {
  const t = useStrings(answerStrings);
  const language = useLanguage();
  return (
    <Section title={t.rubric}>
      <Text variant="caption" color="soft">
        {t.rubricHelp}
      </Text>
      {rubric.map(({ points, text }, index) => (
        <Option
          key={index}
          role="checkbox"
          checked={ticked.includes(index)}
          onPress={() => onChange(toggled(ticked, index))}
        >
          <RichText document={text} size={16} />
          <Text variant="tiny" color="soft">
            {t.points(formatNumber(points, language, 2))}
          </Text>
        </Option>
      ))}
    </Section>
  );
}
