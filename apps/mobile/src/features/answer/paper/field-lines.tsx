import type { Field } from '@cahier/core/content/items';
import type { Entry } from '@cahier/core/keypad/entry';
import type { Remark } from '@cahier/core/practice/judge-line';
import { type FieldReply, isFieldRight, lineText, type WrittenLine } from '@cahier/core/practice/reply';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { liveRegionProps } from '../../../ui/announcements';
import { Icon, type IconShape } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import type { ColorName } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useChangeAnnouncement } from '../../../ui/use-announcement';
import { answerStrings } from '../strings';
import { EntryLine } from './entry-line';
import { Labelled, useFieldName } from './field-label';
import { Handwriting } from './handwriting';
import { PaperLine } from './paper';
import { RemarkNote } from './remark-note';

const MARKS: Record<Remark['status'], { icon: IconShape; color: ColorName }> = {
  right: { icon: CheckCheck, color: 'right' },
  follows: { icon: Check, color: 'right' },
  wrong: { icon: X, color: 'wrong' },
  unchecked: { icon: Minus, color: 'soft' },
  again: { icon: Minus, color: 'soft' },
};

interface Props {
  field: Field;
  reply: FieldReply;
  /** `writing`: the keypad writes here. `waiting`: a tap would make it. `closed`: nothing more can be written. */
  state: 'writing' | 'waiting' | 'closed';
  /** Among several fields, lines of working need a heading that says which answer they lead to. */
  isAlone: boolean;
  onEntry: (entry: Entry) => void;
  /** The student taps a line to write from it. */
  onPick: (entry: Entry) => void;
}

/** One field on the paper: the lines already judged, then the one in hand. */
export function FieldLines({ field, reply, state, isAlone, onEntry, onPick }: Props): ReactNode {
  const t = useStrings(answerStrings);
  const name = useFieldName(field);
  const { lines, entry, remark } = reply;
  const isOpen = state !== 'closed' && !isFieldRight(reply);
  const isWriting = isOpen && state === 'writing';
  const hasHeading = !isAlone && field.start !== undefined && (isWriting || lines.length > 0);
  const lastLine = lines.at(-1);
  useChangeAnnouncement(lastLine && `${t.status[lastLine.remark.status]} : ${lineText(field, lastLine.tokens)}`);
  const resting = (
    <PaperLine>
      <Labelled field={field}>
        {entry.tokens.length > 0 && !isWriting ? (
          <Handwriting field={field} tokens={entry.tokens} />
        ) : (
          <Text color="soft">{isAlone ? t.yourAnswer : '…'}</Text>
        )}
      </Labelled>
    </PaperLine>
  );

  return (
    <>
      {hasHeading && isOpen && resting}
      <View {...liveRegionProps}>
        {lines.map((line, index) => (
          <Fragment key={index}>
            <JudgedLine field={field} line={line} onPick={isOpen ? onPick : undefined} />
            {index === lines.length - 1 && !remark && <RemarkNote field={field} remark={line.remark} />}
          </Fragment>
        ))}
      </View>
      {isWriting && <EntryLine field={field} entry={entry} onChange={onEntry} />}
      {isWriting && remark && <RemarkNote field={field} remark={remark} />}
      {isOpen && !isWriting && (
        <Touchable aria-label={`${name} : ${lineText(field, entry.tokens) || t.answer}`} onPress={() => onPick(entry)}>
          {resting}
        </Touchable>
      )}
      {state === 'closed' && entry.tokens.length > 0 && resting}
    </>
  );
}

function JudgedLine({ field, line, onPick }: { field: Field; line: WrittenLine; onPick?: Props['onPick'] }): ReactNode {
  const t = useStrings(answerStrings);
  const { tokens, remark } = line;
  const label = `${t.status[remark.status]} : ${lineText(field, tokens)}`;
  const content = (
    <View aria-hidden>
      <PaperLine mark={<Icon {...MARKS[remark.status]} size={18} />}>
        <Labelled
          field={field}
          isWorking={
            tokens.some((token) => '=<>≤≥'.includes(token)) || (field.start !== undefined && remark.status !== 'right')
          }
        >
          <Handwriting field={field} tokens={tokens} />
        </Labelled>
      </PaperLine>
    </View>
  );
  if (!onPick) {
    return (
      <View accessible role="img" aria-label={label}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={`${label}. ${t.copyLine}`} onPress={() => onPick({ tokens, caret: tokens.length })}>
      {content}
    </Touchable>
  );
}
