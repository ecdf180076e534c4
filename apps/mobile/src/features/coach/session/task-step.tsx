import type { Drill, Exercise, QuizQuestion } from '@cahier/core/content/items';
import type { OpenPack } from '@cahier/core/content/pack';
import { convertQuestionToExercise } from '@cahier/core/content/question-to-exercise';
import {
  changesOfMove,
  EXERCISE_WORK_FORMAT,
  type ExerciseWork,
  NO_EXERCISE_WORK,
} from '@cahier/core/practice/exercise-work';
import type { ComponentProps, ReactNode } from 'react';
import { useDraft } from '../../../data/drafts/use-draft';
import { useSave } from '../../../data/records/use-save';
import { DrillPlayer } from '../../drill/drill-player';
import { ExercisePlayer } from '../../exercise/exercise-player';
import { ItemFooter } from '../../report/item-footer';

interface Props extends Pick<ComponentProps<typeof DrillPlayer>, 'seed' | 'header' | 'next'> {
  item: Drill | QuizQuestion | Exercise;
  pack: OpenPack;
  /** Names this step of this session, so that work saved on another is not taken for its own. */
  turn: string;
}

export function TaskStep({ item, pack, seed, turn, header, next }: Props): ReactNode {
  const save = useSave();
  const { loaded, draft, setDraft, clearDraft } = useDraft<{ turn: string; work: ExerciseWork }>(
    `session-work/${item.id}`,
    EXERCISE_WORK_FORMAT,
  );
  if (!loaded) return null;

  const versionedTurn = `${pack.version}/${turn}`;
  const work = draft?.turn === versionedTurn ? draft.work : NO_EXERCISE_WORK;
  const keep = (changed: ExerciseWork) => setDraft({ turn: versionedTurn, work: changed });
  const leave = {
    label: next.label,
    onPress: () => {
      next.onPress();
      clearDraft();
    },
  };

  if (item.type === 'drill')
    return (
      <DrillPlayer drill={item} pack={pack} seed={seed} work={work} onChange={keep} header={header} next={leave} />
    );
  const exercise = item.type === 'question' ? { ...item, ...convertQuestionToExercise(item) } : item;
  return (
    <ExercisePlayer
      source={{ itemId: item.id }}
      exercise={exercise}
      offersTutor={item.type === 'exercise'}
      work={work}
      onChange={(changed, evidence) => {
        keep(changed);
        const changes = changesOfMove(exercise, { before: work, after: changed, evidence });
        if (changes.length > 0) void save(...changes);
      }}
      header={header}
      ending={{ action: leave }}
      onSkipLast={leave.onPress}
    >
      <ItemFooter item={item} />
    </ExercisePlayer>
  );
}
