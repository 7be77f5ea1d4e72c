import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { createContact, updateContact } from '@/api/generated';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { navigateBack, StackHeader } from '@/components/ui/headers';

import { ContactForm } from './ContactForm';
import { getContactHref } from './navigation';
import { createContactQuery } from './queries';
import { isPhoneFragment } from './useContactSearch';

/** `search` is the name or number that the contact list did not find. */
export function NewContactScreen({ search = '' }: { search?: string }) {
  const [id] = useState(randomUUID);
  return (
    <ContactForm
      header={<StackHeader title="New contact" />}
      initialValues={isPhoneFragment(search) ? { phone: search } : { name: search }}
      saveContact={(values) => createContact({ body: { id, ...values } })}
      onSaved={(contact) => router.replace(getContactHref(contact.id))}
    />
  );
}

export function EditContactScreen({ contactId }: { contactId: string }) {
  const contactQuery = useQuery(createContactQuery(useQueryClient(), contactId));
  const header = <StackHeader title="Edit contact" />;
  if (!contactQuery.data) {
    return (
      <ScrollScreen header={header}>
        <QueryPlaceholder query={contactQuery} />
      </ScrollScreen>
    );
  }
  return (
    <ContactForm
      header={header}
      contact={contactQuery.data}
      saveContact={(body) => updateContact({ path: { contact_id: contactId }, body })}
      onSaved={navigateBack}
    />
  );
}
