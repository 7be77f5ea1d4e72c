import { useLocalSearchParams } from 'expo-router';

import { ExportScreen } from '@/features/compliance/exports/ExportScreen';

export default function ExportRoute() {
  const { exportId } = useLocalSearchParams<{ exportId: string }>();
  return <ExportScreen key={exportId} exportId={exportId} />;
}
