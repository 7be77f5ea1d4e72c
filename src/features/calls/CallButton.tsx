import Phone from 'lucide-react-native/icons/phone';
import type { ComponentProps } from 'react';

import { Button, IconButton } from '@/components/ui/Button';
import type { CallParty } from '@/services/systemCalls';

import { getPartyName } from './labels';
import { usePlaceCall } from './usePlaceCall';

interface CallButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'style'> {
  party: CallParty;
  /** Without a label, the button is an icon. */
  label?: string;
}

export function CallButton({ party, label, ...props }: CallButtonProps) {
  const { placeCall, isDisabled } = usePlaceCall();
  const Control = label ? Button : IconButton;
  return (
    <Control
      {...props}
      icon={Phone}
      label={label ?? `Call ${getPartyName(party)}`}
      disabled={isDisabled}
      onPress={() => placeCall(party)}
    />
  );
}
