import { type AskedQuestion, askedIn } from '@cahier/core/exams/answers';
import { questionMarks, recordMarks } from '@cahier/core/exams/marking';
import { sectionsOf } from '@cahier/core/exams/paper';
import { totalOf } from '@cahier/core/exams/points';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSave } from '../../../data/records/use-save';
import { joinFacts } from '../../../i18n/format';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { ResponseView } from '../../answer/response-view';
import { Rubric } from '../../answer/rubric';
import { Steps } from '../../exercise/guidance';
import { ItemFooter } from '../../report/item-footer';
import { resultHref } from '../results/links';
import { examStrings } from '../strings';
import type { Exam } from '../use-exam';
import { useMarkFormat } from '../use-mark-format';
import { LanguageGrid } from './language-grid';
import { PageTabs, usePageNames } from './pages';
import { PrintChips } from './print-chips';
import { SectionView } from './section-view';

/** One section once the paper is in: the verdicts, the solutions, and the rubrics to mark oneself by. */
export function MarkingPage({ exam }: { exam: Exam }): ReactNode {
  const t = useStrings(examStrings);
  const format = useMarkFormat();
  const save = useSave();
  const { paper, sitting, update } = exam;
  const [page, nextPage] = usePageNames(exam).slice(sitting.page);
  const section = sectionsOf(paper)[sitting.page];

  const award: Exam['update'] = (changed) => {
    update(changed);
    void save(recordMarks(paper, { ...sitting, ...changed }));
  };

  async function finish(): Promise<void> {
    if (!(await save(recordMarks(paper, sitting)))) return;
    router.replace(resultHref(sitting.id));
    update({ stage: 'marked' });
  }

  const answerOf = ({ key, question: { response, steps, rubric }, reply }: AskedQuestion) => (
    <>
      {response && <ResponseView response={response} reply={reply} seed={key} showsSolution />}
      <Steps steps={steps} />
      {rubric.length > 0 && (
        <Rubric
          rubric={rubric}
          ticked={sitting.ticked[key] ?? []}
          onChange={(ticked) => award({ ticked: { ...sitting.ticked, [key]: ticked } })}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<Header leave="close" title={joinFacts(t.marking, page?.name)} fallback="/exams" />}
      footer={
        nextPage ? (
          <Button label={t.next(nextPage.name)} onPress={() => update({ page: sitting.page + 1 })} />
        ) : (
          <Button label={t.seeMark} onPress={() => void finish()} />
        )
      }
    >
      <PageTabs exam={exam} onTurn={(turnedTo) => update({ page: turnedTo })} />
      {section ? (
        <SectionView
          section={section}
          showsSolution
          questionsOf={(exercise) => askedIn(exercise, sitting)}
          pointsOf={(asked) => format.mark(totalOf(questionMarks(asked, sitting)))}
          answerOf={answerOf}
          footerOf={(exercise) => <ItemFooter item={exercise} seed={section.number === 0 ? paper.seed : undefined} />}
        />
      ) : (
        <LanguageGrid levels={sitting.language} onChange={(language) => award({ language })} />
      )}
      <PrintChips exam={exam} />
    </Screen>
  );
}
