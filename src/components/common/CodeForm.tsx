import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import type { OtpInputRef } from 'react-native-otp-entry';

import { getErrorMessage, isTransientError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { showToast } from '@/components/ui/toasts';

import { CodeField } from './CodeField';

interface CodeFormProps {
  busyLabel: string;
  verifyCode(code: string): Promise<unknown>;
  resendCode(): Promise<unknown>;
  /** Further buttons. */
  children: ReactNode;
}

/** Verifies a one-time code as soon as it is complete, and offers a new one. */
export function CodeForm({ busyLabel, verifyCode, resendCode, children }: CodeFormProps) {
  const codeFieldRef = useRef<OtpInputRef>(null);
  const verification = useMutation({
    mutationFn: (code: string) => verifyCode(code),
    onError(error) {
      if (!isTransientError(error)) codeFieldRef.current?.clear();
    },
  });
  const resend = useMutation({
    mutationFn: () => resendCode(),
    onSuccess() {
      verification.reset();
      codeFieldRef.current?.clear();
      showToast('New code sent');
    },
  });
  const { error, isPending, variables: enteredCode } = verification;
  return (
    <>
      <CodeField
        ref={codeFieldRef}
        error={error && getErrorMessage(error)}
        onFilled={verification.mutate}
      />
      <Column gap="sm">
        {enteredCode && (isPending || isTransientError(error)) ? (
          <Button
            label={isPending ? busyLabel : 'Retry'}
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
        {children}
      </Column>
    </>
  );
}
