import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { IconButton } from '../../../ui/icon-button';
import { Menu } from '../parts/menu';
import { isLive } from '../status';
import { consoleStrings } from '../strings';
import type { Editing } from './editing';
import { SignSheet } from './sign-sheet';
import { editorStrings } from './strings';
import { VersionsSheet } from './versions-sheet';

interface Props extends Editing {
  asText: boolean;
  /** Absent for the types that have no form. */
  onAsText?: (asText: boolean) => void;
}

export function ItemMenu({ record, copy, actions, asText, onAsText }: Props): ReactNode {
  const t = useStrings(editorStrings);
  const { remove } = useStrings(consoleStrings);
  const [open, setOpen] = useState<'menu' | 'versions' | 'sign' | 'discard' | 'remove'>();
  const close = () => setOpen(undefined);
  const confirming = (name: typeof open, action: () => void) => ({
    visible: open === name,
    destructive: true,
    onCancel: close,
    onConfirm: () => {
      close();
      action();
    },
  });

  return (
    <>
      <IconButton icon={Ellipsis} label={t.more} onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <Menu
          title={t.more}
          onClose={close}
          entries={[
            isLive(record.status) &&
              !copy.hasConflict && { icon: BadgeCheck, title: t.signOff, onPress: () => setOpen('sign') },
            record.reviewer !== null && { icon: BadgeX, title: t.unsign, onPress: actions.unsign },
            { icon: FileClock, title: t.versions, onPress: () => setOpen('versions') },
            onAsText !== undefined && {
              icon: FileText,
              title: asText ? t.asForm : t.asText,
              onPress: () => onAsText(!asText),
            },
            { icon: Copy, title: t.duplicate, onPress: actions.duplicate },
            copy.isUnsaved && { icon: Undo2, title: t.discard, onPress: () => setOpen('discard') },
            record.status !== 'deleted' && {
              icon: Trash,
              title: remove,
              isDestructive: true,
              onPress: () => setOpen('remove'),
            },
          ]}
        />
      )}
      {open === 'versions' && <VersionsSheet copy={copy} onClose={close} />}
      {open === 'sign' && <SignSheet onSign={actions.signOff} onClose={close} />}
      <ConfirmDialog
        {...confirming('discard', copy.discard)}
        title={t.discard}
        message={t.discardBody}
        confirmLabel={t.discard}
      />
      <ConfirmDialog
        {...confirming('remove', actions.remove)}
        title={t.removeQuestion}
        message={t.removeBody}
        confirmLabel={remove}
      />
    </>
  );
}
