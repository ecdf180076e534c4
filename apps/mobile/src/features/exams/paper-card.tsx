import type { Reach } from '@cahier/core/coach/reach';
import type { Student } from '@cahier/core/coach/student';
import type { Blueprint } from '@cahier/core/exams/blueprints';
import { chooseItems, type PaperChoice } from '@cahier/core/exams/choose-items';
import { buildPaper } from '@cahier/core/exams/paper';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { usePacks } from '../../data/packs/use-pack';
import { joinFacts } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useCompiler } from '../../ui/rich-text/use-compiler';
import { uiStrings } from '../../ui/strings';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { newSeed } from '../answer/new-seed';
import { paywallHref } from '../content/links';
import { contentStrings } from '../content/strings';
import { examStrings } from './strings';
import { useExam } from './use-exam';

interface Props {
  blueprint: Blueprint;
  student: Student;
  isMain: boolean;
}

/** One kind of paper: its conditions, and the way to start it or the reason why it cannot be. */
export function PaperCard({ blueprint, student, isMain }: Props): ReactNode {
  const t = useStrings(examStrings);
  const { comingSoon } = useStrings(contentStrings);
  const [seed] = useState(newSeed);
  const { tier } = student.reach;
  const within = (reach: Reach) => chooseItems(blueprint, seed, { ...student, reach });
  const choice = within(student.reach);
  const premiumHasMore = tier === 'free' && countNew(within({ tier: 'premium' })) > countNew(within({ tier }));
  const repeats = (choice?.problems.length ?? 0) - countNew(choice);
  const obstacle = !choice && (within({ tier }) ? t.notOnDevice : !premiumHasMore && comingSoon);
  const remark = obstacle || (repeats > 0 && t.repeats(repeats));

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        {t.papers[blueprint.id]}
      </Text>
      <Text color="soft">
        {joinFacts(
          blueprint.automatisms && t.section(0),
          t.problems(choice?.problems.length ?? blueprint.problems.most),
          t.calculator(blueprint.allowsCalculator),
        )}
      </Text>
      {choice && choice.newPaperCount > 0 && (
        <Text variant="caption" color="soft">
          {t.newPapers(choice.newPaperCount)}
        </Text>
      )}
      {remark && (
        <Text variant="caption" color="amber">
          {remark}
        </Text>
      )}
      {choice && <StartButton choice={choice} isMain={isMain} />}
      {premiumHasMore && (
        <Button variant="quiet" label={t.morePapers} onPress={() => router.push(paywallHref('/exams'))} />
      )}
    </Card>
  );
}

function countNew(choice: PaperChoice | undefined): number {
  return choice?.problems.filter(({ timesSat }) => timesSat === 0).length ?? 0;
}

/** Showing it fetches the paper's chapters, which then stay on the device. */
function StartButton({ choice, isMain }: { choice: PaperChoice; isMain: boolean }): ReactNode {
  const t = useStrings(examStrings);
  const { errorTitle } = useStrings(uiStrings);
  const { start } = useExam();
  const { packs, loading, retry } = usePacks([...choice.problems, ...choice.drills].map(({ chapterId }) => chapterId));
  const compiler = useCompiler(packs[0]?.macros);

  function begin(): void {
    const paper = compiler.compile && buildPaper(choice, packs, compiler.compile);
    if (paper) {
      start(paper);
      router.push('/exams/paper');
    } else {
      showToast(errorTitle, 'error');
      retry();
      compiler.retry();
    }
  }

  return (
    <Button
      variant={isMain ? 'primary' : 'secondary'}
      label={t.start(t.hours(choice.blueprint.minutes))}
      busy={loading || compiler.status === 'loading'}
      onPress={begin}
    />
  );
}
