import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { VideoScreen } from '../../features/video/video-screen';

export default function VideoRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VideoScreen key={id} itemId={id} />;
}
