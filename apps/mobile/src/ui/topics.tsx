import type { ReactNode } from 'react';
import { Card } from './card';
import { Text } from './text';

export interface Topic {
  title: string;
  /** One paragraph, or several. */
  text: string | string[];
}

/** A page of plain reading, with a card for each subject. */
export function Topics({ topics }: { topics: readonly Topic[] }): ReactNode {
  return topics.map(({ title, text }) => (
    <Card key={title}>
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      {[text].flat().map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
    </Card>
  ));
}
