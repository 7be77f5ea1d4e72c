import type { QueryClient } from '@tanstack/react-query';

import { dismissCallbackCheck } from '@/api/generated';
import { ReasonForm } from '@/components/common/ReasonForm';
import { showDialog } from '@/components/ui/dialogs';
import { refetchCachedQueries } from '@/sync/cacheUpdates';

import { callbackChecksQuery } from './queries';

export function promptDismissal(queryClient: QueryClient, checkId: string): Promise<void> {
  return showDialog<void>('Dismiss without verifying?', (close) => (
    <ReasonForm
      placeholder="Confirmed in person today"
      hint="Your firm’s admins see this, with your name and the time."
      requiredMessage="Say why no call is needed."
      submitLabel="Dismiss warning"
      saveReason={async (reason) => {
        await dismissCallbackCheck({ path: { callback_check_id: checkId }, body: { reason } });
        refetchCachedQueries(queryClient, callbackChecksQuery.queryKey);
        close();
      }}
    />
  ));
}
