import type { ReactNode } from 'react';
import { codeLookOf, useLook } from '../../ui/rich-text/look';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';

/** Python, in the typeface of the listings. */
export function CodeText({ color, children }: { color?: ColorName; children: ReactNode }): ReactNode {
  const { fontFamily } = codeLookOf(useLook({ glyphs: {} }, {}));
  return (
    <Text color={color} style={{ fontFamily }}>
      {children}
    </Text>
  );
}
