import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../assets/favicon.png';
import { useStrings } from '../i18n/strings';
import { uiStrings } from './strings';
import { Text } from './text';

export function Brand(): ReactNode {
  const t = useStrings(uiStrings);
  return (
    <View style={styles.brand}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <Text variant="heading" style={styles.name}>
        {t.appName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  logo: { width: 36, height: 36 },
  name: { flexShrink: 1, fontSize: 18 },
});
