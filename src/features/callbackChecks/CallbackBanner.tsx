import { useMutation, useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  confirmCallbackCheck,
  type CallbackCheckResponse,
  type RequestKind,
} from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chips';
import { usePlaceCall } from '@/features/calls/usePlaceCall';
import { formatPhoneNumber } from '@/lib/phoneNumbers';
import { refetchCachedQueries } from '@/sync/cacheUpdates';
import { spacing } from '@/theme/tokens';

import { getCheckTitle } from './labels';
import { promptDismissal } from './promptDismissal';
import { callbackChecksQuery, useOpenCallbackCheck } from './queries';

const REQUEST_LABELS: Record<RequestKind, string> = {
  money_movement: 'move money',
  bank_details: 'change bank details',
};

export function CallbackBanner({ conversationId }: { conversationId: string }) {
  const check = useOpenCallbackCheck(conversationId);
  return check ? <CheckBanner check={check} /> : null;
}

function CheckBanner({ check }: { check: CallbackCheckResponse }) {
  const queryClient = useQueryClient();
  const { placeCall, isDisabled } = usePlaceCall();
  // The description is hidden while typing, so that the messages remain in view.
  const isCollapsed = useKeyboardState((keyboard) => keyboard.isVisible);
  const { phoneOnFile, contactName, isCalledBack } = check;
  const confirmation = useMutation({
    mutationFn: () => confirmCallbackCheck({ path: { callback_check_id: check.id } }),
    onSuccess: () => refetchCachedQueries(queryClient, callbackChecksQuery.queryKey),
  });
  return (
    <Banner
      icon={ShieldAlert}
      color="accentWarning"
      title={getCheckTitle(check)}
      description={isCollapsed ? undefined : describeCheck(check)}
      iconButtons={
        <>
          {phoneOnFile && (
            <IconButton
              icon={Phone}
              label={isCalledBack ? 'Call again' : 'Call to verify'}
              variant={isCalledBack ? 'plain' : 'primary'}
              disabled={isDisabled}
              onPress={() => placeCall({ phone: phoneOnFile, name: contactName })}
            />
          )}
          <IconButton
            icon={X}
            label="Dismiss"
            onPress={() => promptDismissal(queryClient, check.id)}
          />
        </>
      }
      style={styles.banner}
    >
      {isCalledBack && !isCollapsed && (
        <ChipRow>
          <Chip
            icon={Check}
            label="Client confirmed"
            disabled={confirmation.isPending}
            onPress={() => confirmation.mutate()}
          />
        </ChipRow>
      )}
    </Banner>
  );
}

function describeCheck({ kind, phoneOnFile, isCalledBack }: CallbackCheckResponse): string {
  if (isCalledBack) return 'Voicemail doesn’t count.';
  const request = REQUEST_LABELS[kind];
  return phoneOnFile
    ? `Call ${formatPhoneNumber(phoneOnFile)} before you ${request}.`
    : `A number that wasn’t on file asked to ${request}. Call one you trust.`;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.md } });
