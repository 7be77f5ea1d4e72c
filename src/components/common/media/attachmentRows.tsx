import FileText from 'lucide-react-native/icons/file-text';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useFetchAttachmentUri, useShareAttachment, type Attachment } from './attachment';
import { AudioPlayer } from './AudioPlayer';
import { formatFileSize } from './format';
import { useAudioPlayback } from './useAudioPlayback';

interface AttachmentRowProps {
  attachment: Attachment;
  color: ColorName;
  onLongPress?(): void;
}

/** An audio player or a file, without a background. */
export function AttachmentRow(props: AttachmentRowProps) {
  return props.attachment.kind === 'audio' ? <AudioRow {...props} /> : <FileRow {...props} />;
}

function AudioRow({ attachment, color, onLongPress }: AttachmentRowProps) {
  const playback = useAudioPlayback(useFetchAttachmentUri(attachment));
  return (
    <View role="group" aria-label="Audio message">
      <AudioPlayer
        playback={playback}
        durationMs={attachment.durationMs ?? 0}
        waveform={attachment.waveform}
        bubbleColor={color}
        onLongPress={onLongPress}
      />
    </View>
  );
}

function FileRow({ attachment, color, onLongPress }: AttachmentRowProps) {
  const colors = useColors();
  const { isSharing, shareAttachment } = useShareAttachment(attachment);
  const size = formatFileSize(attachment.sizeBytes);
  return (
    <Touchable
      aria-label={`Open ${attachment.fileName}, ${size}`}
      aria-busy={isSharing}
      disabled={isSharing}
      onPress={shareAttachment}
      onLongPress={onLongPress}
      style={styles.file}
    >
      {isSharing ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={FileText} size={22} color={color} />
      )}
      <View style={styles.fileText}>
        <Text variant="secondary" font="medium" color={color} numberOfLines={2}>
          {attachment.fileName}
        </Text>
        <Text variant="caption" color={color}>
          {size}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  fileText: { flex: 1 },
});
