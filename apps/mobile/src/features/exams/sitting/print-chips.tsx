import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { space } from '../../../ui/theme';
import { paperPage } from '../../print/paper-page';
import { usePrint } from '../../print/use-print';
import { examStrings } from '../strings';
import type { Exam } from '../use-exam';

/** The solutions can be printed only once the paper is handed in. */
export function PrintChips({ exam: { paper, sitting }, children }: { exam: Exam; children?: ReactNode }): ReactNode {
  const t = useStrings(examStrings);
  const print = usePrint();
  return (
    <View style={styles.chips}>
      <Chip icon={Printer} label={t.printPaper} onPress={() => print(paperPage(paper, 'questions'))} />
      {sitting.stage !== 'writing' && (
        <Chip icon={Printer} label={t.printSolutions} onPress={() => print(paperPage(paper, 'solutions'))} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: space.md },
});
