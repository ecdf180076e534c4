import { soundsDistressed } from '@cahier/core/tutor/distress';
import { router, usePathname } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useSession } from '../../data/session/use-session';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { Sheet } from '../../ui/sheet';
import { EmptyState, ErrorState, LoadingState, OfflineState } from '../../ui/states';
import { TextLink } from '../../ui/text-link';
import { signInHref, signUpHref } from '../account/links';
import { paywallHref } from '../content/links';
import { Composer } from './composer';
import { ConsentForm } from './consent-form';
import { Helplines } from './helplines';
import { tutorStrings } from './strings';
import { Thread } from './thread';
import { type Subject, useConversation } from './use-conversation';
import { useTutorStatus } from './use-tutor-status';

interface Props {
  subject: Subject;
  visible: boolean;
  onClose: () => void;
  onHelped: () => void;
}

export function TutorSheet({ subject, visible, onClose, onHelped }: Props): ReactNode {
  const t = useStrings(tutorStrings);
  const online = useOnline();
  const { user, expired } = useSession();
  const here = usePathname();
  const scrollRef = useRef<ScrollView>(null);
  const { data: status, isError, refetch } = useTutorStatus(visible);
  const ready = !expired && status?.provider && status.hasConsented ? status : undefined;
  const conversation = useConversation(subject, visible && online && ready !== undefined);

  const isHelped =
    visible && conversation.exchanges.some(({ questionIndex }) => questionIndex === subject.work.current);
  const reportHelp = useEffectEvent(onHelped);
  useEffect(() => {
    if (isHelped) reportHelp();
  }, [isHelped]);

  const leaveFor = (hrefOf: (next: string) => string) => () => {
    onClose();
    router.push(hrefOf(here));
  };

  const obstacle = (): ReactNode => {
    if (!online) return <OfflineState title={t.offline} message={t.hintsRemain} />;
    if (!user || expired) {
      const action = { label: t.signIn, onPress: leaveFor(signInHref) };
      return (
        <EmptyState icon={Sparkles} title={t.guest} message={user ? undefined : t.guestBody} action={action}>
          {!user && <TextLink label={t.signUp} onPress={leaveFor(signUpHref)} />}
        </EmptyState>
      );
    }
    if (!status) return isError ? <ErrorState onRetry={() => void refetch()} /> : <LoadingState />;
    if (!status.provider) return <EmptyState icon={Sparkles} tone="neutral" title={t.off} message={t.hintsRemain} />;
    return <ConsentForm provider={status.provider} onLeave={onClose} />;
  };

  const isDistressed = soundsDistressed(conversation.draft || (conversation.exchanges.at(-1)?.question ?? ''));
  const footer = (
    <>
      {ready && (
        <Composer
          conversation={conversation}
          questionsLeft={ready.questionsLeft}
          isDistressed={isDistressed}
          onUpgrade={leaveFor(paywallHref)}
        />
      )}
      <Helplines isUrgent={isDistressed} />
    </>
  );

  return (
    <Sheet visible={visible} title={t.title} onClose={onClose} footer={footer} scrollRef={scrollRef}>
      {ready ? (
        <Thread
          subject={subject}
          conversation={conversation}
          canAsk={online && ready.questionsLeft > 0}
          scrollTo={(y) => scrollRef.current?.scrollTo({ y, animated: false })}
        />
      ) : (
        obstacle()
      )}
    </Sheet>
  );
}
