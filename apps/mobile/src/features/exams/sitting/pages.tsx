import { sectionsOf } from '@cahier/core/exams/paper';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { TabStrip } from '../../../ui/tab-strip';
import { examStrings } from '../strings';
import type { Exam } from '../use-exam';

/** A page for each section and, once the paper is handed in, one for the language points. */
export function usePageNames({ paper, sitting }: Exam): { name: string; tab: string }[] {
  const t = useStrings(examStrings);
  const sections = sectionsOf(paper).map(({ number }) => ({ name: t.section(number), tab: t.sectionTab(number) }));
  return sitting.stage === 'writing' ? sections : [...sections, { name: t.language, tab: t.language }];
}

export function PageTabs({ exam, onTurn }: { exam: Exam; onTurn: (page: number) => void }): ReactNode {
  const t = useStrings(examStrings);
  const options = usePageNames(exam).map(({ tab }, page) => ({ value: String(page), label: tab }));
  return (
    <TabStrip
      label={t.sections}
      options={options}
      value={String(exam.sitting.page)}
      onChange={(page) => onTurn(Number(page))}
    />
  );
}
