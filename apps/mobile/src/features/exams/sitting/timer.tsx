import { type Sitting, secondsLeft } from '@cahier/core/exams/sitting';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../data/use-today';
import { useStrings } from '../../../i18n/strings';
import { Text } from '../../../ui/text';
import { examStrings } from '../strings';

const HURRY_SECONDS = 10 * 60;

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** Renders again when the time runs out, not every second. */
export function useIsTimeUp(sitting: Sitting): boolean {
  const now = useNow();
  return useSyncExternalStore(everySecond, () => secondsLeft(sitting, now()) === 0);
}

export function Timer({ sitting }: { sitting: Sitting }): ReactNode {
  const t = useStrings(examStrings);
  const now = useNow();
  const seconds = useSyncExternalStore(everySecond, () => secondsLeft(sitting, now()));
  const clock = new Date(seconds * 1000).toISOString().slice(12, 19);
  return (
    <Text
      role="timer"
      aria-label={`${t.timeLeft} ${clock}`}
      variant="strong"
      color={seconds <= HURRY_SECONDS ? 'wrong' : 'ink'}
      style={styles.digits}
    >
      {clock}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
