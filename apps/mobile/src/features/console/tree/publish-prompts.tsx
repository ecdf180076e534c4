import type { ChapterRecord, DraftsReply, FaultyItem, ItemEntry } from '@cahier/core/api/authoring';
import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { Text } from '../../../ui/text';
import { radius, space } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { layout } from '../parts/layout';
import { FaultyItems } from '../parts/messages';
import { useAction } from '../server';
import { isLive } from '../status';
import { consoleStrings } from '../strings';
import { treeStrings } from './strings';

/** What students cannot see yet, with the means to publish it. */
export function PublishPrompts({
  chapter: { draft, revision, status },
  entries,
}: {
  chapter: ChapterRecord;
  entries: ItemEntry[];
}): ReactNode {
  const t = useStrings(treeStrings);
  const { publish } = useStrings(consoleStrings);
  const { run, busy } = useAction();
  const [isAsking, setAsking] = useState(false);
  const [refused, setRefused] = useState<FaultyItem[]>([]);
  // What an author has unpublished on purpose is not swept back in.
  const drafts = entries
    .filter((entry) => entry.status === 'draft' || entry.status === 'edited')
    .slice(0, AUTHORING_LIMITS.items);
  if (isLive(status) && drafts.length === 0) return null;

  const publishDrafts = () =>
    run(async (post) => {
      setAsking(false);
      const items = drafts.map((entry) => ({ id: entry.id, revision: entry.revision }));
      const reply = await post<DraftsReply>(`/chapters/${draft.id}/publish-drafts`, { items });
      setRefused(reply.refused);
      showToast(t.draftsPublished(reply.published), reply.refused.length > 0 ? 'info' : 'success');
    });

  return (
    <>
      <Card tone="warning" style={[layout.wrap, styles.banner]}>
        <Text variant="label" color="amber" style={styles.words}>
          {isLive(status) ? t.hiddenDrafts : t.hiddenChapter}
        </Text>
        {drafts.length > 0 && (
          <Chip tone="plain" label={t.publishDrafts(drafts.length)} busy={busy} onPress={() => setAsking(true)} />
        )}
        {!isLive(status) && (
          <Chip
            tone="plain"
            label={t.publishChapter}
            disabled={busy}
            onPress={() => run((post) => post('/chapters/publish', { source: draft, revision }))}
          />
        )}
      </Card>
      <FaultyItems title={t.refused} items={refused.filter(({ id }) => drafts.some((entry) => entry.id === id))} />
      <ConfirmDialog
        visible={isAsking}
        title={t.publishDrafts(drafts.length)}
        message={t.publishDraftsBody}
        confirmLabel={publish}
        onConfirm={publishDrafts}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { rowGap: 0, paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.md },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
});
