import type { Versioned } from '@cahier/core/api/authoring';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { consoleStrings } from '../strings';
import type { WorkingCopy } from '../use-working-copy';
import { Difference, type Source } from './difference';

interface Props<Edited> {
  record: Versioned<Edited>;
  copy: WorkingCopy<Edited>;
  onOffer: (take: boolean) => void;
}

/** Another author's save, or an update of the shipped course, with the means to compare and choose. */
export function OtherVersions<Edited extends Source>({ record, copy, onOffer }: Props<Edited>): ReactNode {
  const t = useStrings(consoleStrings);
  if (copy.hasConflict) {
    return (
      <Comparison
        notice={{ icon: Users, tone: 'wrong', title: t.conflict, message: t.conflictBody }}
        legend={t.conflictKey}
        from={record.draft}
        to={copy.source}
        choices={[
          { label: t.keepMine, onPress: copy.keepMine },
          { label: t.takeTheirs, onPress: copy.discard },
        ]}
      />
    );
  }
  if (!record.offered) return null;
  return (
    <Comparison
      notice={{ icon: RefreshCw, title: t.offer, message: t.offerBody }}
      legend={t.offerKey}
      from={copy.source}
      to={record.offered}
      choices={[
        { label: t.takeOffer, onPress: () => onOffer(true) },
        { label: t.keepMine, onPress: () => onOffer(false) },
      ]}
    />
  );
}

interface ComparisonProps extends ComponentProps<typeof Difference> {
  notice: ComponentProps<typeof Notice>;
  legend: string;
  choices: { label: string; onPress: () => void }[];
}

function Comparison({ notice, legend, choices, ...sources }: ComparisonProps): ReactNode {
  const t = useStrings(consoleStrings);
  const [open, setOpen] = useState(false);
  const buttons = choices.map(({ label, onPress }, index) => (
    <Button
      key={label}
      label={label}
      variant={index === 0 ? 'primary' : 'secondary'}
      onPress={() => {
        setOpen(false);
        onPress();
      }}
    />
  ));
  return (
    <>
      <Notice {...notice} trailing={<Chip tone="plain" label={t.compare} onPress={() => setOpen(true)} />} />
      <Sheet visible={open} title={notice.title} onClose={() => setOpen(false)} footer={buttons}>
        <Text variant="caption" color="soft">
          {legend}
        </Text>
        <Difference {...sources} />
      </Sheet>
    </>
  );
}
