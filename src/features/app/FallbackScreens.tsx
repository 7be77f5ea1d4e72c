import { router, type ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/ui/placeholders';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <FallbackScreen
      icon={TriangleAlert}
      title="Something went wrong"
      description="Your messages are safe."
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}

export function NotFoundScreen() {
  return (
    <FallbackScreen
      icon={Compass}
      title="This link doesn’t lead anywhere"
      action={{ label: 'Go to Inbox', onPress: () => router.dismissTo('/') }}
    />
  );
}

function FallbackScreen(props: ComponentProps<typeof EmptyState>) {
  return (
    <Screen>
      <View style={styles.content}>
        <EmptyState {...props} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, justifyContent: 'center' } });
