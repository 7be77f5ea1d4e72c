import { requestCode, verifyCode } from '@/api/generated';
import { CodeForm } from '@/components/common/CodeForm';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/context';
import { startSession } from '@/sync/session';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { secureStorage, deviceName } = useServices();

  async function signIn(code: string) {
    const { token, user } = await verifyCode({ body: { email, code, deviceName } });
    await startSession(secureStorage, { token, userId: user.id });
  }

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
      <CodeForm
        busyLabel="Signing in"
        verifyCode={signIn}
        resendCode={() => requestCode({ body: { email } })}
      >
        <Button label="Use a different email" variant="plain" onPress={onChangeEmail} />
      </CodeForm>
    </>
  );
}
