import { Text } from '@cahier/mobile/src/ui/text';
import { sizes, space, ThemeContext, themes } from '@cahier/mobile/src/ui/theme';
import { Touchable } from '@cahier/mobile/src/ui/touchable';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { ClockSection } from './clock-section';
import { MailSection } from './mail-section';
import { RemindersSection } from './reminders-section';
import { StoreSection } from './store-section';

/** The panel takes its room below the app rather than over it, so that it never covers a control. */
export function DevFrame({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <SafeAreaProvider>
      {children}
      <ThemeContext value={themes.dark}>
        <SafeAreaView role="complementary" aria-label="Dev panel" edges={['bottom']} style={styles.panel}>
          <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.handle}>
            <Text variant="tiny" color="soft" align="center">
              Dev panel
            </Text>
          </Touchable>
          {open && (
            <ScrollView contentContainerStyle={styles.sections}>
              <ClockSection />
              <MailSection />
              <StoreSection />
              <RemindersSection />
            </ScrollView>
          )}
        </SafeAreaView>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '45%', backgroundColor: 'black' },
  handle: { paddingVertical: space.xs },
  sections: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.md,
    paddingTop: 0,
  },
});
