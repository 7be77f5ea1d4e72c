import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import User from 'lucide-react-native/icons/user';

import type { ContactResponse } from '@/api/generated';
import { IconButton } from '@/components/ui/Button';
import { showMenu } from '@/components/ui/dialogs';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

import { getContactName } from './contactName';
import { getContactHref } from './navigation';
import { cacheContact } from './sync';

/** Opens the details of a conversation's contact, or asks which one in a group. */
export function ContactDetailsButton({ contacts }: { contacts: ContactResponse[] }) {
  const queryClient = useQueryClient();

  function openContact(contact: ContactResponse) {
    // The conversation's copy opens the screen at once, also offline.
    cacheContact(queryClient, contact);
    router.push(getContactHref(contact.id));
  }

  const items = contacts.map((contact) => ({
    label: getContactName(contact),
    description: contact.name ? formatPhoneNumber(contact.phone) : undefined,
    icon: User,
    onPress: () => openContact(contact),
  }));
  return (
    <IconButton
      icon={Info}
      label="Contact details"
      onPress={() => (items.length === 1 ? items[0]?.onPress() : showMenu('Participants', items))}
    />
  );
}
