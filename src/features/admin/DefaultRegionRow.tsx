import { useMutation, useQuery } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';

import { getErrorMessage } from '@/api/errors';
import { setDefaultRegion } from '@/api/generated';
import { pickOption } from '@/components/ui/pickOption';
import { SectionRow } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toasts';
import { regionsQuery } from '@/features/calls/regions';

export function DefaultRegionRow() {
  const { data: regions, refetch } = useQuery(regionsQuery);
  const saving = useMutation({
    mutationFn: (regionId: string) => setDefaultRegion({ body: { regionId } }),
    onSuccess: () => refetch(),
  });

  async function changeRegion() {
    const { data, error } = await refetch();
    if (!data) return showToast(getErrorMessage(error), 'error');
    const regionId = await pickOption(
      'Default region',
      data.items.map(({ id, name }) => ({ value: id, label: name })),
      data.defaultRegion,
      'A call connects through the region nearest to the phone, and through this one when that can’t be measured.',
    );
    if (regionId) saving.mutate(regionId);
  }

  if (regions?.items.length === 0) {
    return <SectionRow icon={Globe} label="Default region" value="Calling isn’t set up" />;
  }
  return (
    <SectionRow
      icon={Globe}
      label="Default region"
      value={regions?.items.find(({ id }) => id === regions.defaultRegion)?.name}
      disabled={saving.isPending}
      onPress={changeRegion}
    />
  );
}
