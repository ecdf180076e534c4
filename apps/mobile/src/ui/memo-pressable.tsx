import { type FunctionComponent, memo, type ReactNode } from 'react';
import { useStableHandler } from './use-stable-handler';

/** Like `memo`, but a new `onPress` function causes no render. Answer screens render again at each key press. */
export function memoPressable<Props extends { onPress?: () => void }>(
  Control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoisedControl = memo(Control);
  return function MemoisedPressable(props: Props): ReactNode {
    const onPress = useStableHandler(() => props.onPress?.());
    return <MemoisedControl {...props} onPress={props.onPress && onPress} />;
  };
}
