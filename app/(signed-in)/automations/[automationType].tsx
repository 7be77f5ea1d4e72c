import { Redirect, useLocalSearchParams } from 'expo-router';

import { AutomationScreen } from '@/features/automations/AutomationScreen';
import { AUTOMATION_TYPES } from '@/features/automations/labels';

export default function AutomationRoute() {
  const { automationType } = useLocalSearchParams<{ automationType: string }>();
  const type = AUTOMATION_TYPES.find((knownType) => knownType === automationType);
  return type ? <AutomationScreen key={type} type={type} /> : <Redirect href="/automations" />;
}
