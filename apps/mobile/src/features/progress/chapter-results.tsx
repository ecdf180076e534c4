import type { Student } from '@cahier/core/coach/student';
import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { bestQuizAttempt, chapterProgress } from '@cahier/core/study/progress';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Cell, List } from '../../ui/list';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { SkillSquares } from '../coach/skills/squares';
import { chapterHref } from '../content/links';
import { useCourse } from '../content/use-course';
import { progressStrings } from './strings';

const PAGE_SIZE = 20;

/** Every chapter that the student has started: those of their grade, then the others. */
export function ChapterResults({ student }: { student: Student }): ReactNode {
  const t = useStrings(progressStrings);
  const course = useCourse().data ?? [];
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const started = [...new Set([...course.filter((chapter) => student.started.includes(chapter)), ...student.started])];
  const toStart = course.filter((chapter) => !started.includes(chapter));
  return (
    <>
      {started.length > 0 && (
        <List title={t.byChapter}>
          {started.slice(0, shownCount).map((chapter) => (
            <ChapterResult key={chapter.id} chapter={chapter} student={student} />
          ))}
        </List>
      )}
      {started.length > shownCount && (
        <Button variant="quiet" label={t.moreChapters} onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
      {toStart.length > 0 && (
        <Text variant="caption" color="soft" align="center">
          {t.notStarted(toStart.length)}
        </Text>
      )}
    </>
  );
}

function ChapterResult({ chapter, student }: { chapter: CatalogueChapter; student: Student }): ReactNode {
  const t = useStrings(progressStrings);
  const { colors } = useTheme();
  const { records, reach } = student;
  const { lessons, exercises, cards } = chapterProgress(chapter, records, reach.tier);
  const best = bestQuizAttempt(chapter.id, records);
  const hasQuiz = chapter.items.some((item) => item.type === 'question');
  const results = joinFacts(
    lessons.total > 0 && t.lessons(lessons),
    exercises.total > 0 && t.exercises(exercises),
    best ? t.quiz(best.score, best.total) : hasQuiz && t.quizToDo,
    cards.total > 0 && t.cards(cards.done),
  );
  return (
    <Touchable
      style={styles.row}
      activeStyle={{ backgroundColor: colors.well }}
      onPress={() => router.push(chapterHref(chapter.id))}
    >
      <Cell>
        <View style={styles.heading}>
          <Text variant="strong" style={styles.title}>
            {chapter.title}
          </Text>
          <View style={styles.squares}>
            <SkillSquares skills={chapter.skills} student={student} />
          </View>
        </View>
        <Text variant="caption" color="soft" style={styles.results}>
          {results}
        </Text>
      </Cell>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { outlineOffset: -3 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  title: { flex: 1 },
  squares: { maxWidth: '52%' },
  results: { fontSize: 13, marginTop: -space.xs },
});
