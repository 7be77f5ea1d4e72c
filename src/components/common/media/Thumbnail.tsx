import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { CompactText } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius, spacing } from '@/theme/tokens';
import { ColorSchemeContext, useColors } from '@/theme/useColors';

import { useAttachmentUris, type Attachment } from './attachment';
import { formatPlaybackTime } from './format';

/** A button that shows a photo, or a video's first frame and duration. */
export function Thumbnail({
  attachment,
  style,
  ...props
}: TouchableProps & { attachment: Attachment }) {
  const colors = useColors();
  const thumbnailUrl = useAttachmentUris(attachment).data?.thumbnailUrl;
  const isVideo = attachment.kind === 'video';
  const duration = formatPlaybackTime(attachment.durationMs ?? 0);
  return (
    <Touchable
      {...props}
      aria-label={isVideo ? `Play video, ${duration}` : 'View photo'}
      style={[styles.thumbnail, { backgroundColor: colors.controlFill }, style]}
    >
      {!isVideo && <Icon icon={ImageIcon} size={24} color="textSecondary" />}
      {thumbnailUrl && (
        // Not cached on disk, where a client's photo would outlive the session.
        <Image
          accessibilityLabel=""
          source={{ uri: thumbnailUrl }}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isVideo && (
        <ColorSchemeContext value="dark">
          <View style={styles.playBadge}>
            <Icon icon={Play} size={14} />
            <CompactText variant="caption" font="mono">
              {duration}
            </CompactText>
          </View>
        </ColorSchemeContext>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  playBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: 'rgba(0, 0, 0, 0.72)',
  },
});
