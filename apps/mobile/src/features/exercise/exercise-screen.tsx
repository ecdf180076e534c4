import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import type { Exercise } from '@cahier/core/content/items';
import {
  changesOfMove,
  countAchieved,
  EXERCISE_WORK_FORMAT,
  type ExerciseWork,
  NO_EXERCISE_WORK,
  questionKeys,
  resumeWork,
} from '@cahier/core/practice/exercise-work';
import type { Evidence } from '@cahier/core/practice/question-work';
import type { ReactNode } from 'react';
import { useDraft } from '../../data/drafts/use-draft';
import { useRememberItem, useSave } from '../../data/records/use-save';
import { useStrings } from '../../i18n/strings';
import { Text } from '../../ui/text';
import { ItemGate } from '../content/gates';
import { chapterHref } from '../content/links';
import { ItemFooter } from '../report/item-footer';
import { AskMarking, Marked, type Marking } from './exercise-ending';
import { ExercisePlayer } from './exercise-player';
import { exerciseStrings } from './strings';

interface Sitting {
  work: ExerciseWork;
  keys: string[];
  marking?: Marking;
  /** Counts fresh starts, each of which opens at the top. */
  round?: number;
}

export function ExerciseScreen({ itemId }: { itemId: string }): ReactNode {
  return (
    <ItemGate itemId={itemId} type="exercise">
      {({ item, chapter }) => <OpenExercise key={item.id} exercise={item} chapter={chapter} />}
    </ItemGate>
  );
}

function OpenExercise({ exercise, chapter }: { exercise: Exercise; chapter: CatalogueChapter }): ReactNode {
  const t = useStrings(exerciseStrings);
  const { id: itemId, questions } = exercise;
  const save = useSave();
  const { loaded, draft, setDraft } = useDraft<Sitting>(`exercise/${itemId}`, EXERCISE_WORK_FORMAT);
  useRememberItem(itemId);
  if (!loaded) return null;

  const work = draft ? resumeWork(exercise, draft) : NO_EXERCISE_WORK;
  const { marking, round = 0 } = draft ?? {};
  const keep = (sitting: Partial<Sitting>) =>
    setDraft({ work, marking, round, keys: questionKeys(exercise), ...sitting });
  const achieved = countAchieved(exercise, work);

  const mark = async (state: Marking) => {
    if (await save({ type: 'markItem', itemId, state })) keep({ marking: state });
  };
  const onChange = async (next: ExerciseWork, evidence?: Evidence) => {
    keep({ work: next });
    const changes = changesOfMove(exercise, { before: work, after: next, evidence });
    const becomesSolved = changes.some(({ type }) => type === 'markItem');
    if (changes.length > 0 && (await save(...changes)) && becomesSolved) keep({ work: next, marking: 'solved' });
  };

  const position = questions.length > 1 && (
    <Text variant="caption" color="soft">
      {Math.min(work.current + 1, questions.length)} / {questions.length}
    </Text>
  );
  const footer = marking ? (
    <Marked
      itemId={itemId}
      chapter={chapter}
      marking={marking}
      onChange={() => keep({ marking: undefined })}
      onRestart={() => keep({ work: NO_EXERCISE_WORK, marking: undefined, round: round + 1 })}
    />
  ) : (
    <AskMarking
      summary={questions.length > 1 ? t.summary(achieved, questions.length) : t.howDidItGo}
      onMark={(state) => void mark(state)}
    />
  );

  return (
    <ExercisePlayer
      key={round}
      source={{ itemId }}
      exercise={exercise}
      work={work}
      onChange={(next, evidence) => void onChange(next, evidence)}
      header={{ title: exercise.title, fallback: chapterHref(chapter.id, 'exercises'), trailing: position }}
      ending={{ footer }}
      offersTutor
    >
      <ItemFooter item={exercise} />
    </ExercisePlayer>
  );
}
