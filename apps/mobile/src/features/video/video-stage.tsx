import type { Video } from '@cahier/core/content/items';
import { useIsFocused } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { VideoPlayer } from '../../platform/video-player';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { videoStrings } from './strings';

/** YouTube's terms set this floor, which 16:9 misses on a small phone. */
const MIN_HEIGHT = 200;

/** The player sends data to YouTube as soon as it loads, so a local poster stands in for it until the student agrees. */
export function VideoStage({ video: { videoId, title } }: { video: Pick<Video, 'videoId' | 'title'> }): ReactNode {
  const t = useStrings(videoStrings);
  const { colors } = useTheme();
  const [playing, setPlaying] = useState(false);
  const [width, setWidth] = useState(0);
  const height = Math.max(MIN_HEIGHT, (width * 9) / 16);
  // A screen stays mounted under the next one, where it would go on talking.
  if (!useIsFocused() && playing) setPlaying(false);

  return (
    <>
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.stage, { height, backgroundColor: colors.inkTint }]}
      >
        {playing ? (
          <VideoPlayer videoId={videoId} title={title} height={height} onError={() => showToast(t.failed, 'error')} />
        ) : (
          <Touchable onPress={() => setPlaying(true)} style={styles.poster}>
            <View style={[styles.disc, { backgroundColor: colors.ink }]}>
              <Icon icon={Play} size={28} color="onInk" />
            </View>
            <Text variant="strong" color="ink">
              {t.play}
            </Text>
          </Touchable>
        )}
      </View>
      {playing ? (
        <Button
          variant="quiet"
          icon={ExternalLink}
          label={t.openOutside}
          onPress={() => void Linking.openURL(`https://www.youtube.com/watch?v=${videoId}`)}
        />
      ) : (
        <Notice icon={Info} tone="plain" title={t.privacy} message={t.privacyBody} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { borderRadius: radius.lg, overflow: 'hidden' },
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, outlineOffset: -3 },
  disc: { padding: space.xl, borderRadius: radius.pill },
});
