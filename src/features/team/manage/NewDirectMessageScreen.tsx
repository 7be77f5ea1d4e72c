import { ThreadLayout } from '@/components/common/messages/ThreadLayout';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';

import { useOpenDirectMessage } from '../mutations';
import { TeammateList } from './TeammateList';

export function NewDirectMessageScreen() {
  const opening = useOpenDirectMessage('replace');
  return (
    <Screen header={<StackHeader title="Direct message" />}>
      <ThreadLayout timeline={<TeammateList onPress={opening.mutate} />}>{null}</ThreadLayout>
    </Screen>
  );
}
