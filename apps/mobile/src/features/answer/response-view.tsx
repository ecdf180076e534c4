import type { Field, Response } from '@cahier/core/content/items';
import { editEntry, fieldReply, isFieldRight, latestText, type Reply } from '@cahier/core/practice/reply';
import { type ReactNode, use } from 'react';
import { Choices } from './choices';
import { ExpectedAnswers } from './expected-answers';
import { FieldLines } from './paper/field-lines';
import { Paper } from './paper/paper';
import { WritingContext } from './paper/writing';

interface Props {
  response: Response;
  reply: Reply;
  /** Orders the choices. */
  seed: string;
  /** Shows the right choices, or the answers that were not found. */
  showsSolution?: boolean;
  /** Without it, the reply can only be read. */
  onChange?: (reply: Reply) => void;
}

/** Where the student answers: ruled paper or choices. */
export function ResponseView({ response, ...props }: Props): ReactNode {
  return response.kind === 'typed' ? (
    <TypedFields fields={response.fields} {...props} />
  ) : (
    <Choices response={response} {...props} />
  );
}

function TypedFields({
  fields,
  reply,
  showsSolution,
  onChange,
}: Omit<Props, 'response'> & { fields: Field[] }): ReactNode {
  const { startWriting } = use(WritingContext);
  const hasWriting = fields.some((field, index) => latestText(field, fieldReply(reply, index)) !== '');
  const stateOf = (index: number) => (index === reply.focus ? 'writing' : 'waiting');
  return (
    <>
      {(onChange || hasWriting) && (
        <Paper>
          {fields.map((field, index) => (
            <FieldLines
              key={index}
              field={field}
              reply={fieldReply(reply, index)}
              state={onChange ? stateOf(index) : 'closed'}
              isAlone={fields.length === 1}
              onEntry={(entry) => onChange?.(editEntry(reply, () => entry))}
              onPick={(picked) => {
                startWriting?.();
                // A line in progress is never overwritten by a stray tap.
                onChange?.(
                  editEntry({ ...reply, focus: index }, (entry) => (entry.tokens.length > 0 ? entry : picked)),
                );
              }}
            />
          ))}
        </Paper>
      )}
      {showsSolution && (
        <ExpectedAnswers fields={fields.filter((_, index) => !isFieldRight(fieldReply(reply, index)))} />
      )}
    </>
  );
}
