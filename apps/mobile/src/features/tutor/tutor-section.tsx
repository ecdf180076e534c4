import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../i18n/strings';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { List, Row } from '../../ui/list';
import { showToast } from '../../ui/toast';
import { consentStrings } from './consent-strings';
import { tutorStrings } from './strings';
import { useChangeConsent, useTutorStatus } from './use-tutor-status';

/** In Settings, for a student who has consented. */
export function TutorSection(): ReactNode {
  const t = useStrings(consentStrings);
  const { title } = useStrings(tutorStrings);
  const { data: status } = useTutorStatus();
  const { mutate, isPending } = useChangeConsent();
  const [confirming, setConfirming] = useState(false);
  if (!status?.hasConsented) return null;

  const withdraw = () =>
    mutate(null, {
      onSuccess: () => showToast(t.withdrawn, 'success'),
      onError: () => showToast(t.notSaved, 'error'),
      onSettled: () => setConfirming(false),
    });
  return (
    <List title={title}>
      <Row
        icon={Sparkles}
        title={t.withdraw}
        subtitle={status.provider ? t.givenTo(status.provider) : undefined}
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        visible={confirming}
        destructive
        title={t.withdraw}
        message={t.withdrawBody}
        confirmLabel={t.withdraw}
        busy={isPending}
        onConfirm={withdraw}
        onCancel={() => setConfirming(false)}
      />
    </List>
  );
}
