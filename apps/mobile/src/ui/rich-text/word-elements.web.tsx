import type { CSSProperties, ReactNode } from 'react';
import type { TextStyle } from 'react-native';

// The same boxes as on a phone, as bare elements: react-native-web's Text and View are slow by the thousand.

const GROUP: CSSProperties = { display: 'flex', alignItems: 'center', maxWidth: '100%' };

export function inheritedStyle(style: TextStyle): TextStyle & Pick<CSSProperties, 'overflowWrap'> {
  return { ...style, overflowWrap: 'anywhere' };
}

export function WordText({ children }: { children: string }): ReactNode {
  return <span>{children}</span>;
}

export function WordGroup({ children }: { children: ReactNode }): ReactNode {
  return <span style={GROUP}>{children}</span>;
}
