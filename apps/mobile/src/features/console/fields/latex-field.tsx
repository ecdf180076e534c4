import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import type { ComponentProps, ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { TextField } from '../../../ui/text-field';
import { insertStrings } from '../insert/strings';
import { codeStyles } from './code-styles';

/** A place to paste LaTeX. Too long a text is flagged rather than cut. */
export function LatexField(props: ComponentProps<typeof TextField> & { value: string }): ReactNode {
  const t = useStrings(insertStrings);
  const error = props.value.length > AUTHORING_LIMITS.latexCharacters ? t.latexTooLong : undefined;
  return (
    <TextField
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      error={error}
      style={[codeStyles.text, codeStyles.tall]}
      {...props}
    />
  );
}
