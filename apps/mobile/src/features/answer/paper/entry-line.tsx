import type { Field } from '@cahier/core/content/items';
import { ENTRY_LIMITS, type Entry } from '@cahier/core/keypad/entry';
import { press } from '@cahier/core/keypad/press';
import { typeCode, typeText } from '@cahier/core/keypad/type-text';
import { lineText } from '@cahier/core/practice/reply';
import { answerToTex } from '@cahier/maths/answers/answer-tex';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { focusForTyping } from '../../../platform/input-focus';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { useRevealedOnChange } from '../reveal';
import { answerStrings } from '../strings';
import { Tex } from '../tex';
import { Labelled, useFieldName } from './field-label';
import { Handwriting } from './handwriting';
import { PaperLine } from './paper';
import { WritingContext } from './writing';

const EDITING_KEYS: Record<string, string> = { Backspace: 'erase', ArrowLeft: 'left', ArrowRight: 'right' };

interface Props {
  field: Field;
  entry: Entry;
  onChange: (entry: Entry) => void;
}

/** The line being written. An unseen, always empty input lies over it and takes the physical keyboard and paste. */
export function EntryLine({ field, entry, onChange }: Props): ReactNode {
  const t = useStrings(answerStrings);
  const name = useFieldName(field);
  const { startWriting, submit, requests } = use(WritingContext);
  const [hasFocus, setHasFocus] = useState(false);
  const input = useRef<TextInput>(null);
  useEffect(() => void (input.current && focusForTyping(input.current)), []);

  const text = lineText(field, entry.tokens);
  const line = useRevealedOnChange(`${requests}/${entry.caret}/${text}`);

  const { unit } = field.spec;
  const showsUnit = unit !== undefined && !field.start && !text.endsWith(unit);
  const isCode = field.spec.kind === 'python';
  const type = (typed: string) => {
    const next = (isCode ? typeCode : typeText)(entry, typed);
    if (next.tokens.length < ENTRY_LIMITS.tokens) onChange(next);
    else showToast(t.tooLong, 'error');
  };

  return (
    <View ref={line} collapsable={false} onPointerUp={startWriting} onTouchEnd={startWriting}>
      <PaperLine mark={<Icon icon={PenLine} size={16} color={hasFocus ? 'ink' : 'outline'} />}>
        <Labelled field={field} isWorking={field.start !== undefined}>
          <View aria-hidden style={styles.row}>
            <View style={styles.shrink}>
              <Handwriting field={field} {...entry} />
            </View>
            {entry.tokens.length === 0 && <Text color="soft">{field.start ? t.answerOrStep : t.yourAnswer}</Text>}
            {showsUnit && <Text color="soft">{entry.tokens.length === 0 ? ` (${unit})` : ` ${unit}`}</Text>}
          </View>
        </Labelled>
        {!isCode && <Reading field={field} text={text} />}
      </PaperLine>
      <TextInput
        ref={input}
        aria-label={text ? `${name} : ${text}` : name}
        value=""
        inputMode="none"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        blurOnSubmit={false}
        onChangeText={type}
        onKeyPress={({ nativeEvent: { key } }) => EDITING_KEYS[key] && onChange(press(entry, EDITING_KEYS[key]))}
        onSubmitEditing={submit}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={styles.input}
      />
    </View>
  );
}

/** How the checker reads the line. A plain number needs no such proof. */
function Reading({ field, text }: { field: Field; text: string }): ReactNode {
  const t = useStrings(answerStrings);
  const tex = /^-?[\d,]*$/.test(text)
    ? undefined
    : answerToTex(field.start ? 'working' : field.spec.kind, text, field.spec.unit);
  if (!tex) return null;
  return (
    <View style={[styles.row, styles.reading]}>
      <Text variant="tiny" color="soft">
        {t.readAs}
      </Text>
      <View style={styles.shrink}>
        <Tex tex={tex} plain={text} size={14} color="soft" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  reading: { marginTop: space.xs },
  input: { ...StyleSheet.absoluteFill, color: 'transparent', fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
});
