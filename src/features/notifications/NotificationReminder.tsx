import { useMutation, useQueryClient } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { useServices } from '@/services/context';

import { PUSH_REGISTRATION_KEY, usePushPermission } from './queries';

interface NotificationReminderProps {
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Shown only while the phone denies notifications. */
export function NotificationReminder({ onDismiss, style }: NotificationReminderProps) {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const permission = usePushPermission();
  const { mutate: openSettings } = useMutation({
    mutationFn: () => push.openSettings(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PUSH_REGISTRATION_KEY }),
  });
  if (permission !== 'denied') return null;
  return (
    <Banner
      icon={BellOff}
      color="accentWarning"
      title="Notifications are off"
      description="You won’t hear about client texts or missed calls while Ledgerline is closed."
      style={style}
    >
      <Row>
        <Chip label="Open settings" onPress={() => openSettings()} />
        {onDismiss && <Chip label="Not now" onPress={onDismiss} />}
      </Row>
    </Banner>
  );
}
