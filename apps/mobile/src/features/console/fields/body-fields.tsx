import { fieldAt } from '@cahier/core/authoring/form-text';
import { readQuestion, writeQuestion } from '@cahier/core/authoring/question-form';
import { readCard, readVideo, writeCard, writeVideo } from '@cahier/core/authoring/simple-forms';
import type { ItemType } from '@cahier/core/content/source';
import { type ComponentProps, type ComponentType, type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import type { FormProps } from './form-props';
import { QuestionFields } from './question-fields';
import { CardFields, VideoFields } from './simple-fields';
import { SourceField } from './source-field';
import { fieldStrings } from './strings';

interface Props extends ComponentProps<typeof SourceField> {
  /** An empty field is no fault until the author has tried to publish. */
  wasSubmitted: boolean;
}

interface FormKind<Form> {
  read: (body: string) => Form | undefined;
  write: (form: Form) => string;
  Fields: ComponentType<FormProps<Form>>;
}

export const hasForm = (type: ItemType): boolean => type === 'question' || type === 'card' || type === 'video';

/** An item's body, in the form of its type if it has one and the body fits it, and as text otherwise. */
export function BodyFields({ type, asText, ...props }: Props & { type: ItemType; asText: boolean }): ReactNode {
  if (asText || !hasForm(type)) return <SourceField {...props} />;
  if (type === 'card') return <FormView {...props} read={readCard} write={writeCard} Fields={CardFields} />;
  if (type === 'video') return <FormView {...props} read={readVideo} write={writeVideo} Fields={VideoFields} />;
  return <FormView {...props} read={readQuestion} write={writeQuestion} Fields={QuestionFields} />;
}

function FormView<Form>({ read, write, Fields, wasSubmitted, ...props }: Props & FormKind<Form>): ReactNode {
  const t = useStrings(fieldStrings);
  const { body, problems } = props;
  // A body drops the space that ends a field, so the fields are kept as typed for as long as they give this body.
  const [typed, setTyped] = useState<Form>();
  const form = typed && write(typed) === body ? typed : read(body);
  if (!form) return <SourceField {...props} />;

  const onChange = (changes: Partial<Form>) => {
    setTyped({ ...form, ...changes });
    props.onChange(write({ ...form, ...changes }));
  };
  const errorOf = (value: string, ...names: string[]) => {
    if (!value.trim()) return wasSubmitted ? t.required : undefined;
    return problems.find(({ line }) => names.includes(fieldAt(body, line)))?.message;
  };
  return <Fields form={form} onChange={onChange} errorOf={errorOf} />;
}
