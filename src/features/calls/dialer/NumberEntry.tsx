import Delete from 'lucide-react-native/icons/delete';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { TextInput } from '@/components/ui/TextInput';
import { showToast } from '@/components/ui/toasts';
import { parsePhoneNumber } from '@/lib/phoneNumbers';
import type { CallParty } from '@/services/systemCalls';
import { fontFamilies, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Keypad } from '../Keypad';
import { useKeySize } from '../sizes';
import { usePlaceCall } from '../usePlaceCall';
import { ContactMatches } from './ContactMatches';
import { cleanDialedNumber, formatDialedNumber, isEmergencyNumber } from './dialedNumbers';

function openPhoneDialer(dialedNumber: string): void {
  Linking.openURL(`tel:${dialedNumber}`).catch(() =>
    showToast(`This device can’t place phone calls. Dial ${dialedNumber} on a phone.`, 'error'),
  );
}

/** The keypad, below the contacts that match the dialed digits. */
export function NumberEntry() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keySize = useKeySize();
  const [dialedNumber, setDialedNumber] = useState('');
  const [error, setError] = useState<string>();
  const { placeCall, isDisabled } = usePlaceCall();
  const isEmergency = isEmergencyNumber(dialedNumber);
  const keyFrame = { width: keySize, height: keySize };

  function changeNumber(text: string) {
    setError(undefined);
    setDialedNumber(cleanDialedNumber(text));
  }

  async function callParty(party: CallParty) {
    if (await placeCall(party)) changeNumber('');
  }

  function callNumber() {
    if (isEmergency) return openPhoneDialer(dialedNumber);
    const phone = parsePhoneNumber(dialedNumber);
    if (phone) void callParty({ phone });
    else setError('Enter the full number, with its area code.');
  }

  return (
    <>
      <View style={styles.matches}>
        <ContactMatches search={dialedNumber.replace(/\D/g, '')} onCall={callParty} />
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
        {isEmergency && (
          <Text variant="secondary" color="textSecondary" align="center">
            {dialedNumber} opens your phone’s own dialer
          </Text>
        )}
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
    </>
  );
}

const styles = StyleSheet.create({
  matches: { flex: 1 },
  pad: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg, borderTopWidth: 1 },
  number: { alignSelf: 'stretch', minHeight: 48, marginTop: spacing.sm, textAlign: 'center' },
  digits: { fontFamily: fontFamilies.mono, fontSize: 26 },
  actions: { flexDirection: 'row', gap: spacing.xxl },
});
