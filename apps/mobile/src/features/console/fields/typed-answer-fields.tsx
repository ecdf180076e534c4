import type { AnswerFields, QuestionForm } from '@cahier/core/authoring/question-form';
import { FORM_KEYWORDS, KIND_KEYWORDS } from '@cahier/core/content/body/answer-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { TextField } from '../../../ui/text-field';
import { layout } from '../parts/layout';
import { Picker } from '../parts/picker';
import type { FormProps } from './form-props';
import { RichField } from './rich-field';
import { fieldStrings } from './strings';

const OPTIONS = [
  { name: 'tolerance', inputMode: 'decimal' },
  { name: 'round', inputMode: 'numeric' },
  { name: 'unit', inputMode: 'text' },
] as const;

const optionsOf = (keywords: Record<string, string>) =>
  Object.values(keywords).map((value) => ({ value, label: value }));

export function TypedAnswerFields({
  form: { answer, details },
  onChange,
  errorOf,
}: FormProps<QuestionForm>): ReactNode {
  const t = useStrings(fieldStrings);
  const edit = (changes: Partial<AnswerFields>) => onChange({ answer: { ...answer, ...changes } });
  return (
    <>
      <TextField
        label={t.expected}
        hint={t.expectedHint}
        autoCapitalize="none"
        autoCorrect={false}
        value={answer.expected}
        error={errorOf(answer.expected, 'answer')}
        onChangeText={(expected) => edit({ expected })}
      />
      <View style={layout.grid}>
        <View style={layout.cell}>
          <Picker
            label={t.kind}
            options={optionsOf(KIND_KEYWORDS)}
            value={answer.kind}
            onChange={(kind) => edit({ kind })}
          />
        </View>
        <View style={layout.cell}>
          <Picker
            label={t.form}
            options={[{ value: '', label: t.defaultForm }, ...optionsOf(FORM_KEYWORDS)]}
            value={answer.form}
            onChange={(form) => edit({ form })}
          />
        </View>
      </View>
      <View style={layout.grid}>
        {OPTIONS.map(({ name, inputMode }) => (
          <View key={name} style={layout.cell}>
            <TextField
              label={t[name]}
              inputMode={inputMode}
              autoCapitalize="none"
              value={answer[name]}
              onChangeText={(value) => edit({ [name]: value })}
            />
          </View>
        ))}
      </View>
      <RichField
        label={t.details}
        hint={t.detailsHint}
        leastLines={1}
        value={details}
        error={details.trim() && errorOf(details, 'blank', 'label', 'start', 'mistake', 'claim')}
        onChange={(next) => onChange({ details: next })}
      />
    </>
  );
}
