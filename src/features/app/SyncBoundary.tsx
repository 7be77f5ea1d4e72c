import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { closeDialog } from '@/components/ui/dialogs';
import { useServices } from '@/services/context';
import type { Session } from '@/sync/session';
import { openUserData } from '@/sync/syncEngine';

import { syncModules } from './syncModules';

/** Renders `children` once the user's stored data is loaded, and syncs it while mounted. */
export function SyncBoundary({ session, children }: { session: Session; children: ReactNode }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<'loading' | 'ready' | Error>('loading');

  useEffect(() => {
    let isMounted = true;
    let stopSync: (() => void) | undefined;
    openUserData({ session, services, queryClient, modules: syncModules }).then((startSync) => {
      if (!isMounted) return;
      stopSync = startSync();
      setStatus('ready');
    }, setStatus);
    return () => {
      isMounted = false;
      closeDialog();
      stopSync?.();
    };
  }, [session, services, queryClient]);

  if (status instanceof Error) throw status;
  return status === 'ready' ? children : null;
}
