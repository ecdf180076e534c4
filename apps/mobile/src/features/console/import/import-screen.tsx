import type { ImportReply } from '@cahier/core/api/authoring';
import { isImportable } from '@cahier/core/authoring/import-preview';
import type { ImportFormat } from '@cahier/core/authoring/limits';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { joinFacts } from '../../../i18n/format';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { contentStrings } from '../../content/strings';
import { treeHref } from '../links';
import { Picker } from '../parts/picker';
import { Toggle } from '../parts/toggle';
import { type PickedFile, pickFile } from '../pick-file';
import { type Post, useAction, useChapters } from '../server';
import { ImportFaults, ImportRows } from './import-preview';
import { type Reading, ReadingOptions } from './reading-options';
import { importStrings } from './strings';

const BANK_FORMATS = ['cards', 'questions', 'moodle'] as const;

interface Choice extends Reading {
  format: ImportFormat;
  file?: PickedFile;
}

/** Into a chapter, questions or cards. With no chapter, a whole exported one. */
export function ConsoleImportScreen({ chapterId }: { chapterId?: string }): ReactNode {
  const t = useStrings(importStrings);
  const { premium } = useStrings(contentStrings);
  const chapter = useChapters().data?.find(({ draft }) => draft.id === chapterId)?.draft;
  const { run, busy } = useAction();
  const [choice, setChoice] = useState<Choice>({ format: chapterId ? 'cards' : 'chapter' });
  const [settings, setSettings] = useState({ isPremium: true, skills: [] as string[] });
  const [previewed, setPreviewed] = useState<{ choice: Choice; reply: ImportReply }>();
  // What is imported must be what was shown.
  const preview = previewed?.choice === choice ? previewed.reply : undefined;

  const send = (post: Post, { file, ...options }: Choice, commit: boolean) =>
    post<ImportReply>('/import', { ...options, ...settings, chapterId, commit, file: file?.base64 });
  const choose = async (post: Post, next: Choice) => {
    setChoice(next);
    if (next.file) setPreviewed({ choice: next, reply: await send(post, next, false) });
  };
  const change = (changes: Partial<Choice>) => run((post) => choose(post, { ...choice, ...changes }));
  const pick = () =>
    run(async (post) => {
      const file = await pickFile();
      if (file) await choose(post, { format: choice.format, file });
    });
  const commit = () =>
    run(async (post) => {
      const reply = await send(post, choice, true);
      if (!reply.importedInto) return setPreviewed({ choice, reply });
      showToast(t.imported, 'success');
      router.dismissTo(treeHref(reply.importedInto));
    });

  const isReady = preview !== undefined && isImportable(preview);
  return (
    <Screen
      header={
        <Header
          title={chapterId ? joinFacts(t.title, chapter?.title) : t.chapterTitle}
          fallback={treeHref(chapterId)}
        />
      }
      footer={
        isReady && (
          <Button
            label={t.commit(preview.rows.filter(({ effect }) => effect !== 'unchanged').length)}
            busy={busy}
            onPress={commit}
          />
        )
      }
    >
      {choice.format !== 'chapter' && (
        <SegmentedControl
          label={t.format}
          options={BANK_FORMATS.map((value) => ({ value, label: t.formats[value] }))}
          value={choice.format}
          onChange={(format) => change({ format })}
        />
      )}
      <Text color="soft">{t.hints[choice.format]}</Text>
      <Button variant={isReady ? 'secondary' : 'primary'} icon={FileUp} label={t.choose} busy={busy} onPress={pick} />
      {choice.file && <Text variant="strong">{choice.file.name}</Text>}
      {preview && <ImportFaults preview={preview} />}
      {choice.file && chapterId ? (
        <ReadingOptions reading={choice} hasColumns={choice.format !== 'moodle'} onChange={change} />
      ) : null}
      {isReady && chapter && (
        <>
          <Toggle
            label={premium}
            value={settings.isPremium}
            onChange={(isPremium) => setSettings({ ...settings, isPremium })}
          />
          {chapter.skills.length > 0 && (
            <Picker
              label={t.skill}
              options={[
                { value: '', label: t.noSkill },
                ...chapter.skills.map(({ id, title }) => ({ value: id, label: title })),
              ]}
              value={settings.skills[0] ?? ''}
              onChange={(id) => setSettings({ ...settings, skills: id ? [id] : [] })}
            />
          )}
        </>
      )}
      {preview && <ImportRows rows={preview.rows} />}
    </Screen>
  );
}
