import type { Conversion, MacroChange } from '@cahier/core/api/authoring';
import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useDraft } from '../../../data/drafts/use-draft';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { LatexField } from '../fields/latex-field';
import { Messages } from '../parts/messages';
import { useAction } from '../server';
import { consoleStrings } from '../strings';
import type { InsertSheetProps } from './snippet-sheet';
import { insertStrings } from './strings';

const DEFINES_MACROS = /\\(newcommand|def|DeclareMathOperator)\b/;

export function LatexSheet({ onInsert, onClose }: InsertSheetProps): ReactNode {
  const t = useStrings(insertStrings);
  const { atLine } = useStrings(consoleStrings);
  const { run, busy } = useAction();
  const { draft: latex = '', setDraft, clearDraft } = useDraft<string>('console/latex');
  const [converted, setConverted] = useState<Conversion & { latex: string; withMacros: boolean }>();
  const conversion = converted?.latex === latex ? converted : undefined;
  const isTooLong = latex.length > AUTHORING_LIMITS.latexCharacters;

  const convert = (withMacros: boolean) =>
    run(async (post) => {
      const skipped = withMacros ? (await post<MacroChange>('/macros', { latex })).skipped : [];
      const { text, problems } = await post<Conversion>('/latex', { latex });
      setConverted({ latex, withMacros, text, problems: [...skipped, ...problems] });
    });
  const insert = (text: string) => {
    onInsert({ kind: 'block', text });
    clearDraft();
  };

  const footer = conversion ? (
    <>
      {!conversion.withMacros && DEFINES_MACROS.test(latex) && (
        <Button variant="secondary" label={t.addMacros} busy={busy} onPress={() => convert(true)} />
      )}
      <Button label={t.insert} disabled={!conversion.text} onPress={() => insert(conversion.text)} />
    </>
  ) : (
    <Button label={t.convert} busy={busy} disabled={!latex.trim() || isTooLong} onPress={() => convert(false)} />
  );
  return (
    <Sheet visible title={t.pasteLatex} onClose={onClose} footer={footer}>
      <LatexField label={t.latex} hint={t.latexHint} value={latex} onChangeText={setDraft} />
      {conversion?.problems.length === 0 && <Notice icon={CircleCheck} tone="right" title={t.allConverted} />}
      <Messages
        tone="warning"
        title={t.notConverted}
        messages={[...new Set(conversion?.problems.map(({ line, message }) => atLine(line, message)))]}
      />
    </Sheet>
  );
}
