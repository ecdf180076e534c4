import ListIcon from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { IconButton } from '../../ui/icon-button';
import type { Heading } from '../../ui/rich-text/lesson-view';
import { RichText } from '../../ui/rich-text/rich-text';
import { Sheet } from '../../ui/sheet';
import { sizes, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { readerStrings } from './strings';

export function Contents({ headings, onPick }: { headings: Heading[]; onPick: (heading: Heading) => void }): ReactNode {
  const t = useStrings(readerStrings);
  const [open, setOpen] = useState(false);
  if (headings.length < 2) return null;
  return (
    <View style={styles.button}>
      <IconButton icon={ListIcon} label={t.contents} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t.contents} onClose={() => setOpen(false)}>
        <View>
          {headings.map((heading) => (
            <Touchable
              key={heading.index}
              aria-label={heading.title}
              style={[styles.entry, heading.level === 3 && styles.subentry]}
              onPress={() => {
                setOpen(false);
                onPick(heading);
              }}
            >
              <RichText document={heading.document} color={heading.level === 3 ? 'soft' : 'text'} />
            </Touchable>
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // Lines the icon itself up with the edge of the text below.
  button: { marginRight: -10 },
  entry: { minHeight: sizes.target, justifyContent: 'center', paddingVertical: space.sm },
  subentry: { paddingLeft: space.xl },
});
