import { useMutation } from '@tanstack/react-query';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useWindowDimensions } from 'react-native';

import { pickOption } from '@/components/ui/pickOption';
import { Section, SectionRow } from '@/components/ui/Section';

import { saveDeviceSettings, useDeviceSettings } from './deviceSettings';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySection() {
  const { fontScale } = useWindowDimensions();
  const appearance = useDeviceSettings((settings) => settings.appearance);
  const { mutate: saveSettings } = useMutation({ mutationFn: saveDeviceSettings });

  async function changeAppearance() {
    const chosenAppearance = await pickOption('Appearance', APPEARANCE_OPTIONS, appearance);
    if (chosenAppearance) saveSettings({ appearance: chosenAppearance });
  }

  return (
    <Section title="Display" footer="Text size follows your phone’s display settings.">
      <SectionRow
        icon={SunMoon}
        label="Appearance"
        value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
        onPress={changeAppearance}
      />
      <SectionRow icon={ALargeSmall} label="Text size" value={`${Math.round(fontScale * 100)}%`} />
    </Section>
  );
}
