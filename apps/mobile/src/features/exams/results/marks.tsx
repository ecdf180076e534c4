import type { Mark } from '@cahier/core/study/records';
import type { ComponentProps, ReactNode } from 'react';
import { Row } from '../../../ui/list';
import { Text } from '../../../ui/text';
import { useMarkFormat } from '../use-mark-format';

export function MarkRow({ mark, ...row }: { mark: Mark } & ComponentProps<typeof Row>): ReactNode {
  const format = useMarkFormat();
  return <Row {...row} trailing={<Text variant="strong">{format.mark(mark)}</Text>} />;
}

export function LargeMark({ mark, fontSize }: { mark: Mark; fontSize: number }): ReactNode {
  const format = useMarkFormat();
  return (
    <Text variant="heading" style={{ fontSize, lineHeight: fontSize * 1.2 }}>
      {format.number(mark.points)}
      <Text variant="strong" color="soft">{`\u00A0/\u00A0${format.number(mark.outOf)}`}</Text>
    </Text>
  );
}
