import { useQuery } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { CallbackCheckResponse, RequestKind } from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { showDialog } from '@/components/ui/dialogs';
import { Row } from '@/components/ui/Layout';
import { usePlaceCall } from '@/features/calls/usePlaceCall';
import { formatPhoneNumber } from '@/lib/phoneNumbers';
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
  const { phoneOnFile, contactName } = check;
  const promptDismissal = () =>
    showDialog('Dismiss without a call?', (close) => (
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
          {phoneOnFile && (
            <Button
              label="Call to verify"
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

function describeCheck({ kind, phoneOnFile }: CallbackCheckResponse): string {
  const request = REQUEST_LABELS[kind];
  return phoneOnFile
    ? `Before you ${request}, confirm the request at ${formatPhoneNumber(phoneOnFile)}.`
    : `A number that wasn’t on file asked to ${request}. Call the client at a number you trust.`;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md },
  actions: { marginVertical: spacing.xs },
});
