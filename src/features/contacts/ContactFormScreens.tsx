import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { createContact, updateContact } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { navigateBack, StackHeader } from '@/components/ui/headers';

import { ContactForm } from './ContactForm';
import { getContactHref } from './navigation';
import { createContactQuery } from './queries';

export function NewContactScreen() {
  const [id] = useState(randomUUID);
  return (
    <ScrollScreen header={<StackHeader title="New contact" />}>
      <ContactForm
        saveContact={(values) => createContact({ body: { id, ...values } })}
        onSaved={(contact) => router.replace(getContactHref(contact.id))}
      />
    </ScrollScreen>
  );
}

export function EditContactScreen({ contactId }: { contactId: string }) {
  const contactQuery = useQuery(createContactQuery(useQueryClient(), contactId));
  return (
    <ScrollScreen header={<StackHeader title="Edit contact" />}>
      <QueryContent query={contactQuery}>
        {(contact) => (
          <ContactForm
            contact={contact}
            saveContact={(body) => updateContact({ path: { contact_id: contactId }, body })}
            onSaved={navigateBack}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
