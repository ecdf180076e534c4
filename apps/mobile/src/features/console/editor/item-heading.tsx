import { CONTENT_LIMITS } from '@cahier/core/content/limits';
import { hasTitle } from '@cahier/core/content/source';
import { titleFault } from '@cahier/core/content/titles';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { space } from '../../../ui/theme';
import { contentStrings } from '../../content/strings';
import { reportStrings } from '../../report/strings';
import { Badge } from '../parts/badge';
import { layout } from '../parts/layout';
import { Toggle } from '../parts/toggle';
import { isLive } from '../status';
import { consoleStrings } from '../strings';
import type { Editing } from './editing';
import { editorStrings } from './strings';

/** What stands above the body: the title, and who can see the item. */
export function ItemHeading({ record: { status, reviewer }, copy, actions, chapter }: Editing): ReactNode {
  const t = useStrings(editorStrings);
  const { isPublished } = useStrings(consoleStrings);
  const { premium } = useStrings(contentStrings);
  const { reviewedBy } = useStrings(reportStrings);
  const { source, change } = copy;
  return (
    <>
      {status === 'deleted' && <Notice icon={Trash} tone="wrong" title={t.deleted} message={t.deletedBody} />}
      {hasTitle(source.type) && (
        <TextField
          label={t.title}
          maxLength={CONTENT_LIMITS.titleCharacters}
          value={source.title}
          error={titleFault({ ...source, title: source.title.trim() })}
          onChangeText={(title) => change({ title })}
        />
      )}
      <View style={[layout.wrap, styles.toggles]}>
        <Toggle label={premium} value={source.isPremium} onChange={(isPremium) => change({ isPremium })} />
        <Toggle
          label={isPublished}
          value={isLive(status)}
          disabled={actions.busy || copy.hasConflict || status === 'deleted'}
          onChange={(wanted) => (wanted ? actions.publish() : actions.unpublish())}
        />
        {reviewer ? <Badge tone="right" label={reviewedBy(reviewer)} /> : null}
      </View>
      {source.type === 'video' && (
        <Notice icon={Info} tone={source.isPremium ? 'wrong' : 'neutral'} title={t.youtube} />
      )}
      {chapter?.draft.role === 'exam' && source.type === 'exercise' && !source.slot && (
        <Text variant="caption" color="amber">
          {t.missingSlot}
        </Text>
      )}
      {isLive(status) && chapter && !isLive(chapter.status) && (
        <Text variant="caption" color="amber">
          {t.hiddenChapter}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggles: { columnGap: space.xl },
});
