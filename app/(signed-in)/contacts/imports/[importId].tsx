import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/features/contactImports/ImportScreen';

export default function ContactImportRoute() {
  const { importId } = useLocalSearchParams<{ importId: string }>();
  return <ImportScreen key={importId} importId={importId} />;
}
