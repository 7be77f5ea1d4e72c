import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { use, useState } from 'react';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/placeholders';
import { AreModalsHiddenContext } from '@/components/ui/modalVisibility';
import { HeaderTextGroup, Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { ColorSchemeContext, useColors } from '@/theme/useColors';

import { useAttachmentUris, useShareAttachment, type Attachment } from './attachment';
import { VideoPlayer } from './VideoPlayer';
import { ZoomableImage } from './ZoomableImage';

interface MediaViewerProps {
  attachment: Attachment;
  onClose(): void;
}

/** Shows a photo or video on the whole screen while it is mounted. */
export function MediaViewer({ attachment, onClose }: MediaViewerProps) {
  const insets = useSafeAreaInsets();
  const { isSharing, errorMessage, shareAttachment } = useShareAttachment(attachment);
  const title = attachment.kind === 'video' ? 'Video' : 'Photo';
  if (use(AreModalsHiddenContext)) return null;
  return (
    <Modal aria-label={title} animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <ColorSchemeContext value="dark">
        <StatusBar style="light" />
        <GestureHandlerRootView
          style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <HeaderTextGroup style={styles.header}>
            <IconButton icon={X} label="Close" onPress={onClose} />
            <Text role="heading" variant="title">
              {title}
            </Text>
            <IconButton icon={Share} label="Share" disabled={isSharing} onPress={shareAttachment} />
          </HeaderTextGroup>
          {/* A toast would be hidden behind this modal. */}
          {errorMessage && <Banner icon={CircleAlert} color="accentDanger" title={errorMessage} />}
          <View style={styles.content}>
            <ViewerContent attachment={attachment} />
          </View>
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </Modal>
  );
}

function ViewerContent({ attachment }: { attachment: Attachment }) {
  const colors = useColors();
  const { data: uris, isError, refetch } = useAttachmentUris(attachment);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  if (hasImageFailed || (isError && !uris)) {
    const reloadAttachment = () => refetch().then(() => setHasImageFailed(false));
    return (
      <EmptyState
        icon={CircleAlert}
        title="Couldn’t load this"
        description="Check your connection and try again."
        action={{ label: 'Retry', onPress: reloadAttachment }}
      />
    );
  }
  if (!uris) return <ActivityIndicator aria-label="Loading" color={colors.textSecondary} />;
  if (attachment.kind === 'video') return <VideoPlayer uri={uris.url} />;
  return (
    <ZoomableImage
      uri={uris.url}
      placeholderUri={uris.thumbnailUrl}
      onError={() => setHasImageFailed(true)}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
