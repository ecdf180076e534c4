import { readHistory, type Student, studentOf } from '@cahier/core/coach/student';
import memoizeOne from 'memoize-one';
import { useMemo } from 'react';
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
  const records = useRecords();
  return useMemo(
    () => studentOf({ chapters: chapters ?? [], records, reach, today }, sharedHistory(records.evidence)),
    [chapters, records, reach, today],
  );
}
