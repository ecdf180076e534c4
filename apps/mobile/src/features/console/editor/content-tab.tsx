import type { Problem } from '@cahier/core/content/source';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RevealContext, useScrollReveal } from '../../answer/reveal';
import { BodyFields } from '../fields/body-fields';
import { ItemReports } from '../inbox/item-reports';
import { InsertBar } from '../insert/insert-bar';
import { createInsertion, InsertionContext } from '../insert/insertion';
import { layout } from '../parts/layout';
import type { Follow } from '../preview/following-page';
import type { Editing } from './editing';
import { ItemHeading } from './item-heading';

interface Props extends Editing {
  /** It is hidden rather than removed, so that a look at another tab keeps the caret. */
  isShown: boolean;
  asText: boolean;
  problems: Problem[];
  shownProblem?: Problem;
  onScroll: Follow;
}

export function ContentTab({ isShown, asText, problems, shownProblem, onScroll, ...editing }: Props): ReactNode {
  const { source, change } = editing.copy;
  const [insertion] = useState(createInsertion);
  const { scrollRef, scrollProps, reveal } = useScrollReveal();
  return (
    <View style={isShown ? layout.fill : styles.hidden}>
      {source.type !== 'video' && <InsertBar type={source.type} onInsert={insertion.insert} />}
      <ScrollView
        ref={scrollRef}
        {...scrollProps}
        onScroll={(event) => {
          scrollProps.onScroll?.(event);
          onScroll(event.nativeEvent);
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.scrolled}
      >
        <ItemReports itemId={source.id} />
        <ItemHeading {...editing} />
        <InsertionContext value={insertion}>
          <RevealContext value={reveal}>
            <BodyFields
              type={source.type}
              asText={asText}
              body={source.body}
              onChange={(body) => change({ body })}
              problems={problems}
              shownProblem={shownProblem}
              wasSubmitted={editing.actions.refusal !== undefined}
            />
          </RevealContext>
        </InsertionContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
