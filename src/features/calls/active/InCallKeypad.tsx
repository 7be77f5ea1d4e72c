import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { CompactText } from '@/components/ui/Text';

import { Keypad } from '../Keypad';
import { useCallController } from '../session/context';

export function InCallKeypad({ callId }: { callId: string }) {
  const controller = useCallController();
  const [sentDigits, setSentDigits] = useState('');

  function sendDigit(digit: string) {
    setSentDigits(sentDigits + digit);
    controller.sendDigits(callId, digit);
  }

  return (
    <Column>
      <CompactText font="mono" align="center" ellipsizeMode="head" style={styles.digits}>
        {sentDigits}
      </CompactText>
      <Keypad onKeyPress={sendDigit} />
    </Column>
  );
}

const styles = StyleSheet.create({ digits: { fontSize: 26, lineHeight: 32, minHeight: 32 } });
