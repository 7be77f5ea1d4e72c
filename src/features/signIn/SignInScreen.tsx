import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ScrollScreen } from '@/components/common/Screen';
import { useHardwareBack } from '@/components/common/useHardwareBack';
import { Column } from '@/components/ui/Layout';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Logo } from './Logo';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  useHardwareBack(isCodeSent, () => setIsCodeSent(false));

  return (
    <ScrollScreen background="contentBackground">
      <Column gap="xl" style={styles.content}>
        <Logo />
        {isCodeSent ? (
          <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
        ) : (
          <EmailStep
            initialEmail={email}
            onCodeSent={(sentTo) => {
              setEmail(sentTo);
              setIsCodeSent(true);
            }}
          />
        )}
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 56, paddingHorizontal: 8 } });
