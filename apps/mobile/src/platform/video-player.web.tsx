import type { ReactNode } from 'react';
import type { VideoPlayerProps } from './video-player';

export function VideoPlayer({ videoId, title, height }: VideoPlayerProps): ReactNode {
  return (
    <iframe
      title={title}
      src={`https://www.youtube-nocookie.com/embed/${encodeURIComponent(videoId)}?autoplay=1&playsinline=1&rel=0&hl=fr`}
      allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
      referrerPolicy="strict-origin-when-cross-origin"
      style={{ width: '100%', height, border: 0 }}
    />
  );
}
