import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { ColorSchemeContext } from '@/theme/useColors';

import { releaseAudioFocus, requestAudioFocus } from './audioFocus';

/** Fills its parent, and starts playing when it mounts. */
export function VideoPlayer({ uri }: { uri: string }) {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    const pause = () => player.pause();
    const subscription = player.addListener('playingChange', ({ isPlaying }) => {
      if (isPlaying && !requestAudioFocus(pause)) pause();
    });
    if (requestAudioFocus(pause)) player.play();
    return () => {
      subscription.remove();
      releaseAudioFocus(pause);
    };
  }, [player]);

  return (
    <View style={styles.frame}>
      {status === 'error' ? (
        <ColorSchemeContext value="dark">
          <Text role="alert" variant="secondary" align="center" style={styles.error}>
            Couldn’t play this video.
          </Text>
        </ColorSchemeContext>
      ) : (
        <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', backgroundColor: 'black' },
  video: { width: '100%', height: '100%' },
  error: { padding: spacing.md },
});
