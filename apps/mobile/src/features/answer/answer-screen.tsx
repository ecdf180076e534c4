import type { Response } from '@cahier/core/content/items';
import { layoutFor } from '@cahier/core/keypad/layout';
import { press, pressCode } from '@cahier/core/keypad/press';
import { editEntry, type Reply } from '@cahier/core/practice/reply';
import type { Document } from '@cahier/richtext/document';
import { plainText } from '@cahier/richtext/plain-text';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ComponentProps, type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { useFontScale } from '../../ui/font-scale';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { useShortcuts } from '../../ui/use-shortcuts';
import { useStableHandler } from '../../ui/use-stable-handler';
import { Keypad } from './keypad/keypad';
import { WritingContext } from './paper/writing';
import { RevealContext, useScrollReveal } from './reveal';
import { answerStrings } from './strings';

/** On a shorter window, or with larger text, the keypad would hide the statement, so it waits for a tap. */
const ROOM_FOR_KEYPAD = 720;

export interface Answering {
  response: Response;
  reply: Reply;
  onChange: (reply: Reply) => void;
  /** The question's texts: the names in their listings become keys. */
  texts: (Document | undefined)[];
}

interface Props {
  header: ComponentProps<typeof Header>;
  /** The response being answered, if any. A typed one brings the keypad. */
  answering?: Answering;
  /** The one main action, which Enter also takes. */
  action?: { label: string; onPress: () => void; disabled?: boolean };
  /** Takes the action's place. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen where a student answers. Put a `ResponseView` among its children. */
export function AnswerScreen({ header, answering, action, footer, children }: Props): ReactNode {
  const t = useStrings(answerStrings);
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const [wantsKeypad, setWantsKeypad] = useState(height >= ROOM_FOR_KEYPAD * fontScale);
  const [requests, setRequests] = useState(0);
  const { scrollRef, scrollProps, reveal } = useScrollReveal();

  const submit = useStableHandler(() => {
    if (!action?.disabled) action?.onPress();
  });
  const startWriting = useStableHandler(() => {
    setWantsKeypad(true);
    setRequests(requests + 1);
  });
  const writing = useMemo(() => ({ startWriting, submit, requests }), [startWriting, submit, requests]);
  useShortcuts({ Enter: submit });

  const field = answering?.response.kind === 'typed' ? answering.response.fields[answering.reply.focus] : undefined;
  const isCode = field?.spec.kind === 'python';
  const code = isCode ? answering?.texts.map((text) => plainText(text?.blocks ?? [])).join('\n') : '';
  const layout = useMemo(() => field && layoutFor(field, code), [field, code]);
  const onKey = (key: string) =>
    answering?.onChange(editEntry(answering.reply, (entry) => (isCode ? pressCode : press)(entry, key)));

  const keypad = layout && action && wantsKeypad && (
    <Keypad layout={layout} isCode={isCode} onKey={onKey} action={action} />
  );
  const button = layout ? (
    <Button label={t.answer} icon={PenLine} onPress={startWriting} />
  ) : (
    action && <Button {...action} />
  );
  const trailing = (
    <>
      {keypad && (
        <IconButton icon={KeyboardOff} color="soft" label={t.hideKeypad} onPress={() => setWantsKeypad(false)} />
      )}
      {header.trailing}
    </>
  );

  return (
    <Screen
      header={<Header leave="close" {...header} trailing={trailing} />}
      tray={keypad}
      footer={keypad ? undefined : (footer ?? button)}
      scrollRef={scrollRef}
      scrollProps={scrollProps}
    >
      <RevealContext value={reveal}>
        <WritingContext value={writing}>{children}</WritingContext>
      </RevealContext>
    </Screen>
  );
}
