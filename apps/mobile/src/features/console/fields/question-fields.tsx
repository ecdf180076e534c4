import { EMPTY_QUESTION, type QuestionForm } from '@cahier/core/authoring/question-form';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { ErrorText } from '../../../ui/error-text';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { ChoiceFields } from './choice-fields';
import type { FormProps } from './form-props';
import { RichField } from './rich-field';
import { fieldStrings } from './strings';
import { TypedAnswerFields } from './typed-answer-fields';

const MODES = ['choice', 'typed', 'trueFalse'] as const;
const TRUTHS = ['true', 'false'] as const;

export function QuestionFields(props: FormProps<QuestionForm>): ReactNode {
  const t = useStrings(fieldStrings);
  const { form, onChange, errorOf } = props;
  const setMode = (mode: QuestionForm['mode']) => {
    const blank = mode === 'trueFalse' ? [] : EMPTY_QUESTION.choices;
    onChange({ mode, choices: form.choices.some(({ text }) => text.trim()) ? form.choices : blank });
  };
  return (
    <>
      <RichField
        label={t.prompt}
        value={form.prompt}
        error={errorOf(form.prompt, 'opening')}
        onChange={(prompt) => onChange({ prompt })}
      />
      <SegmentedControl
        label={t.response}
        options={MODES.map((value) => ({ value, label: t.modes[value] }))}
        value={form.mode}
        onChange={setMode}
      />
      {form.mode === 'trueFalse' && <TruthField {...props} />}
      {form.mode === 'typed' ? <TypedAnswerFields {...props} /> : <ChoiceFields {...props} />}
      <RichField
        label={t.explanation}
        value={form.explanation}
        error={errorOf(form.explanation, 'explanation')}
        onChange={(explanation) => onChange({ explanation })}
      />
    </>
  );
}

function TruthField({ form, onChange, errorOf }: FormProps<QuestionForm>): ReactNode {
  const t = useStrings(fieldStrings);
  const value = form.truth ? 'true' : 'false';
  const error = errorOf(value, value);
  return (
    <>
      <Text aria-hidden variant="label">
        {t.truth}
      </Text>
      <SegmentedControl
        label={t.truth}
        options={TRUTHS.map((truth) => ({ value: truth, label: t.truths[truth] }))}
        value={value}
        onChange={(truth) => onChange({ truth: truth === 'true' })}
      />
      {error ? <ErrorText>{error}</ErrorText> : null}
    </>
  );
}
