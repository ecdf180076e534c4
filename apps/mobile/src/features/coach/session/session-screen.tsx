import { afterStep, drawSeed, type SessionRun, withoutStep } from '@cahier/core/coach/session-run';
import type { Step } from '@cahier/core/coach/steps';
import { useIsFetching } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePack, usePacks } from '../../../data/packs/use-pack';
import { useStrings } from '../../../i18n/strings';
import { Header } from '../../../ui/header';
import { ProgressBar } from '../../../ui/progress-bar';
import { Screen } from '../../../ui/screen';
import { EmptyState, LoadingState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { useItemSummary } from '../../../data/catalogue/use-catalogue';
import { SESSION_KINDS } from '../links';
import { StudentGate } from '../student-gate';
import { useStoredRun } from '../use-run';
import { CardStep } from './card-step';
import { SessionSummary } from './session-summary';
import { sessionStrings } from './strings';
import { TaskStep } from './task-step';

/** Plays the session that `useRun` has started. */
export function SessionScreen(props: { kind: string }): ReactNode {
  const t = useStrings(sessionStrings);
  const kind = SESSION_KINDS.find((known) => known === props.kind) ?? 'daily';
  const { loaded, draft: run, setDraft } = useStoredRun(kind);
  if (!loaded) return null;
  if (!run) return <Redirect href="/coach" />;
  const [step] = run.remaining;
  if (step) return <CurrentStep title={t.kinds[kind]} run={run} step={step} onChange={setDraft} />;
  return <StudentGate>{(student) => <SessionSummary kind={kind} run={run} student={student} />}</StudentGate>;
}

interface Props {
  title: string;
  run: SessionRun;
  step: Step;
  onChange: (run: SessionRun) => void;
}

function CurrentStep({ title, run, step, onChange }: Props): ReactNode {
  const t = useStrings(sessionStrings);
  const { status, data: pack } = usePack(step.chapterId);
  // The other packs are fetched right after the first, so that losing the connection cannot cut the session short.
  usePacks(status === 'loading' ? [] : run.remaining.map(({ chapterId }) => chapterId));
  const isWithdrawn = useItemSummary(step.itemId).status === 'missing';
  const item = isWithdrawn ? undefined : pack?.items.find(({ id }) => id === step.itemId);
  const isFetching = useIsFetching() > 0;
  const position = run.done.length;
  const count = position + run.remaining.length;
  const turn = `${run.seed}/${position}`;

  const header = {
    title,
    leave: 'close',
    children: (
      <View style={styles.progress}>
        <Text variant="label">{t.reasons[step.kind === 'card' ? 'card' : step.reason]}</Text>
        <ProgressBar value={position / count} label={t.progress} />
      </View>
    ),
    trailing: (
      <Text variant="caption" color="soft">
        {position + 1} / {count}
      </Text>
    ),
  } as const;

  if (item?.type === 'card')
    return <CardStep card={item} turn={turn} header={header} onRated={(rating) => onChange(afterStep(run, rating))} />;
  if (pack && (item?.type === 'drill' || item?.type === 'question' || item?.type === 'exercise')) {
    const next = { label: t.next, onPress: () => onChange(afterStep(run)) };
    return (
      <TaskStep key={position} item={item} pack={pack} seed={drawSeed(run)} turn={turn} header={header} next={next} />
    );
  }
  const skip = { label: t.next, onPress: () => onChange(withoutStep(run)) };
  return (
    <Screen header={<Header {...header} />}>
      {isFetching ? (
        <LoadingState />
      ) : (
        <EmptyState icon={CircleAlert} tone="neutral" title={t.unavailable} message={t.unavailableBody} action={skip} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs, marginRight: space.sm },
});
