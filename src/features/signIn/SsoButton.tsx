import { useMutation, useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';

import { getErrorMessage } from '@/api/errors';
import { completeSso, getSsoStatus, startSso } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/TextField';
import { useServices } from '@/services/context';
import { TEMPORARY_QUERY } from '@/sync/pagedQuery';
import { startSession } from '@/sync/session';

/** Hidden if the server has no identity provider. */
export function SsoButton() {
  const { secureStorage, deviceName, openAuthSession } = useServices();
  const statusQuery = useQuery({
    queryKey: ['ssoStatus'],
    queryFn: () => getSsoStatus(),
    networkMode: 'always',
    ...TEMPORARY_QUERY,
  });
  const signIn = useMutation({
    async mutationFn() {
      const { authorizationUrl, returnUrl, attemptToken } = await startSso();
      const callbackUrl = await openAuthSession(authorizationUrl, returnUrl);
      if (callbackUrl === null) return 'canceled';
      const parameters = new URL(callbackUrl).searchParams;
      const code = parameters.get('code');
      if (!code) return 'refused';
      const state = parameters.get('state') ?? '';
      const { token, user } = await completeSso({
        body: { attemptToken, code, state, deviceName },
      });
      await startSession(secureStorage, { token, userId: user.id });
      return 'signedIn';
    },
    // The error is shown below the button instead of in a toast.
    onError() {},
  });

  // After a failed status request the button stays, so that it can report the cause.
  if (statusQuery.isPending || statusQuery.data?.isAvailable === false) return null;
  return (
    <>
      <Button
        label="Sign in with SSO"
        icon={KeyRound}
        variant="secondary"
        isBusy={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      {signIn.error && <FieldError message={getErrorMessage(signIn.error)} />}
      {signIn.data === 'refused' && (
        <FieldError message="Your firm’s sign-in didn’t let you in. Try again, or use a code." />
      )}
    </>
  );
}
