import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from './theme';

export interface FormProps {
  /** A phone submits only through the screen's button and the keyboard's; a browser has other ways. */
  onSubmit: () => void;
  children: ReactNode;
}

export function Form({ children }: FormProps): ReactNode {
  return <View style={{ gap: space.lg }}>{children}</View>;
}
