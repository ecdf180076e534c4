import type { ImportPreview, ImportRow } from '@cahier/core/api/authoring';
import { DIRECTIVE_KEYWORDS, type DirectiveName, splitDirectives } from '@cahier/core/content/body/directives';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Cell, List } from '../../../ui/list';
import { Text } from '../../../ui/text';
import { Badge } from '../parts/badge';
import { layout } from '../parts/layout';
import { Markdown } from '../parts/markdown';
import { Messages } from '../parts/messages';
import { importStrings } from './strings';

const ROWS_PER_PAGE = 25;
const EFFECT_TONES = { new: 'right', replaces: 'warning', unchanged: 'neutral' } as const;
const ANSWERS: DirectiveName[] = ['right', 'answer', 'true', 'false', 'back'];

const isFaulty = (row: ImportRow) => row.faults.length > 0;

export function ImportFaults({ preview: { rows, faults, notes } }: { preview: ImportPreview }): ReactNode {
  const t = useStrings(importStrings);
  const faultyRows = rows.filter(isFaulty).length;
  return (
    <>
      <Messages tone="wrong" title={t.unreadable} messages={faults} />
      {faultyRows > 0 && <Messages tone="wrong" title={t.faultyRows(faultyRows)} messages={[t.faultyRowsBody]} />}
      <Messages tone="warning" title={t.notes} messages={notes} />
    </>
  );
}

/** The faulty rows come first. */
export function ImportRows({ rows }: { rows: ImportRow[] }): ReactNode {
  const t = useStrings(importStrings);
  const [count, setCount] = useState(ROWS_PER_PAGE);
  if (rows.length === 0) return null;
  const shown = [...rows.filter(isFaulty), ...rows.filter((row) => !isFaulty(row))].slice(0, count);
  return (
    <>
      <List title={t.preview}>
        {shown.map((row) => (
          <Cell key={row.place}>
            <View style={layout.row}>
              <Text variant="label" color="soft" style={layout.fill}>
                {row.place}
              </Text>
              {!isFaulty(row) && <Badge tone={EFFECT_TONES[row.effect]} label={t.effects[row.effect]} />}
            </View>
            <Messages tone="wrong" messages={row.faults} />
            {row.title ? <Text>{row.title}</Text> : <Parts body={row.body} />}
          </Cell>
        ))}
      </List>
      {count < rows.length && (
        <Button
          variant="quiet"
          label={t.showMore(rows.length - count)}
          onPress={() => setCount(count + ROWS_PER_PAGE)}
        />
      )}
    </>
  );
}

function Parts({ body }: { body: string }): ReactNode {
  const { opening, directives } = splitDirectives(body, []);
  return (
    <>
      <Markdown text={opening.text} />
      {directives.map(({ name, content }, index) => (
        <View key={index} style={layout.row}>
          <Text variant="tiny" color={ANSWERS.includes(name) ? 'right' : 'soft'} style={styles.keyword}>
            {DIRECTIVE_KEYWORDS[name]}
          </Text>
          <View style={layout.fill}>
            {name === 'answer' ? <Text>{content.text}</Text> : <Markdown text={content.text} />}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  keyword: { minWidth: 68 },
});
