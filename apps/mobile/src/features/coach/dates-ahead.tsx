import { testedSkills, upcomingTests } from '@cahier/core/coach/class-tests';
import { readiness } from '@cahier/core/coach/mastery';
import type { Student } from '@cahier/core/coach/student';
import { blueprintsOf } from '@cahier/core/exams/blueprints';
import { isExamOver } from '@cahier/core/exams/calendar';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../data/records/use-records';
import { useLanguage, useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { List, Row } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Ring } from '../../ui/ring';
import { space } from '../../ui/theme';
import { OpenExamRow } from '../exams/open-exam-row';
import { chapterTitles } from './chapter-titles';
import { nameTest } from './class-test/name-test';
import { classTestFormHref, classTestHref } from './links';
import { coachStrings } from './strings';

/** On Home: the tests to come, and the ways to prepare for one or for the exam. */
export function DatesAhead({ student: { chapters, records, masteries, today } }: { student: Student }): ReactNode {
  const t = useStrings(coachStrings);
  const language = useLanguage();
  const grade = useSetting('grade');
  const tests = upcomingTests(records, today);
  const shortcut = { variant: 'secondary', style: styles.shortcut } as const;
  return (
    <>
      {grade && isExamOver(grade, today) && (
        <Notice
          icon={GraduationCap}
          tone="right"
          title={t.examOver}
          message={grade === 'secondSpec' ? t.nextGrade : t.examOverBody}
        />
      )}
      <OpenExamRow />
      {tests.length > 0 && (
        <List>
          {tests.map((test) => (
            <Row
              key={test.id}
              leading={<Ring percent={readiness(testedSkills(test, chapters), masteries, today)} label={t.readiness} />}
              title={nameTest(test.day, today, language)}
              subtitle={chapterTitles(test.chapterIds, chapters)}
              onPress={() => router.push(classTestHref(test.id))}
            />
          ))}
        </List>
      )}
      <View style={styles.shortcuts}>
        <Button {...shortcut} icon={CalendarPlus} label={t.planTest} onPress={() => router.push(classTestFormHref())} />
        {blueprintsOf(grade).length > 0 && (
          <Button {...shortcut} icon={GraduationCap} label={t.exams} onPress={() => router.push('/exams')} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcut: { flexGrow: 1, paddingHorizontal: space.sm },
});
