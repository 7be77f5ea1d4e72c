import { useLocalSearchParams } from 'expo-router';

import { NewContactScreen } from '@/features/contacts/ContactFormScreens';

export default function NewContactRoute() {
  const { search } = useLocalSearchParams<{ search?: string }>();
  return <NewContactScreen search={search} />;
}
