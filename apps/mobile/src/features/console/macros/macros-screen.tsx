import type { MacroChange } from '@cahier/core/api/authoring';
import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import { sampleCall } from '@cahier/core/authoring/macros';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useDraft } from '../../../data/drafts/use-draft';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { List, Row } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { showToast } from '../../../ui/toast';
import { NotReady } from '../../content/not-ready';
import { LatexField } from '../fields/latex-field';
import { treeHref } from '../links';
import { Markdown, useIsMarkdownSettled } from '../parts/markdown';
import { FaultyItems, Messages } from '../parts/messages';
import { useAction, useMacros } from '../server';
import { consoleStrings } from '../strings';
import { type Macro, MacroSheet } from './macro-sheet';
import { macroStrings } from './strings';

const EXAMPLE = String.raw`\newcommand{\Coord}[2]{\left(#1\,;\,#2\right)}`;

export function ConsoleMacrosScreen(): ReactNode {
  const t = useStrings(macroStrings);
  const { atLine } = useStrings(consoleStrings);
  const macros = useMacros();
  const isMarkdownSettled = useIsMarkdownSettled();
  const { run, busy } = useAction();
  const { draft: latex = '', setDraft, clearDraft } = useDraft<string>('console/preamble');
  const [edited, setEdited] = useState<Macro>();
  const [outcome, setOutcome] = useState<MacroChange>();

  const paste = () =>
    run(async (post) => {
      const change = await post<MacroChange>('/macros', { latex });
      setOutcome(change);
      if (change.skipped.length === 0) clearDraft();
      showToast(t.added(change.saved), change.saved > 0 ? 'success' : 'info');
    });

  return (
    <Screen header={<Header title={t.title} fallback={treeHref()} />}>
      <LatexField label={t.paste} hint={t.pasteHint} placeholder={EXAMPLE} value={latex} onChangeText={setDraft} />
      <Button
        label={t.add}
        busy={busy}
        disabled={!latex.trim() || latex.length > AUTHORING_LIMITS.latexCharacters}
        onPress={paste}
      />
      <Messages
        tone="warning"
        title={t.skipped}
        messages={outcome?.skipped.map(({ line, message }) => atLine(line, message)) ?? []}
      />
      <FaultyItems title={t.broken} items={outcome?.broken ?? []} />
      {macros.status === 'ready' && isMarkdownSettled ? (
        <List title={t.table}>
          {Object.entries(macros.data).map(([name, body]) => (
            <Row
              key={name}
              title={sampleCall(name, body)}
              subtitle={body}
              subtitleLines={2}
              trailing={<Markdown text={`$${sampleCall(name, body)}$`} />}
              onPress={() => setEdited({ name, body })}
            />
          ))}
          <Row
            icon={Plus}
            title={t.newMacro}
            titleColor="ink"
            trailing={null}
            onPress={() => setEdited({ name: '', body: '' })}
          />
        </List>
      ) : (
        <NotReady status={macros.status === 'ready' ? 'loading' : macros.status} retry={macros.retry} />
      )}
      {edited && <MacroSheet macro={edited} onChanged={setOutcome} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
