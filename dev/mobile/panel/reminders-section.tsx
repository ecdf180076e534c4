import { Cell, List, Row } from '@cahier/mobile/src/ui/list';
import { SegmentedControl } from '@cahier/mobile/src/ui/segmented-control';
import type { ReactNode } from 'react';
import { usePermission, useScheduled } from '../dev-notifier';

const SHOWN = 4;
const ANSWERS = [
  { value: 'granted', label: 'Allow notifications' },
  { value: 'denied', label: 'Deny notifications' },
] as const;

export function RemindersSection(): ReactNode {
  const { answer } = usePermission();
  const { notifications, taps } = useScheduled();
  return (
    <List title={`Reminders: ${notifications.length} scheduled`}>
      <Cell>
        <SegmentedControl
          label="Permission"
          options={ANSWERS}
          value={answer}
          onChange={(answer) => usePermission.setState({ answer })}
        />
      </Cell>
      {notifications.slice(0, SHOWN).map(({ date, body }) => (
        <Row
          key={date.getTime()}
          overline={`${date.toDateString()} at ${date.toTimeString().slice(0, 5)}`}
          title={body}
          onPress={() => useScheduled.setState({ taps: taps + 1 })}
        />
      ))}
    </List>
  );
}
