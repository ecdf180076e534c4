import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import type { ReactNode } from 'react';
import { useDraft } from '../../../data/drafts/use-draft';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { TextField } from '../../../ui/text-field';
import { editorStrings } from './strings';

/** The name that this author signs with, remembered on the device. */
export function useReviewerName(): [string, (name: string) => void] {
  const { draft = '', setDraft } = useDraft<string>('console/reviewer');
  return [draft, setDraft];
}

export function SignSheet({ onSign, onClose }: { onSign: (name: string) => void; onClose: () => void }): ReactNode {
  const t = useStrings(editorStrings);
  const [name, setName] = useReviewerName();
  const sign = () => {
    if (!name.trim()) return;
    onClose();
    onSign(name);
  };
  return (
    <Sheet
      visible
      title={t.signOff}
      onClose={onClose}
      footer={<Button label={t.signOff} disabled={!name.trim()} onPress={sign} />}
    >
      <TextField
        label={t.reviewer}
        hint={t.reviewerHint}
        autoComplete="name"
        maxLength={AUTHORING_LIMITS.reviewerCharacters}
        value={name}
        onChangeText={setName}
        onSubmitEditing={sign}
      />
    </Sheet>
  );
}
