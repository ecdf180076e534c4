import type { Drill } from '@cahier/core/content/items';
import type { OpenPack } from '@cahier/core/content/pack';
import { dealDrill } from '@cahier/core/practice/deal-drill';
import { EXERCISE_WORK_FORMAT, type ExerciseWork, NO_EXERCISE_WORK } from '@cahier/core/practice/exercise-work';
import { type ReactNode, useState } from 'react';
import { useDraft } from '../../data/drafts/use-draft';
import { useRememberItem } from '../../data/records/use-save';
import { useStrings } from '../../i18n/strings';
import { Chip } from '../../ui/chip';
import { newSeed } from '../answer/new-seed';
import { ChapterGate, ItemGate } from '../content/gates';
import { chapterHref } from '../content/links';
import { DrillPlayer } from './drill-player';
import { drillStrings } from './strings';

interface Sitting {
  seed: number;
  turn: number;
  /** Which draw `work` was done on. */
  draw: string;
  work: ExerciseWork;
}

/** Endless practice: of one drill if `itemId` is given, else of all those that the chapter opens to this student. */
export function DrillScreen({ chapterId, itemId }: { chapterId: string; itemId?: string }): ReactNode {
  if (itemId) {
    return (
      <ItemGate itemId={itemId} type="drill">
        {({ item, pack }) => <Practice key={itemId} name={itemId} drills={[item]} pack={pack} />}
      </ItemGate>
    );
  }
  return (
    <ChapterGate chapterId={chapterId} needs="drill">
      {({ pack }) => (
        <Practice name={chapterId} drills={pack.items.filter((item) => item.type === 'drill')} pack={pack} />
      )}
    </ChapterGate>
  );
}

function Practice({ name, drills, pack }: { name: string; drills: Drill[]; pack: OpenPack }): ReactNode {
  const t = useStrings(drillStrings);
  const { loaded, draft, setDraft } = useDraft<Sitting>(`drill/${name}`, EXERCISE_WORK_FORMAT);
  const [firstSeed] = useState(newSeed);
  const [achieved, setAchieved] = useState(0);
  const { seed = firstSeed, turn = 0 } = draft ?? {};
  const dealt = dealDrill(drills, seed, turn);
  useRememberItem(dealt.drill.id);
  if (!loaded) return null;

  const draw = `${pack.version}/${dealt.drill.id}/${dealt.seed}`;
  const work = draft?.draw === draw ? draft.work : NO_EXERCISE_WORK;
  const another = () => {
    const done = Object.values(work.questions);
    if (done.length > work.current && done.every((question) => question.isRight)) setAchieved(achieved + 1);
    setDraft({ seed, turn: turn + 1, draw: '', work: NO_EXERCISE_WORK });
  };

  return (
    <DrillPlayer
      {...dealt}
      pack={pack}
      work={work}
      onChange={(changed) => setDraft({ seed, turn, draw, work: changed })}
      header={{
        title: dealt.drill.title,
        fallback: chapterHref(pack.chapterId, 'exercises'),
        trailing: achieved > 0 && <Chip tone="right" label={t.achieved(achieved)} />,
      }}
      next={{ label: t.another, onPress: another }}
    />
  );
}
