import type { ReactNode } from 'react';
import type { IconShape } from '../../../ui/icon';
import { List, Row } from '../../../ui/list';
import { Sheet } from '../../../ui/sheet';

interface Entry {
  title: string;
  subtitle?: string;
  icon: IconShape;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  /** Those that do not apply are `false`. */
  entries: (Entry | false)[];
  onClose: () => void;
}

export function Menu({ title, entries, onClose }: Props): ReactNode {
  return (
    <Sheet visible title={title} onClose={onClose}>
      <List>
        {entries
          .filter((entry) => entry !== false)
          .map(({ isDestructive, onPress, ...entry }) => (
            <Row
              key={entry.title}
              {...entry}
              {...(isDestructive && { iconColor: 'wrong', titleColor: 'wrong' })}
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </List>
    </Sheet>
  );
}
