import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../features/shell/deferred';

const SearchScreen = deferred('SearchScreen');

export default function SearchRoute(): ReactNode {
  const { q } = useLocalSearchParams<{ q?: string }>();
  return <SearchScreen initialQuery={q} />;
}
