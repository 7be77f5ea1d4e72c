import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';

import type { ContactResponse } from '@/api/generated';
import { StatusLabel } from '@/components/ui/Badge';
import { currentTeamQuery } from '@/features/account/queries';

/** Whether `contacts` are in the CRM. A firm without a CRM sees nothing. */
export function CrmBadge({ contacts }: { contacts: readonly ContactResponse[] }) {
  const { data: team } = useQuery(currentTeamQuery);
  if (!team?.crmConnected) return null;
  const syncedCount = contacts.filter((contact) => contact.crmExternalId).length;
  if (syncedCount === contacts.length)
    return <StatusLabel icon={CircleCheck} label="CRM synced" color="accentSuccess" />;
  const label = syncedCount === 0 ? 'Not in CRM' : `${syncedCount} of ${contacts.length} in CRM`;
  return <StatusLabel icon={CircleDashed} label={label} />;
}
