import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import { newId } from '@cahier/core/authoring/new-id';
import { CONTENT_LIMITS } from '@cahier/core/content/limits';
import type { ChapterSource, Skill } from '@cahier/core/content/source';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { randomId } from '../../../platform/random-id';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { Section } from '../../../ui/list';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { layout } from '../parts/layout';
import { SkillChips } from '../parts/skill-chips';
import { consoleStrings } from '../strings';
import { chapterFormStrings } from './strings';

export function SkillFields({
  chapter,
  onChange,
}: {
  chapter: ChapterSource;
  onChange: (skills: Skill[]) => void;
}): ReactNode {
  const t = useStrings(chapterFormStrings);
  const { skills } = chapter;
  const edit = (id: string, changes: Partial<Skill>) =>
    onChange(skills.map((skill) => (skill.id === id ? { ...skill, ...changes } : skill)));
  const add = () => onChange([...skills, { id: newId(chapter.id, randomId()), title: '', prerequisites: [] }]);
  return (
    <Section title={useStrings(consoleStrings).skills}>
      <Text variant="caption" color="soft">
        {t.skillsHint}
      </Text>
      {skills.map(({ id, title, prerequisites }, index) => (
        <Card key={id}>
          <TextField
            label={t.skill(index + 1)}
            maxLength={CONTENT_LIMITS.titleCharacters}
            value={title}
            onChangeText={(next) => edit(id, { title: next })}
            trailing={
              <IconButton
                icon={X}
                color="soft"
                label={t.removeSkill(index + 1)}
                onPress={() => onChange(skills.filter((skill) => skill.id !== id))}
              />
            }
          />
          <SkillChips
            label={t.prerequisites}
            value={prerequisites}
            onChange={(next) => edit(id, { prerequisites: next })}
          />
        </Card>
      ))}
      <View style={layout.wrap}>
        <Chip icon={Plus} label={t.addSkill} disabled={skills.length >= AUTHORING_LIMITS.skills} onPress={add} />
      </View>
    </Section>
  );
}
