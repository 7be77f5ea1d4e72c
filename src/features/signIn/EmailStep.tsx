import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, isTransientError } from '@/api/errors';
import { requestCode } from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useSessionStore } from '@/sync/session';

import { SsoButton } from './SsoButton';

const emailSchema = z.object({ email: z.string().trim().pipe(z.email('Enter your work email.')) });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  const form = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestCode({ body: { email } }),
    onSuccess: (_result, email) => onCodeSent(email),
    onError: (error) => form.setError('email', { message: getErrorMessage(error) }),
  });
  const submitEmail = form.handleSubmit(({ email }) => codeRequest.mutate(email));
  return (
    <>
      <Column gap="sm">
        <Text role="heading" variant="largeTitle">
          Sign in to Ledgerline
        </Text>
        <Text color="textSecondary">
          Your firm’s calls, client texts and team chat, all on the record.
        </Text>
      </Column>
      <Column>
        {hasSessionExpired && (
          <Banner
            icon={LogOut}
            color="accentWarning"
            title="You were signed out"
            description="Sign in again to continue. Your drafts and unsent messages are kept."
          />
        )}
        <FormTextField
          control={form.control}
          name="email"
          label="Work email"
          placeholder="you@yourfirm.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitEmail}
        />
        <Button
          label={isTransientError(codeRequest.error) ? 'Retry' : 'Email me a code'}
          isBusy={codeRequest.isPending}
          onPress={submitEmail}
        />
        <SsoButton />
      </Column>
      <Text variant="secondary" color="textSecondary">
        Accounts are created by your firm’s administrator.
      </Text>
    </>
  );
}
