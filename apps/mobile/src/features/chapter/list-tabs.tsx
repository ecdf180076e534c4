import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import type { ItemType } from '@cahier/core/content/source';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { List, Section } from '../../ui/list';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { itemsOfType } from '../content/course-order';
import { ItemRow } from '../content/item-row';
import { chapterStrings } from './strings';

function Items({ chapter, type }: { chapter: CatalogueChapter; type: ItemType }): ReactNode {
  return (
    <List>
      {itemsOfType(chapter, type).map((item) => (
        <ItemRow key={item.id} item={item} chapterId={chapter.id} />
      ))}
    </List>
  );
}

export function LessonsTab({ chapter }: { chapter: CatalogueChapter }): ReactNode {
  return <Items chapter={chapter} type="lesson" />;
}

export function VideosTab({ chapter }: { chapter: CatalogueChapter }): ReactNode {
  return <Items chapter={chapter} type="video" />;
}

export function SheetTab({ chapter }: { chapter: CatalogueChapter }): ReactNode {
  const t = useStrings(chapterStrings);
  return (
    <>
      <Items chapter={chapter} type="sheet" />
      {chapter.skills.length > 0 && (
        <Section title={t.skills}>
          <Card>
            {chapter.skills.map((skill) => (
              <View key={skill.id} style={styles.skill}>
                <Text aria-hidden color="ink">
                  •
                </Text>
                <Text style={styles.skillTitle}>{skill.title}</Text>
              </View>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skill: { flexDirection: 'row', gap: space.sm },
  skillTitle: { flex: 1 },
});
