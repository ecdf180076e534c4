import type { ReactNode } from 'react';
import { useStrings } from '../i18n/strings';
import { Button } from './button';
import { Sheet } from './sheet';
import { uiStrings } from './strings';
import { Text } from './text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: Props): ReactNode {
  const { visible, title, message, confirmLabel, cancelLabel, destructive, busy, onConfirm, onCancel } = props;
  const t = useStrings(uiStrings);
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
          <Button label={cancelLabel ?? t.cancel} variant="quiet" onPress={onCancel} />
        </>
      }
    >
      <Text color="soft">{message}</Text>
    </Sheet>
  );
}
