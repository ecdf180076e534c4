import type { Grade } from '@cahier/core/content/grades';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../data/records/use-records';
import { useStrings } from '../../i18n/strings';
import { Chip } from '../../ui/chip';
import { Header } from '../../ui/header';
import { Section } from '../../ui/list';
import { PageTitle } from '../../ui/page-title';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/theme';
import { SearchField } from './search-box';
import { SearchResults } from './search-results';
import { searchStrings } from './strings';

/** In French whatever the interface's language, since the course is. */
const SUGGESTIONS: Record<Grade, string[]> = {
  first: ['vecteurs colinéaires', 'identités remarquables', 'fonction affine', 'médiane', 'intervalle'],
  secondSpec: ['tangente', 'discriminant', 'suite géométrique', 'produit scalaire', 'espérance'],
  finalSpec: ['logarithme', 'récurrence', 'forme indéterminée', 'loi binomiale', 'primitive'],
};

export function SearchScreen({ initialQuery = '' }: { initialQuery?: string }): ReactNode {
  const t = useStrings(searchStrings);
  const grade = useSetting('grade') ?? 'first';
  const [text, setText] = useState(initialQuery);
  const query = text.trim();
  return (
    <Screen
      scrollProps={{ keyboardDismissMode: 'interactive' }}
      header={
        <Header>
          <SearchField value={text} onChange={setText} />
        </Header>
      }
    >
      <PageTitle title={t.title} />
      {query ? (
        <SearchResults query={query} grade={grade} />
      ) : (
        <Section title={t.suggestions}>
          <View style={styles.suggestions}>
            {SUGGESTIONS[grade].map((suggestion) => (
              <Chip key={suggestion} label={suggestion} onPress={() => setText(suggestion)} />
            ))}
          </View>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
