import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { importStrings } from '../import/strings';
import { macroStrings } from '../macros/strings';
import { layout } from '../parts/layout';
import { consoleStrings } from '../strings';

export function ToolLinks({ reports }: { reports: number }): ReactNode {
  const t = useStrings(consoleStrings);
  const imports = useStrings(importStrings);
  return (
    <View style={layout.wrap}>
      <Chip
        icon={Flag}
        tone={reports > 0 ? 'wrong' : 'ink'}
        label={t.reports(reports)}
        onPress={() => router.push('/console/reports')}
      />
      <Chip icon={Sigma} label={useStrings(macroStrings).title} onPress={() => router.push('/console/macros')} />
      <Chip
        icon={FileUp}
        label={imports.title}
        spokenLabel={imports.chapterTitle}
        onPress={() => router.push('/console/import')}
      />
    </View>
  );
}
