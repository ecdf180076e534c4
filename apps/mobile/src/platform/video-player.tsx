import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import YoutubePlayer from 'react-native-youtube-iframe';

export interface VideoPlayerProps {
  videoId: string;
  title: string;
  height: number;
  onError: () => void;
}

export function VideoPlayer({ videoId, height, onError }: VideoPlayerProps): ReactNode {
  const { ios, android } = Constants.expoConfig ?? {};
  const appId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  // By default the library loads a page from its author's site. YouTube asks for the app's id as the referrer.
  return (
    <YoutubePlayer
      play
      useLocalHTML
      baseUrlOverride={`https://${appId}`}
      videoId={videoId}
      height={height}
      initialPlayerParams={{ rel: false }}
      onError={onError}
    />
  );
}
