import type { Session } from '@cahier/core/api/accounts';
import { Redirect } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../../data/session/use-session';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { returnTo, withinApp } from '../../../ui/go-back';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { sizes } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { SignInForm } from './sign-in-form';
import { signInStrings } from './strings';
import type { Way } from './ways';

/** Every way into an account shares this one screen, so that leaving it uncovers the screen that asked for it. */
export function SignInScreen({ firstWay, next }: { firstWay: Way; next?: string }): ReactNode {
  const t = useStrings(signInStrings);
  const { user, expired, signIn, guestHasWork } = useSession();
  const [wasSignedIn] = useState(user !== null && !expired);
  const [undecided, setUndecided] = useState<Session>();

  const enter = (session: Session, mergeGuest: boolean) =>
    signIn(session, { mergeGuest }).then(
      () => returnTo(next),
      () => showToast(t.notStored, 'error'),
    );

  async function receive(session: Session, way: Way): Promise<void> {
    // Someone whose session has expired was already asked about the guest's work.
    if (user) return enter(session, false);
    if (way !== 'signUp' && (await guestHasWork())) return setUndecided(session);
    return enter(session, true);
  }

  if (wasSignedIn) return <Redirect href={withinApp(next)} />;
  if (undecided) return <MergeQuestion email={undecided.user.email} onAnswer={(merge) => enter(undecided, merge)} />;
  return <SignInForm firstWay={firstWay} onSession={receive} />;
}

function MergeQuestion({ email, onAnswer }: { email: string; onAnswer: (merge: boolean) => Promise<void> }): ReactNode {
  const t = useStrings(signInStrings);
  const [answer, setAnswer] = useState<boolean>();
  const choice = (merge: boolean) => ({
    busy: answer === merge,
    disabled: answer === !merge,
    onPress() {
      setAnswer(merge);
      void onAnswer(merge).then(() => setAnswer(undefined));
    },
  });
  return (
    <Screen
      maxWidth={sizes.form}
      header={<Header />}
      footer={
        <>
          <Button label={t.merge} {...choice(true)} />
          <Button label={t.keepApart} variant="secondary" {...choice(false)} />
        </>
      }
    >
      <EmptyState icon={NotebookPen} title={t.mergeQuestion} message={t.mergeBody(email)} />
    </Screen>
  );
}
