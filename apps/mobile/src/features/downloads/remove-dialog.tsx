import type { ReactNode } from 'react';
import { useDownloads } from '../../data/packs/use-downloads';
import { useStrings } from '../../i18n/strings';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { downloadStrings } from './strings';

/** Open while there are chapters to remove. It asks first because, with no connection, a slip cannot be undone. */
export function RemoveDialog({ chapterIds, onClose }: { chapterIds: string[]; onClose: () => void }): ReactNode {
  const t = useStrings(downloadStrings);
  const { remove } = useDownloads();
  return (
    <ConfirmDialog
      visible={chapterIds.length > 0}
      title={t.removeQuestion}
      message={t.removeBody}
      confirmLabel={t.confirmRemove}
      onConfirm={() => {
        void remove(chapterIds);
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
