import { countLooseEnds } from '@cahier/core/exams/answers';
import { handIn } from '@cahier/core/exams/marking';
import { type ReactNode, useState } from 'react';
import { useSave } from '../../../data/records/use-save';
import { useNow } from '../../../data/use-today';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { examStrings } from '../strings';
import type { Exam } from '../use-exam';

export function HandInButton({ exam: { paper, sitting, update } }: { exam: Exam }): ReactNode {
  const t = useStrings(examStrings);
  const save = useSave();
  const now = useNow();
  const [warning, setWarning] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  function ask(): void {
    const { blank, unreadable } = countLooseEnds(paper, sitting);
    const sentences = [blank > 0 && t.blank(blank), unreadable > 0 && t.unreadables(unreadable), t.handInBody];
    setWarning(sentences.filter(Boolean).join(' '));
  }

  async function confirm(): Promise<void> {
    setIsSaving(true);
    const handedIn = handIn(paper, sitting, now());
    if (await save(...handedIn.changes)) update(handedIn.sitting);
    setIsSaving(false);
  }

  return (
    <>
      <Button label={t.handIn} onPress={ask} />
      <ConfirmDialog
        visible={warning !== undefined}
        title={t.handIn}
        message={warning ?? ''}
        confirmLabel={t.handIn}
        cancelLabel={t.keepWriting}
        busy={isSaving}
        onConfirm={() => void confirm()}
        onCancel={() => setWarning(undefined)}
      />
    </>
  );
}

export function AbandonButton({ exam }: { exam: Exam }): ReactNode {
  const t = useStrings(examStrings);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Chip tone="neutral" label={t.abandon} onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        visible={isAsking}
        title={t.abandon}
        message={t.abandonBody}
        confirmLabel={t.abandon}
        cancelLabel={t.keepWriting}
        destructive
        onConfirm={exam.abandon}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
