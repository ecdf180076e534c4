import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../i18n/strings';
import { Chip } from '../../ui/chip';
import { tutorStrings } from './strings';
import { TutorSheet } from './tutor-sheet';
import type { Subject } from './use-conversation';

interface Props {
  subject: Subject;
  /** The student has been shown an answer about the question in hand. */
  onHelped: () => void;
}

export function TutorChip(props: Props): ReactNode {
  const t = useStrings(tutorStrings);
  // Once opened, the sheet stays mounted: closing it must not lose a question on its way.
  const [state, setState] = useState<'unused' | 'open' | 'closed'>('unused');
  return (
    <>
      <Chip icon={Sparkles} label={t.ask} onPress={() => setState('open')} />
      {state !== 'unused' && <TutorSheet {...props} visible={state === 'open'} onClose={() => setState('closed')} />}
    </>
  );
}
