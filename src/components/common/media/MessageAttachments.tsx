import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { getBubbleSurface, getBubbleTextColor, type BubbleVariant } from '../messages/bubbleStyle';
import { useFetchAttachmentUri, type Attachment } from './attachment';
import { AttachmentRow } from './attachmentRows';
import { MediaViewer } from './MediaViewer';
import { Thumbnail } from './Thumbnail';
import { VideoPlayer } from './VideoPlayer';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

interface MessageAttachmentsProps {
  /** A message's `attachments`, or an outbox entry's. */
  attachments: readonly Attachment[] | undefined;
  variant: BubbleVariant;
  onOpenMenu?(): void;
}

/** For the `attachments` of a MessageBubble. */
export function MessageAttachments({ attachments, variant, onOpenMenu }: MessageAttachmentsProps) {
  const colors = useColors();
  return attachments?.map((attachment) =>
    attachment.kind === 'image' || attachment.kind === 'video' ? (
      <VisualAttachment key={attachment.id} attachment={attachment} onOpenMenu={onOpenMenu} />
    ) : (
      <View key={attachment.id} style={[styles.bubble, getBubbleSurface(variant, colors)]}>
        <AttachmentRow
          attachment={attachment}
          color={getBubbleTextColor(variant)}
          onLongPress={onOpenMenu}
        />
      </View>
    ),
  );
}

function VisualAttachment({
  attachment,
  onOpenMenu,
}: {
  attachment: Attachment;
  onOpenMenu?(): void;
}) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const videoUri = useMutation({ mutationFn: useFetchAttachmentUri(attachment) });
  const { width, height } = attachment;
  const naturalRatio = width && height ? width / height : 1;
  const aspectRatio = Math.min(Math.max(naturalRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <View style={[styles.bubble, { aspectRatio }]}>
      {videoUri.data ? (
        <VideoPlayer uri={videoUri.data} />
      ) : (
        <Thumbnail
          attachment={attachment}
          onPress={() => (attachment.kind === 'video' ? videoUri.mutate() : setIsViewerOpen(true))}
          onLongPress={onOpenMenu}
          style={styles.thumbnail}
        />
      )}
      {isViewerOpen && (
        <MediaViewer attachment={attachment} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { width: 252, maxWidth: '84%', borderRadius: radius.card, overflow: 'hidden' },
  thumbnail: { flex: 1 },
});
