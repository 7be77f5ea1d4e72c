import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { OtpInputRef } from 'react-native-otp-entry';

import { getErrorMessage, isTransientError } from '@/api/errors';
import { requestCode, verifyCode } from '@/api/generated';
import { CodeField } from '@/components/common/CodeField';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { useServices } from '@/services/context';
import { startSession } from '@/sync/session';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { secureStorage, deviceName } = useServices();
  const codeFieldRef = useRef<OtpInputRef>(null);
  const verification = useMutation({
    async mutationFn(code: string) {
      const { token, user } = await verifyCode({ body: { email, code, deviceName } });
      await startSession(secureStorage, { token, userId: user.id });
    },
    onError(error) {
      if (!isTransientError(error)) codeFieldRef.current?.clear();
    },
  });
  const resend = useMutation({
    mutationFn: () => requestCode({ body: { email } }),
    onSuccess() {
      verification.reset();
      codeFieldRef.current?.clear();
      showToast('New code sent');
    },
  });
  const { error, isPending, variables: enteredCode } = verification;
  return (
    <>
      <Column gap="sm">
        <Text role="heading" variant="largeTitle">
          Check your email
        </Text>
        <Text color="textSecondary">
          Enter the code we sent to <Text font="medium">{email}</Text>. It’s good for 10 minutes.
        </Text>
      </Column>
      <CodeField
        ref={codeFieldRef}
        error={error && getErrorMessage(error)}
        onFilled={verification.mutate}
      />
      <Column gap="sm">
        {enteredCode && (isPending || isTransientError(error)) ? (
          <Button
            label={isPending ? 'Signing in' : 'Retry'}
            isBusy={isPending}
            onPress={() => verification.mutate(enteredCode)}
          />
        ) : null}
        <Button
          label="Send a new code"
          variant="secondary"
          isBusy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button label="Use a different email" variant="plain" onPress={onChangeEmail} />
      </Column>
    </>
  );
}
