import { CONTENT_LIMITS } from '@cahier/core/content/limits';
import { LEVELS } from '@cahier/core/content/source';
import { blueprintsOf } from '@cahier/core/exams/blueprints';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { layout } from '../parts/layout';
import { NumberField } from '../parts/number-field';
import { Picker } from '../parts/picker';
import { SkillChips } from '../parts/skill-chips';
import { consoleStrings } from '../strings';
import { useSlotName } from '../use-slot-name';
import type { Editing } from './editing';
import { editorStrings } from './strings';

export function ItemSettings({ copy: { source, change }, chapter }: Editing): ReactNode {
  const t = useStrings(editorStrings);
  const none = { value: '', label: useStrings(consoleStrings).none };
  const getSlotName = useSlotName();
  const slots = new Set(blueprintsOf(chapter?.draft.grade ?? null).flatMap((blueprint) => blueprint.slots));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.scrolled}>
      <View style={layout.grid}>
        <View style={layout.cell}>
          <Picker
            label={t.level}
            options={[none, ...LEVELS.map((level) => ({ value: String(level), label: t.levels[level] }))]}
            value={String(source.level ?? '')}
            onChange={(value) => change({ level: LEVELS.find((level) => String(level) === value) })}
          />
        </View>
        <View style={layout.cell}>
          <NumberField
            label={t.minutes}
            most={CONTENT_LIMITS.minutes}
            value={source.minutes}
            onChange={(minutes) => change({ minutes: minutes || undefined })}
          />
        </View>
      </View>
      {chapter?.draft.role === 'exam' && source.type === 'exercise' && (
        <Picker
          label={t.slot}
          options={[none, ...[...slots].map((value) => ({ value, label: getSlotName(value) }))]}
          value={source.slot ?? ''}
          onChange={(slot) => change({ slot: slot || undefined })}
        />
      )}
      <SkillChips suggested={chapter?.draft.skills} value={source.skills} onChange={(skills) => change({ skills })} />
    </ScrollView>
  );
}
