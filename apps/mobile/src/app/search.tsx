import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SearchScreen } from '../features/search/search-screen';

export default function SearchRoute(): ReactNode {
  const { q } = useLocalSearchParams<{ q?: string }>();
  return <SearchScreen initialQuery={q} />;
}
