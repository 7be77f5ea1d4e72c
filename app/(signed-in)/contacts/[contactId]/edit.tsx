import { useLocalSearchParams } from 'expo-router';

import { EditContactScreen } from '@/features/contacts/ContactFormScreens';

export default function EditContactRoute() {
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  return <EditContactScreen key={contactId} contactId={contactId} />;
}
