import type { PastVersion } from '@cahier/core/api/authoring';
import { type ReactNode, useState } from 'react';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { List, Row } from '../../../ui/list';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { NotReady } from '../../content/not-ready';
import { Difference } from '../parts/difference';
import { useFetched } from '../server';
import type { Editing } from './editing';
import { editorStrings } from './strings';

export function VersionsSheet({ copy, onClose }: Pick<Editing, 'copy'> & { onClose: () => void }): ReactNode {
  const t = useStrings(editorStrings);
  const language = useLanguage();
  const versions = useFetched<PastVersion[]>(`/authoring/items/${copy.source.id}/versions`);
  const [shown, setShown] = useState<PastVersion>();
  const dateOf = ({ publishedAt }: PastVersion) =>
    new Date(publishedAt).toLocaleString(language, { dateStyle: 'long', timeStyle: 'short' });

  if (shown) {
    const restore = () => {
      // A setting that the version lacks must go too.
      copy.change({ level: undefined, minutes: undefined, slot: undefined, ...shown.source });
      onClose();
      showToast(t.restored);
    };
    return (
      <Sheet
        visible
        title={dateOf(shown)}
        onClose={() => setShown(undefined)}
        footer={<Button label={t.restore} onPress={restore} />}
      >
        <Text variant="caption" color="soft">
          {t.versionsKey}
        </Text>
        <Difference from={copy.source} to={shown.source} />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={t.versions} onClose={onClose}>
      {versions.status !== 'ready' && <NotReady {...versions} />}
      {versions.data?.length === 0 && <Text color="soft">{t.noVersions}</Text>}
      {versions.data?.[0] && (
        <List>
          {versions.data.map((version, index) => (
            <Row key={index} title={dateOf(version)} onPress={() => setShown(version)} />
          ))}
        </List>
      )}
    </Sheet>
  );
}
