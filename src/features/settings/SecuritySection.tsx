import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';

import { Section, SectionRow, SwitchRow } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toasts';
import { useServices } from '@/services/context';

import { saveDeviceSettings, useDeviceSettings } from './deviceSettings';

export function SecuritySection() {
  const { biometrics } = useServices();
  const isAppLockOn = useDeviceSettings((settings) => settings.isAppLockOn);
  const lockChange = useMutation({
    async mutationFn(isOn: boolean) {
      const isAvailable = await biometrics.isAvailable();
      if (isOn && !isAvailable) {
        return showToast('Set up a passcode or fingerprint on this phone first.', 'error');
      }
      if (isAvailable && !(await biometrics.authenticate('Change the app lock'))) return;
      await saveDeviceSettings({ isAppLockOn: isOn });
    },
  });
  return (
    <Section
      title="Security"
      footer="App lock asks for your face, fingerprint or passcode after a minute away. You can always answer a call."
    >
      <SwitchRow
        icon={Lock}
        label="App lock"
        isOn={isAppLockOn}
        disabled={lockChange.isPending}
        onChange={lockChange.mutate}
      />
      <SectionRow
        icon={TabletSmartphone}
        label="Signed-in devices"
        onPress={() => router.push('/settings/devices')}
      />
    </Section>
  );
}
