import type { MacroChange } from '@cahier/core/api/authoring';
import { AUTHORING_LIMITS, MACRO_NAME } from '@cahier/core/authoring/limits';
import { sampleCall } from '@cahier/core/authoring/macros';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FormulaView } from '../../../ui/rich-text/formula-view';
import { useCompiler } from '../../../ui/rich-text/use-compiler';
import { Sheet } from '../../../ui/sheet';
import { TextField } from '../../../ui/text-field';
import { codeStyles } from '../fields/code-styles';
import { useAction, useMacros, WRITE_TIMEOUT_MS } from '../server';
import { consoleStrings } from '../strings';
import { macroStrings } from './strings';

export interface Macro {
  name: string;
  body: string;
}

interface Props {
  /** A new one has no name. */
  macro: Macro;
  onChanged: (change: MacroChange) => void;
  onClose: () => void;
}

const AS_CODE = { autoCapitalize: 'none', autoCorrect: false, style: codeStyles.text } as const;

export function MacroSheet({ macro, onChanged, onClose }: Props): ReactNode {
  const t = useStrings(macroStrings);
  const { remove } = useStrings(consoleStrings);
  const { run, busy } = useAction();
  const [name, setName] = useState(macro.name);
  const [body, setBody] = useState(macro.body);
  const { typeset } = useCompiler({ ...useMacros().data, [name]: body });
  const isNamed = MACRO_NAME.test(name);
  const sample = isNamed && body.trim() ? typeset?.(sampleCall(name, body)) : undefined;

  const send = (method: 'PUT' | 'DELETE') =>
    run(async (_post, api) => {
      const options = { body: method === 'PUT' ? { body } : undefined, timeoutMs: WRITE_TIMEOUT_MS };
      onChanged(await api.request<MacroChange>(method, `/authoring/macros/${name}`, options));
      onClose();
    });

  return (
    <Sheet
      visible
      title={macro.name ? `\\${macro.name}` : t.newMacro}
      onClose={onClose}
      footer={
        <>
          <Button label={t.save} busy={busy} disabled={!sample?.ok} onPress={() => send('PUT')} />
          {macro.name ? <Button variant="quiet" label={remove} disabled={busy} onPress={() => send('DELETE')} /> : null}
        </>
      }
    >
      {macro.name ? null : (
        <TextField
          {...AS_CODE}
          label={t.name}
          hint={t.nameHint}
          error={name && !isNamed ? t.nameHint : undefined}
          value={name}
          onChangeText={(typed) => setName(typed.replace(/^\\/, ''))}
        />
      )}
      <TextField
        {...AS_CODE}
        label={t.body}
        hint={t.bodyHint}
        error={sample?.ok === false ? sample.error : undefined}
        maxLength={AUTHORING_LIMITS.macroCharacters}
        value={body}
        onChangeText={setBody}
      />
      {sample?.ok && (
        <Card>
          <FormulaView formula={sample.formula} glyphs={sample.glyphs} align="center" />
        </Card>
      )}
    </Sheet>
  );
}
