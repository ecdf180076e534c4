import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Header } from '../../ui/header';
import { Ring } from '../../ui/ring';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { chapterHref } from '../content/links';
import { quizStrings } from './strings';
import type { Quiz } from './use-quiz';

export function QuizScore({ quiz: { run, restart, retryWrong } }: { quiz: Quiz }): ReactNode {
  const t = useStrings(quizStrings);
  const total = run.answers.length;
  const score = run.answers.filter((answer) => answer.correct).length;
  const isPerfect = score === total;
  const fallback = chapterHref(run.chapterId, 'quiz');
  const heading = score * 2 >= total ? t.good : t.low;
  const advice = isPerfect ? t.perfectBody : t.mistakesBody;

  const footer = (
    <>
      {isPerfect ? (
        <Button label={t.done} onPress={() => goBack(fallback)} />
      ) : (
        <Button label={t.retryWrong} onPress={retryWrong} />
      )}
      <Button label={t.restart} variant="quiet" onPress={restart} />
    </>
  );
  return (
    <Screen header={<Header title={t.title} leave="close" fallback={fallback} />} footer={footer}>
      <View style={styles.result}>
        <Ring percent={Math.floor((100 * score) / total)} label={t.score(score, total)} size={148}>
          <Text variant="title">
            {score} / {total}
          </Text>
        </Ring>
        <Text variant="heading" align="center" style={styles.heading}>
          {isPerfect ? t.perfect : heading}
        </Text>
        <Text color="soft" align="center">
          {run.isRetry ? t.retryBody : advice}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  heading: { marginTop: space.md },
});
