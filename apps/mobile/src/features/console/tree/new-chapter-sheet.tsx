import type { ChapterRecord } from '@cahier/core/api/authoring';
import { newId } from '@cahier/core/authoring/new-id';
import { GRADE_NAMES, type Grade } from '@cahier/core/content/grades';
import type { ChapterSource } from '@cahier/core/content/source';
import { type ReactNode, useState } from 'react';
import { joinFacts } from '../../../i18n/format';
import { useStrings } from '../../../i18n/strings';
import { randomId } from '../../../platform/random-id';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { ChapterNames } from '../chapter/chapter-names';
import { useAction } from '../server';
import { treeStrings } from './strings';

interface Props {
  grade: Grade;
  siblings: ChapterRecord[];
  onCreated: (id: string) => void;
  onClose: () => void;
}

export function NewChapterSheet({ grade, siblings, onCreated, onClose }: Props): ReactNode {
  const t = useStrings(treeStrings);
  const { run, busy } = useAction();
  const [names, setNames] = useState({ title: '', theme: '' });
  const create = () =>
    run(async (post) => {
      const order = 1 + Math.max(0, ...siblings.map(({ draft }) => draft.order));
      const source: ChapterSource = {
        ...names,
        id: newId(names.title, randomId()),
        grade,
        order,
        role: 'course',
        examWeight: 50,
        skills: [],
      };
      await post('/chapters/save', { source, revision: 0 });
      onClose();
      onCreated(source.id);
    });
  return (
    <Sheet
      visible
      title={joinFacts(t.newChapter, GRADE_NAMES[grade])}
      onClose={onClose}
      footer={
        <Button label={t.create} busy={busy} disabled={!names.title.trim() || !names.theme.trim()} onPress={create} />
      }
    >
      <ChapterNames names={names} onChange={(changes) => setNames({ ...names, ...changes })} />
    </Sheet>
  );
}
