import Ban from 'lucide-react-native/icons/ban';
import type { ComponentProps } from 'react';

import type { ContactResponse } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

import { getContactName } from './contactName';

interface ContactRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  contact: ContactResponse;
}

export function ContactRow({ contact, ...props }: ContactRowProps) {
  return (
    <ListRow
      leading={<Avatar name={contact.name} />}
      title={getContactName(contact)}
      description={contact.name ? formatPhoneNumber(contact.phone) : undefined}
      footer={contact.optedOut && <OptedOutBadge />}
      {...props}
    />
  );
}

export function OptedOutBadge() {
  return <Badge icon={Ban} color="accentDanger" label="Opted out" />;
}
