import BookOpen from 'lucide-react-native/icons/book-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { Notice } from '../../ui/notice';
import { PageTitle } from '../../ui/page-title';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { ExpiredSession } from '../account/expired-session';
import { DailyCard } from '../coach/daily-card';
import { DatesAhead } from '../coach/dates-ahead';
import { useStudent } from '../coach/use-student';
import { NotReady } from '../content/not-ready';
import { contentStrings } from '../content/strings';
import { useCourse } from '../content/use-course';
import { SearchButton } from '../search/search-box';
import { ChapterList } from './chapter-list';
import { FirstStep } from './first-step';
import { HomeHeading } from './home-heading';
import { Resume } from './resume';
import { homeStrings } from './strings';

export function HomeScreen(): ReactNode {
  const t = useStrings(homeStrings);
  const online = useOnline();
  return (
    <Screen>
      <PageTitle />
      <HomeHeading />
      {!online && <Notice icon={WifiOff} tone="warning" title={t.offline} message={t.offlineBody} />}
      <ExpiredSession />
      <SearchButton />
      <Course />
    </Screen>
  );
}

function Course(): ReactNode {
  const t = useStrings(homeStrings);
  const { comingSoon } = useStrings(contentStrings);
  const course = useCourse();
  const student = useStudent();
  if (course.status !== 'ready') return <NotReady {...course} />;
  if (course.data.length === 0) return <EmptyState icon={BookOpen} title={comingSoon} message={t.comingSoonBody} />;
  return (
    <>
      <DailyCard student={student} otherwise={<FirstStep chapters={course.data} />} />
      <Resume />
      <DatesAhead student={student} />
      <ChapterList chapters={course.data} student={student} />
    </>
  );
}
