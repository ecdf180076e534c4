import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch, type SwitchProps } from '../../../ui/switch';
import { Text } from '../../../ui/text';
import { layout } from './layout';

export function Toggle(props: SwitchProps): ReactNode {
  return (
    <View style={layout.row}>
      <Switch {...props} />
      <Text aria-hidden variant="label">
        {props.label}
      </Text>
    </View>
  );
}
