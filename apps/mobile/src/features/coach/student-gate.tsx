import type { Student } from '@cahier/core/coach/student';
import type { ReactNode } from 'react';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import { WaitingScreen } from '../content/gates';
import { useStudent } from './use-student';

/** Draws its children once the catalogue is at hand. Until then it is the whole screen, and says why. */
export function StudentGate({ children }: { children: (student: Student) => ReactNode }): ReactNode {
  const catalogue = useCatalogue();
  const student = useStudent();
  return catalogue.status === 'ready' ? children(student) : <WaitingScreen {...catalogue} />;
}
