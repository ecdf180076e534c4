import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { deferred } from '../../features/shell/deferred';

const VideoScreen = deferred('VideoScreen');

export default function VideoRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VideoScreen key={id} itemId={id} />;
}
