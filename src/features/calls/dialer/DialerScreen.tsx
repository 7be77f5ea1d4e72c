import { useQuery, useQueryClient } from '@tanstack/react-query';
import Delete from 'lucide-react-native/icons/delete';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/common/Screen';
import { StatusLabel } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { FieldError } from '@/components/ui/TextField';
import { TextInput } from '@/components/ui/TextInput';
import { showToast } from '@/components/ui/toasts';
import { currentUserQuery } from '@/features/account/queries';
import { formatPhoneNumber, parsePhoneNumber } from '@/lib/phoneNumbers';
import { fontFamilies, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Keypad, useKeySize } from '../Keypad';
import { createLatenciesQuery } from '../regions';
import { usePlaceCall } from '../usePlaceCall';
import { ContactMatches } from './ContactMatches';
import { cleanDialedNumber, formatDialedNumber, isEmergencyNumber } from './dialedNumbers';

function openPhoneDialer(dialedNumber: string): void {
  Linking.openURL(`tel:${dialedNumber}`).catch(() =>
    showToast(`This device can’t place phone calls. Dial ${dialedNumber} on a phone.`, 'error'),
  );
}

export function DialerScreen() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keySize = useKeySize();
  const [dialedNumber, setDialedNumber] = useState('');
  const [error, setError] = useState<string>();
  const { placeCall, isDisabled } = usePlaceCall();
  const businessNumber = useQuery(currentUserQuery).data?.businessNumber;
  // Measured while the user types, so that the call does not wait for it.
  useQuery(createLatenciesQuery(useQueryClient()));
  const isEmergency = isEmergencyNumber(dialedNumber);
  const keyFrame = { width: keySize, height: keySize };

  function changeNumber(text: string) {
    setError(undefined);
    setDialedNumber(cleanDialedNumber(text));
  }

  function callNumber() {
    if (isEmergency) return openPhoneDialer(dialedNumber);
    const phone = parsePhoneNumber(dialedNumber);
    if (phone) void placeCall({ phone });
    else setError('Enter the full number, with its area code.');
  }

  const subtitle = businessNumber && (
    <StatusLabel label={`From ${formatPhoneNumber(businessNumber)}`} />
  );
  return (
    <Screen header={<StackHeader title="New call" subtitle={subtitle} />}>
      <View style={styles.matches}>
        <ContactMatches dialedNumber={dialedNumber} />
      </View>
      <View
        style={[
          styles.pad,
          { borderTopColor: colors.separator, paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <TextInput
          aria-label="Phone number"
          placeholder="Enter a number"
          value={formatDialedNumber(dialedNumber)}
          onChangeText={changeNumber}
          // The keypad replaces the keyboard. The field remains for pasting.
          showSoftInputOnFocus={false}
          maxFontSizeMultiplier={1.2}
          testID="compact-text"
          style={[styles.number, dialedNumber ? styles.digits : null]}
        />
        <FieldError message={error} />
        {isEmergency && <StatusLabel label={`${dialedNumber} opens your phone’s own dialer`} />}
        <Keypad hasPlus onKeyPress={(key) => changeNumber(dialedNumber + key)} />
        <View style={styles.actions}>
          <View style={keyFrame} />
          <IconButton
            icon={Phone}
            label="Call"
            variant="primary"
            disabled={!dialedNumber || (isDisabled && !isEmergency)}
            onPress={callNumber}
            style={keyFrame}
          />
          <IconButton
            icon={Delete}
            label="Delete last digit"
            disabled={!dialedNumber}
            onPress={() => changeNumber(dialedNumber.slice(0, -1))}
            onLongPress={() => changeNumber('')}
            style={keyFrame}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  matches: { flex: 1 },
  pad: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg, borderTopWidth: 1 },
  number: { alignSelf: 'stretch', minHeight: 48, marginTop: spacing.sm, textAlign: 'center' },
  digits: { fontFamily: fontFamilies.mono, fontSize: 26 },
  actions: { flexDirection: 'row', gap: spacing.xxl },
});
