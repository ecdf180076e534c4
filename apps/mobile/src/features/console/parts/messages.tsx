import type { FaultyItem } from '@cahier/core/api/authoring';
import { applyFrenchTypography } from '@cahier/richtext/markdown/typography';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { List, Row } from '../../../ui/list';
import { Text } from '../../../ui/text';
import { type Tone, TONES } from '../../../ui/tones';
import { editorHref } from '../links';

export function Messages({ title, messages, tone }: { title?: string; messages: string[]; tone: Tone }): ReactNode {
  if (messages.length === 0) return null;
  return (
    <Card role="status" tone={tone}>
      {title ? (
        <Text variant="label" color={TONES[tone].text}>
          {title}
        </Text>
      ) : null}
      {messages.map((message, index) => (
        <Text key={index} variant="caption">
          {applyFrenchTypography(message)}
        </Text>
      ))}
    </Card>
  );
}

/** Each row opens its item. */
export function FaultyItems({ title, items }: { title: string; items: FaultyItem[] }): ReactNode {
  if (items.length === 0) return null;
  return (
    <List title={title}>
      {items.map(({ id, label, message }) => (
        <Row
          key={id}
          icon={CircleAlert}
          iconColor="wrong"
          title={label || id}
          subtitle={message}
          onPress={() => router.push(editorHref(id))}
        />
      ))}
    </List>
  );
}
