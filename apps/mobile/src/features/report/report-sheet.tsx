import type { NewReport, ReportTarget } from '@cahier/core/api/reports';
import { REPORT_LIMITS, REPORT_REASONS, type ReportReason } from '@cahier/core/content/reports';
import { useMutation } from '@tanstack/react-query';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { ApiError } from '../../data/api/api-client';
import { useApi } from '../../data/api/use-api';
import { useDraft } from '../../data/drafts/use-draft';
import { useStrings } from '../../i18n/strings';
import { randomId } from '../../platform/random-id';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/error-text';
import { List, Row } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { reportStrings } from './strings';

interface Props {
  title: string;
  target: ReportTarget;
  onClose: () => void;
}

export function ReportSheet({ title, target, onClose }: Props): ReactNode {
  const t = useStrings(reportStrings);
  const api = useApi();
  const [id] = useState(randomId);
  const { draft, setDraft, clearDraft } = useDraft<{ reason?: ReportReason; comment: string }>(
    `report:${target.aiAnswer ? 'answer' : 'item'}:${target.itemId}`,
  );
  const { reason, comment = '' } = draft ?? {};
  const sending = useMutation<void, ApiError, NewReport>({
    networkMode: 'always',
    mutationFn: (body) => api.request('POST', '/reports', { body }),
    onSuccess() {
      clearDraft();
      onClose();
      showToast(t.sent, 'success');
    },
  });
  const failures: Record<number, string> = { 0: t.offline, 429: t.tooMany };

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          {sending.error ? <ErrorText>{failures[sending.error.status] ?? t.failed}</ErrorText> : null}
          <Button
            label={t.send}
            disabled={!reason}
            busy={sending.isPending}
            onPress={() => reason && sending.mutate({ id, ...target, reason, comment })}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={t.question}>
        <List>
          {REPORT_REASONS.filter((each) => each !== 'refused' || !target.aiAnswer).map((each) => (
            <Row
              key={each}
              title={t.reasons[each]}
              icon={each === reason ? CircleDot : Circle}
              iconColor={each === reason ? 'ink' : 'soft'}
              checked={each === reason}
              trailing={null}
              onPress={() => setDraft({ reason: each, comment })}
            />
          ))}
        </List>
      </View>
      <TextField
        label={t.comment}
        hint={t.anonymous}
        multiline
        maxLength={REPORT_LIMITS.commentCharacters}
        value={comment}
        onChangeText={(text) => setDraft({ reason, comment: text })}
      />
    </Sheet>
  );
}
