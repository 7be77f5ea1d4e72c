import { useLocalSearchParams } from 'expo-router';

import { BulkSendScreen } from '@/features/bulkSend/BulkSendScreen';

export default function BulkSendRoute() {
  const { templateId, phones } = useLocalSearchParams<{ templateId: string; phones?: string }>();
  return <BulkSendScreen initialTemplateId={templateId} initialPhones={phones?.split(',') ?? []} />;
}
