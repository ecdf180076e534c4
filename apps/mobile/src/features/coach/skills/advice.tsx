import { firstToWorkOn, mistakesToRedo } from '@cahier/core/coach/advice';
import { statusOn } from '@cahier/core/coach/mastery';
import type { Student } from '@cahier/core/coach/student';
import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Target from 'lucide-react-native/icons/target';
import { memo, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { List, Row } from '../../../ui/list';
import { useOpenItem } from '../../content/use-open-item';
import { skillStrings } from './strings';

/** On Progress: the skill to work on first, then the ways to the skill map and to past mistakes. */
export const Advice = memo(function Advice({ student }: { student: Student }): ReactNode {
  const t = useStrings(skillStrings);
  const openItem = useOpenItem();
  const first = firstToWorkOn(student);
  const mistakeCount = mistakesToRedo(student).length;
  const skills = student.started.flatMap((chapter) => chapter.skills);
  const mastered = skills.filter(({ id }) => statusOn(student.masteries.get(id), student.today) === 'mastered');
  return (
    <>
      {first && (
        <List tone="ink">
          <Row
            icon={Target}
            overline={t.first}
            title={first.skill.title}
            onPress={() => openItem(first.item, first.chapter.id)}
          />
        </List>
      )}
      <List>
        <Row
          icon={LayoutGrid}
          title={t.title}
          subtitle={t.mastered(mastered.length, skills.length)}
          onPress={() => router.push('/skills')}
        />
        {mistakeCount > 0 && (
          <Row
            icon={RotateCcw}
            iconColor="wrong"
            title={t.mistakes(mistakeCount)}
            onPress={() => router.push('/mistakes')}
          />
        )}
      </List>
    </>
  );
});
