import type { Status } from '@cahier/core/api/authoring';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { consoleStrings } from '../strings';
import { layout } from './layout';

interface Props {
  status: Status;
  copy: { isUnsaved: boolean; hasConflict: boolean };
  busy: boolean;
  onSave: () => void;
  onPublish: () => void;
}

export function SaveBar({ status, copy: { isUnsaved, hasConflict }, busy, onSave, onPublish }: Props): ReactNode {
  const t = useStrings(consoleStrings);
  const isBlocked = hasConflict || status === 'deleted';
  return (
    <View style={layout.row}>
      <Button
        variant="secondary"
        label={t.save}
        disabled={isBlocked || busy || !isUnsaved}
        onPress={onSave}
        style={layout.fill}
      />
      <Button
        label={t.publish}
        busy={busy}
        disabled={isBlocked || (status === 'published' && !isUnsaved)}
        onPress={onPublish}
        style={layout.fill}
      />
    </View>
  );
}
