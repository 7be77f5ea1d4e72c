import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { CompactText } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { ColorSchemeContext } from '@/theme/useColors';

import { releaseAudioFocus, requestAudioFocus } from './audioFocus';

/** Fills its parent, and starts playing when it mounts. */
export function VideoPlayer({ uri }: { uri: string }) {
  // A new key creates a new player, which loads `uri` again.
  const [retryCount, setRetryCount] = useState(0);
  return <Playback key={retryCount} uri={uri} onRetry={() => setRetryCount(retryCount + 1)} />;
}

function Playback({ uri, onRetry }: { uri: string; onRetry(): void }) {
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
          <Column gap="sm" style={styles.error}>
            <CompactText role="alert" variant="secondary" align="center">
              Couldn’t play this video.
            </CompactText>
            <Button label="Retry" onPress={onRetry} />
          </Column>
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
  error: { alignItems: 'center', padding: spacing.sm },
});
