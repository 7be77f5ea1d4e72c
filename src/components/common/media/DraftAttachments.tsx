import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/context';
import { deleteAttachmentFiles, unlistAttachments, type LocalAttachment } from '@/sync/attachments';
import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AttachmentRow } from './attachmentRows';
import { formatFileSize } from './format';
import { MediaViewer } from './MediaViewer';
import { Thumbnail } from './Thumbnail';
import { useDraftAttachments, useIsPreparingAttachments } from './useDraftAttachments';

/** For the `header` of a Composer: the attachments to review or remove before sending. */
export function DraftAttachments({ threadId }: { threadId: string }) {
  const colors = useColors();
  const attachments = useDraftAttachments(threadId);
  const isPreparing = useIsPreparingAttachments(threadId);
  const listRef = useRef<ScrollView>(null);
  if (attachments.length === 0 && !isPreparing) return null;
  return (
    <ScrollView
      ref={listRef}
      // Keeps the latest attachment in view.
      onContentSizeChange={() => listRef.current?.scrollToEnd()}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.listContent}
    >
      {attachments.map((attachment) => (
        <DraftAttachment key={attachment.id} attachment={attachment} />
      ))}
      {isPreparing && (
        <Row role="status" style={styles.preparing}>
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
          <Text variant="secondary" color="textSecondary">
            Preparing attachment…
          </Text>
        </Row>
      )}
    </ScrollView>
  );
}

function DraftAttachment({ attachment }: { attachment: LocalAttachment }) {
  const colors = useColors();
  const { fileStorage } = useServices();

  async function removeAttachment() {
    await unlistAttachments([attachment]);
    await deleteAttachmentFiles(fileStorage, [attachment]);
  }

  return (
    <View style={[styles.attachment, { backgroundColor: colors.groupedBackground }]}>
      <View style={styles.content}>
        {attachment.kind === 'image' || attachment.kind === 'video' ? (
          <VisualDraft attachment={attachment} />
        ) : (
          <AttachmentRow attachment={attachment} color="textPrimary" />
        )}
      </View>
      <IconButton
        icon={X}
        label={`Remove ${attachment.fileName}`}
        color="textSecondary"
        onPress={removeAttachment}
      />
    </View>
  );
}

function VisualDraft({ attachment }: { attachment: LocalAttachment }) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <View style={styles.visual}>
      <Thumbnail
        attachment={attachment}
        onPress={() => setIsViewerOpen(true)}
        style={styles.thumbnail}
      />
      <View style={styles.content}>
        <Text variant="secondary" font="medium">
          {attachment.kind === 'video' ? 'Video' : 'Photo'}
        </Text>
        <Text variant="caption">{formatFileSize(attachment.sizeBytes)}</Text>
      </View>
      {isViewerOpen && (
        <MediaViewer attachment={attachment} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 184 },
  listContent: { gap: spacing.xs, padding: spacing.xs },
  preparing: { padding: spacing.sm },
  attachment: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.input },
  content: { flex: 1 },
  visual: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  thumbnail: { width: 80, height: 56, borderRadius: spacing.sm },
});
