import type { Skill } from '@cahier/core/content/source';
import { toggled } from '@cahier/core/practice/reply';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { Text } from '../../../ui/text';
import { consoleStrings } from '../strings';
import { layout } from './layout';
import { SkillSearch, useAllSkills } from './skill-search';

interface Props {
  label?: string;
  /** Always on show. Any other skill can be looked up. */
  suggested?: Skill[];
  value: string[];
  onChange: (ids: string[]) => void;
}

export function SkillChips({ label, suggested = [], value, onChange }: Props): ReactNode {
  const t = useStrings(consoleStrings);
  const all = useAllSkills();
  const toggle = (id: string) => onChange(toggled(value, id));
  return (
    <View role="group" aria-label={label ?? t.skills}>
      <Text variant="label">{label ?? t.skills}</Text>
      <View style={layout.wrap}>
        {[...new Set([...suggested.map(({ id }) => id), ...value])].map((id) => (
          <Chip
            key={id}
            label={all.find((skill) => skill.id === id)?.title ?? id}
            icon={value.includes(id) ? Check : undefined}
            selected={value.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        <SkillSearch skills={all.filter(({ id }) => !value.includes(id))} onPick={toggle} />
      </View>
    </View>
  );
}
