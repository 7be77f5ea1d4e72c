import { router, type ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/ui/placeholders';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        description="Your messages are safe."
        action={{ label: 'Retry', onPress: retry }}
      />
    </Screen>
  );
}

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title="This link doesn’t lead anywhere"
        action={{ label: 'Go to Inbox', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
