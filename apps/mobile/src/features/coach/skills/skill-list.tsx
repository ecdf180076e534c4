import { practiceFor } from '@cahier/core/coach/advice';
import { levelOn, MASTERED_LEVEL, statusOn } from '@cahier/core/coach/mastery';
import type { Student } from '@cahier/core/coach/student';
import { canOpen } from '@cahier/core/content/access';
import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import type { Skill } from '@cahier/core/content/source';
import type { ReactNode } from 'react';
import { joinFacts } from '../../../i18n/format';
import { useStrings } from '../../../i18n/strings';
import { List, Row } from '../../../ui/list';
import { useOpenItem } from '../../content/use-open-item';
import { Squares } from './squares';
import { skillStrings } from './strings';

interface RowProps {
  skill: Skill;
  student: Student;
  isLocked?: boolean;
  onPress?: () => void;
}

export function SkillRow({ skill, student: { masteries, today }, isLocked, onPress }: RowProps): ReactNode {
  const t = useStrings(skillStrings);
  const mastery = masteries.get(skill.id);
  const level = levelOn(mastery, today);
  const shares = Array.from({ length: MASTERED_LEVEL }, (_, index) => Number(index < level));
  return (
    <Row
      title={skill.title}
      subtitle={joinFacts(t.status[statusOn(mastery, today)], isLocked && t.premium)}
      trailing={<Squares shares={shares} label={t.level(level)} />}
      onPress={onPress}
    />
  );
}

/** A chapter's skills. Each leads to its practice. */
export function SkillList({ chapter, student }: { chapter: CatalogueChapter; student: Student }): ReactNode {
  const openItem = useOpenItem();
  const { tier } = student.reach;
  if (chapter.skills.length === 0) return null;
  return (
    <List title={chapter.title}>
      {chapter.skills.map((skill) => {
        const item = practiceFor(skill.id, chapter, tier);
        const open = item && (() => openItem(item, chapter.id));
        return (
          <SkillRow
            key={skill.id}
            skill={skill}
            student={student}
            isLocked={item && !canOpen(item, tier)}
            onPress={open}
          />
        );
      })}
    </List>
  );
}
