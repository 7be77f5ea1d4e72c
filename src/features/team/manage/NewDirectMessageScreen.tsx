import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingArea } from '@/components/common/KeyboardAvoidingArea';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';

import { useOpenDirectMessage } from '../mutations';
import { TeammateList } from './TeammateList';

export function NewDirectMessageScreen() {
  const opening = useOpenDirectMessage('replace');
  const insets = useSafeAreaInsets();
  return (
    <Screen header={<StackHeader title="Direct message" />}>
      <KeyboardAvoidingArea>
        <TeammateList onPress={opening.mutate} bottomInset={insets.bottom} />
      </KeyboardAvoidingArea>
    </Screen>
  );
}
