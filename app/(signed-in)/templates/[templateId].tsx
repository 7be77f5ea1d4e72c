import { useLocalSearchParams } from 'expo-router';

import { TemplateScreen } from '@/features/templates/TemplateScreen';

export default function TemplateRoute() {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return <TemplateScreen key={templateId} templateId={templateId} />;
}
