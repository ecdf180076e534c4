import { countSteps, totalMinutes } from '@cahier/core/coach/steps';
import type { Student } from '@cahier/core/coach/student';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { joinFacts } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { HeroCard } from '../../ui/hero-card';
import { IconButton } from '../../ui/icon-button';
import { List, Row } from '../../ui/list';
import { contentStrings } from '../content/strings';
import { chapterTitles } from './chapter-titles';
import { coachStrings } from './strings';
import { useDailySession } from './use-daily-session';

const setUp = () => router.push('/coach');

/** `otherwise` takes the ink card's place while there is nothing to plan from. */
export function DailyCard({ student, otherwise }: { student: Student; otherwise: ReactNode }): ReactNode {
  const t = useStrings(coachStrings);
  const { minutes } = useStrings(contentStrings);
  const { status, steps, open } = useDailySession(student);

  if (status === 'done') {
    return (
      <List tone="right">
        <Row icon={CircleCheck} iconColor="right" title={t.done} subtitle={t.doneBody} onPress={setUp} />
      </List>
    );
  }
  if (steps.length === 0) {
    return (
      <>
        {otherwise}
        <List tone="ink">
          <Row icon={ListChecks} overline={t.session} title={t.setUpBody} onPress={setUp} />
        </List>
      </>
    );
  }
  if (status === 'loading') return null;
  const tasksFirst = [...steps.filter(({ kind }) => kind === 'task'), ...steps].map(({ chapterId }) => chapterId);
  return (
    <HeroCard
      overline={joinFacts(t.session, minutes(Math.ceil(totalMinutes(steps))))}
      title={t.contents(countSteps(steps))}
      subtitle={chapterTitles(tasksFirst, student.chapters)}
      action={{ label: t.open[status], onPress: open }}
      corner={<IconButton icon={SlidersHorizontal} color="onInk" label={t.setUp} onPress={setUp} />}
    />
  );
}
