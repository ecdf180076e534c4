import type { Field } from '@cahier/core/content/items';
import { entryTex } from '@cahier/core/keypad/print-entry';
import { lineText } from '@cahier/core/practice/reply';
import type { ReactNode } from 'react';
import { Text } from '../../../ui/text';
import { CodeText } from '../code-text';
import { Tex } from '../tex';

interface Props {
  field: Field;
  tokens: string[];
  caret?: number;
}

/** What the student wrote, in blue ink. */
export function Handwriting({ field, tokens, caret }: Props): ReactNode {
  if (field.spec.kind !== 'python') {
    return (
      <Tex tex={`\\displaystyle ${entryTex(tokens, caret)}`} plain={lineText(field, tokens)} size={19} color="ink" />
    );
  }
  return (
    <CodeText color="ink">
      {tokens.slice(0, caret).join('')}
      {caret !== undefined && <Text color="ink">|</Text>}
      {tokens.slice(caret ?? tokens.length).join('')}
    </CodeText>
  );
}
