import { readHistory, type Student, studentOf } from '@cahier/core/coach/student';
import { useIsFocused } from 'expo-router';
import memoizeOne from 'memoize-one';
import { useMemo, useState } from 'react';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import { useRecords } from '../../data/records/use-records';
import { useToday } from '../../data/use-today';
import { useReach } from './use-reach';

const sharedHistory = memoizeOne(readHistory);

/** Until the catalogue is at hand, the student has no chapters. */
export function useStudent(): Student {
  const chapters = useCatalogue().data?.chapters;
  const reach = useReach();
  const today = useToday();
  // Home and Progress stay mounted under an exercise, and would otherwise plan again after every answer.
  const records = useHeldWhileHidden(useRecords());
  return useMemo(
    () => studentOf({ chapters: chapters ?? [], records, reach, today }, sharedHistory(records.evidence)),
    [chapters, records, reach, today],
  );
}

function useHeldWhileHidden<Value>(value: Value): Value {
  const focused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (focused && held !== value) setHeld(value);
  return focused ? value : held;
}
