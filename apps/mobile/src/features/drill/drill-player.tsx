import type { Drill } from '@cahier/core/content/items';
import type { OpenPack } from '@cahier/core/content/pack';
import { drawExercise } from '@cahier/core/drills/draw-exercise';
import type { ExerciseWork } from '@cahier/core/practice/exercise-work';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { useSave } from '../../data/records/use-save';
import { useStrings } from '../../i18n/strings';
import { Header } from '../../ui/header';
import { useCompiler } from '../../ui/rich-text/use-compiler';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { ExercisePlayer } from '../exercise/exercise-player';
import { ItemFooter } from '../report/item-footer';
import { drillStrings } from './strings';

interface Props {
  drill: Drill;
  pack: Pick<OpenPack, 'macros' | 'images'>;
  seed: number;
  work: ExerciseWork;
  onChange: (work: ExerciseWork) => void;
  header: ComponentProps<typeof Header>;
  /** Taken when the draw is finished, skipped or cannot be shown. */
  next: { label: string; onPress: () => void };
}

/** One draw of a drill, typeset on the device. It records skill evidence, never completion. */
export function DrillPlayer({ drill, pack, seed, work, onChange, header, next }: Props): ReactNode {
  const t = useStrings(drillStrings);
  const save = useSave();
  const { compile, status, retry } = useCompiler(pack.macros);
  const exercise = useMemo(
    () => compile && drawExercise(drill.template, seed, compile, pack.images),
    [compile, drill.template, seed, pack.images],
  );

  if (!exercise) {
    const waiting = status === 'error' ? <ErrorState onRetry={retry} /> : <LoadingState />;
    return (
      <Screen header={<Header leave="close" {...header} />}>
        {compile ? (
          <EmptyState icon={CircleAlert} tone="warning" title={t.faulty} message={t.faultyBody} action={next} />
        ) : (
          waiting
        )}
      </Screen>
    );
  }
  return (
    <ExercisePlayer
      key={`${drill.id}/${seed}`}
      source={{ itemId: drill.id, seed }}
      exercise={exercise}
      work={work}
      onChange={(changed, evidence) => {
        onChange(changed);
        if (evidence) void save({ type: 'recordAttempt', itemId: drill.id, skills: drill.skills, seed, ...evidence });
      }}
      header={header}
      ending={{ action: next }}
      onSkipLast={next.onPress}
      offersTutor
    >
      <ItemFooter item={drill} seed={seed} />
    </ExercisePlayer>
  );
}
