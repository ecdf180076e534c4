import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTier } from '../../data/entitlement/use-tier';
import { useRecords } from '../../data/records/use-records';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { goBack } from '../../ui/go-back';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { itemsOfType, nextToDo } from '../content/course-order';
import { chapterHref } from '../content/links';
import { useOpenItem } from '../content/use-open-item';
import { exerciseStrings } from './strings';

export type Marking = 'solved' | 'unsolved';

/** The student says how it went. `summary` is what the app saw. */
export function AskMarking({ summary, onMark }: { summary: string; onMark: (marking: Marking) => void }): ReactNode {
  const t = useStrings(exerciseStrings);
  return (
    <>
      <Text variant="label" color="soft" align="center">
        {summary}
      </Text>
      <View style={styles.pair}>
        <Button
          label={t.notSolved}
          icon={RotateCcw}
          variant="secondary"
          onPress={() => onMark('unsolved')}
          style={styles.half}
        />
        <Button label={t.solved} icon={Check} onPress={() => onMark('solved')} style={styles.half} />
      </View>
    </>
  );
}

interface MarkedProps {
  itemId: string;
  chapter: CatalogueChapter;
  marking: Marking;
  onChange: () => void;
  onRestart: () => void;
}

export function Marked({ itemId, chapter, marking, onChange, onRestart }: MarkedProps): ReactNode {
  const t = useStrings(exerciseStrings);
  const openItem = useOpenItem();
  const next = nextToDo(itemsOfType(chapter, 'exercise'), useRecords(), useTier(), itemId);
  const look =
    marking === 'solved'
      ? ({ icon: CircleCheck, tone: 'right' } as const)
      : ({ icon: RotateCcw, tone: 'warning' } as const);
  return (
    <>
      <View style={styles.chips}>
        <Chip
          {...look}
          label={t.marked[marking]}
          spokenLabel={`${t.marked[marking]}. ${t.change}`}
          onPress={onChange}
        />
        <Chip tone="neutral" label={t.restart} onPress={onRestart} />
      </View>
      {next && next.id !== itemId ? (
        <Button label={t.nextExercise} onPress={() => openItem(next, chapter.id, { replace: true })} />
      ) : (
        <Button label={t.backToChapter} onPress={() => goBack(chapterHref(chapter.id, 'exercises'))} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1, paddingHorizontal: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
