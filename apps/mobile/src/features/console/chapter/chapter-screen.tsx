import type { ChapterRecord } from '@cahier/core/api/authoring';
import { GRADE_NAMES, GRADES } from '@cahier/core/content/grades';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { Header } from '../../../ui/header';
import { List, Row } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { editorStrings } from '../editor/strings';
import { treeHref } from '../links';
import { StatusBadge } from '../parts/badge';
import { NumberField } from '../parts/number-field';
import { OtherVersions } from '../parts/other-versions';
import { SaveBar } from '../parts/save-bar';
import { Toggle } from '../parts/toggle';
import { WaitingScreen } from '../parts/waiting-screen';
import { useAction, useFetched } from '../server';
import { isLive } from '../status';
import { consoleStrings } from '../strings';
import { treeStrings } from '../tree/strings';
import { useWorkingCopy } from '../use-working-copy';
import { ChapterNames } from './chapter-names';
import { SkillFields } from './skill-fields';
import { chapterFormStrings } from './strings';

const ROLES = ['course', 'exam'] as const;

export function ConsoleChapterScreen({ chapterId }: { chapterId: string }): ReactNode {
  const record = useFetched<ChapterRecord>(`/authoring/chapters/${chapterId}`);
  return record.status === 'ready' ? <ChapterForm record={record.data} /> : <WaitingScreen {...record} />;
}

function ChapterForm({ record }: { record: ChapterRecord }): ReactNode {
  const t = useStrings(chapterFormStrings);
  const common = useStrings(consoleStrings);
  const tree = useStrings(treeStrings);
  const { duplicated } = useStrings(editorStrings);
  const { draft, revision, status, counts } = record;
  const path = `/chapters/${draft.id}`;
  const copy = useWorkingCopy(`/authoring${path}`, draft);
  const { source, change } = copy;
  const { run, busy } = useAction();
  const [isRemoving, setRemoving] = useState(false);
  if (!copy.loaded) return <WaitingScreen status="loading" />;

  const send = (verb: 'save' | 'publish') =>
    run(async (post) => {
      const names = [source.title, source.theme, ...source.skills.map(({ title }) => title)];
      if (names.some((name) => !name.trim())) return showToast(t.incomplete, 'error');
      copy.settle(await post<ChapterRecord>(`/chapters/${verb}`, { source, revision }));
      showToast(verb === 'save' ? common.saved : common.published, 'success');
    });
  const settleOffer = (take: boolean) =>
    run(async (post) => {
      const settled = await post<ChapterRecord>(`${path}/offer`, { revision, take });
      if (take) copy.settle(settled);
    });
  const duplicateChapter = () =>
    run(async (post) => {
      const duplicate = await post<ChapterRecord>(`${path}/duplicate`, { revision });
      showToast(duplicated, 'success');
      router.dismissTo(treeHref(duplicate.draft.id));
    });
  const remove = () =>
    run(async (post) => {
      setRemoving(false);
      await post(`${path}/delete`, { revision });
      copy.discard();
      router.dismissTo(treeHref());
    });

  return (
    <Screen
      header={
        <Header
          title={tree.settings}
          fallback={treeHref(draft.id)}
          trailing={<StatusBadge status={status} isUnsaved={copy.isUnsaved} />}
        />
      }
      footer={
        <SaveBar
          status={status}
          copy={copy}
          busy={busy}
          onSave={() => send('save')}
          onPublish={() => send('publish')}
        />
      }
    >
      <OtherVersions record={record} copy={copy} onOffer={settleOffer} />
      <ChapterNames names={source} onChange={change} />
      <SegmentedControl
        label={tree.grade}
        options={GRADES.map((value) => ({ value, label: GRADE_NAMES[value] }))}
        value={source.grade}
        onChange={(grade) => change({ grade })}
      />
      <SegmentedControl
        label={t.role}
        options={ROLES.map((value) => ({ value, label: t.roles[value] }))}
        value={source.role}
        onChange={(role) => change({ role })}
      />
      {source.role === 'exam' ? (
        <Text variant="caption" color="soft">
          {t.examHint}
        </Text>
      ) : (
        <NumberField
          label={t.weight}
          hint={t.weightHint}
          most={100}
          value={source.examWeight}
          onChange={(examWeight) => change({ examWeight })}
        />
      )}
      <Toggle
        label={common.isPublished}
        value={isLive(status)}
        disabled={busy || copy.hasConflict}
        onChange={(wanted) => (wanted ? send('publish') : run((post) => post(`${path}/unpublish`, { revision })))}
      />
      <SkillFields chapter={source} onChange={(skills) => change({ skills })} />
      <List>
        <Row
          icon={Copy}
          title={t.duplicate}
          subtitle={t.duplicateHint}
          trailing={null}
          onPress={busy ? undefined : duplicateChapter}
        />
        <Row
          icon={Trash}
          title={t.remove}
          trailing={null}
          {...(counts.published > 0
            ? { iconColor: 'soft', titleColor: 'soft', subtitle: common.refusals.has_published_items }
            : { iconColor: 'wrong', titleColor: 'wrong', onPress: () => setRemoving(true) })}
        />
      </List>
      <ConfirmDialog
        visible={isRemoving}
        destructive
        title={t.remove}
        message={t.removeBody}
        confirmLabel={common.remove}
        onConfirm={remove}
        onCancel={() => setRemoving(false)}
      />
    </Screen>
  );
}
