import { useLocalSearchParams } from 'expo-router';

import { ContactScreen } from '@/features/contacts/details/ContactScreen';

export default function ContactRoute() {
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  return <ContactScreen key={contactId} contactId={contactId} />;
}
