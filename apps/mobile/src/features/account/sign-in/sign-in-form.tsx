import type { Session } from '@cahier/core/api/accounts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { liveRegionProps } from '../../../ui/announcements';
import { Button } from '../../../ui/button';
import { Form } from '../../../ui/form';
import { Header } from '../../../ui/header';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { TextLink, TextLinks } from '../../../ui/text-link';
import { sizes } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useHardwareBack } from '../../../ui/use-hardware-back';
import { LegalLinks } from '../../legal/legal-links';
import { CredentialField } from './credential-field';
import { signInStrings } from './strings';
import { useSignInForm } from './use-sign-in-form';
import type { Way } from './ways';

interface Props {
  firstWay: Way;
  onSession: (session: Session, way: Way) => Promise<void>;
}

export function SignInForm({ firstWay, onSession }: Props): ReactNode {
  const t = useStrings(signInStrings);
  const form = useSignInForm(firstWay, onSession);
  const { way, step, fields, busy, begin, submit } = form;
  const { title, intro, action } = t.ways[way];
  const startOver = step === 'enterCode' ? () => begin(way) : undefined;
  useHardwareBack(startOver);
  useAnnouncement(step === 'enterCode' ? t.codeSent : undefined);
  const otherWay = { password: t.toSignUp, signUp: t.toSignIn, signIn: t.toPassword, reset: t.toPassword }[way];

  return (
    <Screen maxWidth={sizes.form} header={<Header onLeave={startOver} />} title={title}>
      <Text color="soft" {...liveRegionProps}>
        {step === 'enterCode' ? t.codeSent : intro}
      </Text>
      <Form onSubmit={submit}>
        {fields.map((name, index) => {
          const next = fields[index + 1];
          return (
            <CredentialField
              key={name}
              name={name}
              control={form.control}
              isLast={!next}
              onEdit={() => form.clearError(name)}
              onReturn={next ? () => form.focus(next) : submit}
              onUnlock={name === 'email' ? startOver : undefined}
            />
          );
        })}
      </Form>
      {form.failure ? <Notice icon={CircleAlert} tone="wrong" title={form.failure} /> : null}
      <Button label={step === 'askForCode' ? t.sendCode : action} busy={busy} onPress={submit} />
      {step === 'password' && (
        <TextLinks>
          <TextLink label={t.forgot} disabled={busy} onPress={() => begin('reset')} />
          <TextLink label={t.useCode} disabled={busy} onPress={() => begin('signIn')} />
        </TextLinks>
      )}
      {step === 'enterCode' && (
        <TextLinks>
          <TextLink label={t.resend} disabled={busy} onPress={form.resend} />
        </TextLinks>
      )}
      {way === 'signUp' && step === 'askForCode' && <LegalLinks note={t.acceptance} />}
      <Button
        variant="secondary"
        label={otherWay}
        disabled={busy}
        onPress={() => begin(way === 'password' ? 'signUp' : 'password')}
      />
    </Screen>
  );
}
