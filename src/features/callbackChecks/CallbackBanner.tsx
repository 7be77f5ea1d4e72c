import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  confirmCallbackCheck,
  type CallbackCheckResponse,
  type RequestKind,
} from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { showDialog } from '@/components/ui/dialogs';
import { Row } from '@/components/ui/Layout';
import { usePlaceCall } from '@/features/calls/usePlaceCall';
import { formatPhoneNumber } from '@/lib/phoneNumbers';
import { refetchCachedQueries } from '@/sync/cacheUpdates';
import { spacing } from '@/theme/tokens';

import { DismissalForm } from './DismissalForm';
import { callbackChecksQuery } from './queries';

const REQUEST_LABELS: Record<RequestKind, string> = {
  money_movement: 'move money',
  bank_details: 'change bank details',
};

/** The conversation's latest request that still has to be confirmed by phone. */
export function CallbackBanner({ conversationId }: { conversationId: string }) {
  const checks = useQuery(callbackChecksQuery).data;
  const check = checks?.find((each) => each.conversationId === conversationId);
  return check ? <CheckBanner check={check} /> : null;
}

function CheckBanner({ check }: { check: CallbackCheckResponse }) {
  const { placeCall, isDisabled } = usePlaceCall();
  // Only the title stays while typing, so that the messages remain in view.
  const isCollapsed = useKeyboardState((keyboard) => keyboard.isVisible);
  const { phoneOnFile, contactName, isCalledBack } = check;
  const queryClient = useQueryClient();
  const confirmation = useMutation({
    mutationFn: () => confirmCallbackCheck({ path: { callback_check_id: check.id } }),
    onSuccess: () => refetchCachedQueries(queryClient, callbackChecksQuery.queryKey),
  });
  const promptDismissal = () =>
    showDialog('Dismiss without verifying?', (close) => (
      <DismissalForm checkId={check.id} onDone={() => close()} />
    ));
  return (
    <Banner
      icon={ShieldAlert}
      color="accentWarning"
      title="Verify by phone"
      description={isCollapsed ? undefined : describeCheck(check)}
      style={styles.banner}
    >
      {!isCollapsed && (
        <Row style={styles.actions}>
          {isCalledBack && (
            <Button
              label="Client confirmed"
              icon={Check}
              isBusy={confirmation.isPending}
              onPress={() => confirmation.mutate()}
            />
          )}
          {phoneOnFile && (
            <Button
              label={isCalledBack ? 'Call again' : 'Call to verify'}
              variant={isCalledBack ? 'plain' : 'primary'}
              icon={Phone}
              disabled={isDisabled}
              onPress={() => placeCall({ phone: phoneOnFile, name: contactName })}
            />
          )}
          <Button
            label="Dismiss"
            variant={phoneOnFile ? 'plain' : 'primary'}
            onPress={promptDismissal}
          />
        </Row>
      )}
    </Banner>
  );
}

function describeCheck({ kind, phoneOnFile, isCalledBack }: CallbackCheckResponse): string {
  const request = REQUEST_LABELS[kind];
  if (isCalledBack)
    return `On your call, did the client confirm the request to ${request}? Voicemail doesn’t count.`;
  return phoneOnFile
    ? `Before you ${request}, confirm the request at ${formatPhoneNumber(phoneOnFile)}.`
    : `A number that wasn’t on file asked to ${request}. Call the client at a number you trust.`;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md },
  actions: { marginVertical: spacing.xs },
});
