import { countCharacters, isAskable, TUTOR_LIMITS } from '@cahier/core/tutor/limits';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTier } from '../../data/entitlement/use-tier';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { tutorStrings } from './strings';
import type { Conversation } from './use-conversation';

/** About what one line of the field holds on a small phone. */
const SHORT_QUESTION = 24;

interface Props {
  conversation: Conversation;
  questionsLeft: number;
  /** Replaces the limit notice and its upgrade offer with one line, which leaves room for the helplines. */
  isDistressed: boolean;
  onUpgrade: () => void;
}

/** The field stays open offline and over the limit: a student in distress must be able to write, and be shown help. */
export function Composer({ conversation, questionsLeft, isDistressed, onUpgrade }: Props): ReactNode {
  const t = useStrings(tutorStrings);
  // With large text, the placeholder would wrap out of the one-line field.
  const isLargeText = useLargeText();
  const online = useOnline();
  const isFree = useTier() === 'free';
  const { draft, setDraft, unanswered, isWaiting, ask } = conversation;
  const text = isWaiting && unanswered === draft.trim() ? '' : draft;
  const count = countCharacters(text);
  const excess = count - TUTOR_LIMITS.questionCharacters;
  const canSend = online && !isWaiting && isAskable(text);
  const limitCaption = isDistressed ? t.limit : t.limitBody;
  const send = () => {
    if (!canSend) return;
    Keyboard.dismiss();
    ask(text.trim());
  };

  return (
    <>
      {!online && <Notice icon={WifiOff} tone="neutral" title={t.offline} message={t.hintsRemain} />}
      {online && questionsLeft === 0 && !isDistressed && (
        <Notice
          icon={Hourglass}
          tone="warning"
          title={t.limit}
          trailing={isFree && <Chip tone="solid" label="Premium" spokenLabel={t.upgrade} onPress={onUpgrade} />}
        />
      )}
      <TextField
        label={t.yourQuestion}
        placeholder={isLargeText ? undefined : t.placeholder}
        multiline
        numberOfLines={text.length > SHORT_QUESTION ? 3 : 1}
        blurOnSubmit
        enterKeyHint="send"
        readOnly={isWaiting}
        value={text}
        error={excess > 0 ? t.tooLong(excess) : undefined}
        onChangeText={setDraft}
        onSubmitEditing={send}
        style={styles.input}
        trailing={<IconButton icon={SendHorizontal} color="ink" label={t.send} disabled={!canSend} onPress={send} />}
      />
      <View style={styles.counts}>
        <Text variant="caption" color="soft" style={styles.left}>
          {questionsLeft > 0 ? t.left(questionsLeft) : limitCaption}
        </Text>
        <Text variant="caption" color={excess > 0 ? 'wrong' : 'soft'}>
          {count} / {TUTOR_LIMITS.questionCharacters}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, maxHeight: 120 },
  counts: { flexDirection: 'row', gap: space.sm },
  left: { flex: 1 },
});
