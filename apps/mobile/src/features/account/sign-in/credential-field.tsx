import { codeProblem, emailProblem, knownPasswordProblem, passwordProblem } from '@cahier/core/accounts/credentials';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/icon-button';
import { TextField } from '../../../ui/text-field';
import { fonts } from '../../../ui/theme';
import { signInStrings } from './strings';
import type { Credentials, FieldName } from './ways';

const RULES = { email: emailProblem, password: knownPasswordProblem, newPassword: passwordProblem, code: codeProblem };

const INPUTS: Record<FieldName, TextInputProps> = {
  email: { autoComplete: 'username', inputMode: 'email' },
  password: { autoComplete: 'current-password' },
  newPassword: { autoComplete: 'new-password' },
  code: {
    autoComplete: 'one-time-code',
    inputMode: 'numeric',
    autoFocus: true,
    style: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: 6 },
  },
};

interface Props {
  name: FieldName;
  control: Control<Credentials>;
  isLast: boolean;
  onEdit: () => void;
  /** The keyboard's Next or Go. */
  onReturn: () => void;
  /** Makes the field read-only, behind a pencil. */
  onUnlock?: () => void;
}

export function CredentialField({ name, control, isLast, onEdit, onReturn, onUnlock }: Props): ReactNode {
  const t = useStrings(signInStrings);
  const [revealed, setRevealed] = useState(false);
  const validate = (typed: string) => {
    const problem = RULES[name](typed);
    return problem && t.problems[problem];
  };
  const { field, fieldState } = useController({ name, control, rules: { validate } });
  const { ref, value, onChange, onBlur } = field;
  const isSecret = name === 'password' || name === 'newPassword';
  const hints: Partial<Credentials> = { newPassword: t.passwordHint, code: t.codeHint };

  const pencil = onUnlock && <IconButton icon={Pencil} color="ink" label={t.changeAddress} onPress={onUnlock} />;
  const eye = isSecret && (
    <IconButton
      icon={revealed ? EyeOff : Eye}
      color="soft"
      label={revealed ? t.hidePassword : t.showPassword}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <TextField
      {...INPUTS[name]}
      ref={ref}
      id={name}
      label={t.fields[name]}
      hint={hints[name]}
      error={fieldState.error?.message}
      value={value}
      readOnly={Boolean(onUnlock)}
      secureTextEntry={isSecret && !revealed}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={isLast ? 'go' : 'next'}
      trailing={pencil ?? eye}
      onChangeText={(text) => {
        onChange(text);
        onEdit();
      }}
      onBlur={onBlur}
      onSubmitEditing={onReturn}
    />
  );
}
