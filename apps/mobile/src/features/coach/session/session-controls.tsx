import { SESSION_MINUTES } from '@cahier/core/study/settings';
import type { ReactNode } from 'react';
import { useSetting } from '../../../data/records/use-records';
import { useSave } from '../../../data/records/use-save';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/list';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { contentStrings } from '../../content/strings';
import type { DailySession } from '../use-daily-session';
import { sessionStrings } from './strings';

export function SessionLength({ session }: { session: DailySession }): ReactNode {
  const t = useStrings(sessionStrings);
  const { minutes } = useStrings(contentStrings);
  const save = useSave();
  const chosen = useSetting('sessionMinutes');
  const choose = (option: string) => {
    const value = SESSION_MINUTES.find((length) => String(length) === option);
    if (value) void save({ type: 'setSetting', name: 'sessionMinutes', value });
  };
  return (
    <Section title={t.length}>
      <SegmentedControl
        label={t.length}
        options={SESSION_MINUTES.map((length) => ({ value: String(length), label: minutes(length) }))}
        value={String(chosen)}
        onChange={choose}
      />
      {session.status === 'underWay' && (
        <Text variant="caption" color="soft">
          {t.nextLength}
        </Text>
      )}
    </Section>
  );
}

export function SessionButton({ session: { status, steps, open } }: { session: DailySession }): ReactNode {
  const t = useStrings(sessionStrings);
  const isLoading = status === 'loading';
  return (
    <Button
      label={t.open[isLoading ? 'ready' : status]}
      busy={isLoading}
      disabled={steps.length === 0}
      onPress={open}
    />
  );
}
