import type { ReactNode } from 'react';
import { useSetting } from '../../data/records/use-records';
import { useSave } from '../../data/records/use-save';
import { useStrings } from '../../i18n/strings';
import { Cell, List } from '../../ui/list';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { settingsStrings } from './strings';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'fr', 'en'] as const;

export function DisplaySection(): ReactNode {
  const t = useStrings(settingsStrings);
  const theme = useSetting('theme');
  const language = useSetting('language');
  const save = useSave();
  return (
    <List title={t.display}>
      <Cell>
        <Text variant="strong">{t.theme}</Text>
        <SegmentedControl
          label={t.theme}
          options={THEMES.map((value) => ({ value, label: t.choices[value] }))}
          value={theme}
          onChange={(value) => void save({ type: 'setSetting', name: 'theme', value })}
        />
      </Cell>
      <Cell>
        <Text variant="strong">{t.language}</Text>
        <SegmentedControl
          label={t.language}
          options={LANGUAGES.map((value) => ({ value, label: t.choices[value] }))}
          value={language}
          onChange={(value) => void save({ type: 'setSetting', name: 'language', value })}
        />
      </Cell>
    </List>
  );
}
