import { useMutation, useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { listDevices, revokeDevice, type DeviceResponse } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { Badge } from '@/components/ui/Badge';
import { confirmAction } from '@/components/ui/dialogs';
import { StackHeader } from '@/components/ui/headers';
import { Section, SectionRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { formatDayAndTime } from '@/lib/dates';
import { fetchAllPages, TEMPORARY_QUERY } from '@/sync/pagedQuery';

const getDeviceName = (device: DeviceResponse) => device.name ?? 'Unknown device';

export function DevicesScreen() {
  const devicesQuery = useQuery({
    queryKey: ['devices'],
    queryFn: ({ signal }) => fetchAllPages((cursor) => listDevices({ query: { cursor }, signal })),
    staleTime: 0,
    ...TEMPORARY_QUERY,
  });
  const revocation = useMutation({
    mutationFn: (device: DeviceResponse) => revokeDevice({ path: { session_id: device.id } }),
    onSuccess(_result, device) {
      showToast(`${getDeviceName(device)} signed out`);
      return devicesQuery.refetch();
    },
  });

  async function confirmRevocation(device: DeviceResponse) {
    const isConfirmed = await confirmAction({
      title: `Sign out ${getDeviceName(device)}?`,
      message: 'It stops getting your calls and messages right away.',
      confirmLabel: 'Sign out device',
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate(device);
  }

  return (
    <ScrollScreen header={<StackHeader title="Signed-in devices" />}>
      <QueryContent query={devicesQuery}>
        {(devices) => (
          <Section footer="Sign out any device that you’ve lost or don’t recognize.">
            {devices.map((device) => (
              <SectionRow
                key={device.id}
                icon={Smartphone}
                label={getDeviceName(device)}
                description={`Signed in: ${formatDayAndTime(device.signedInAt)}`}
                value={<DeviceAction isCurrent={device.isCurrent} />}
                hasChevron={false}
                disabled={revocation.isPending}
                onPress={device.isCurrent ? undefined : () => confirmRevocation(device)}
              />
            ))}
          </Section>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function DeviceAction({ isCurrent }: { isCurrent: boolean }) {
  if (isCurrent) return <Badge icon={Check} label="This device" color="accentSuccess" />;
  return (
    <Text variant="secondary" font="medium" color="accentDanger">
      Sign out
    </Text>
  );
}
