import { useQuery, useQueryClient } from '@tanstack/react-query';

import { setTeamHours } from '@/api/generated';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';
import { currentTeamQuery } from '@/features/account/queries';

import { HoursForm } from './HoursForm';

export function TeamHoursScreen() {
  const queryClient = useQueryClient();
  const teamQuery = useQuery(currentTeamQuery);
  const team = teamQuery.data;
  const header = <StackHeader title="Team hours" />;
  if (!team) {
    return (
      <ScrollScreen header={header}>
        <QueryPlaceholder query={teamQuery} />
      </ScrollScreen>
    );
  }
  return (
    <HoursForm
      header={header}
      description="Outside these hours, texts get each advisor’s auto reply, and the receptionist answers for everyone without hours of their own."
      initialValues={{
        businessHours: team.businessHours,
        timezone: team.timezone,
        followsTeam: false,
      }}
      timezoneFooter="The hours follow daylight saving time in this time zone."
      saveHours={async ({ businessHours, timezone }) => {
        const savedTeam = await setTeamHours({ body: { businessHours, timezone } });
        queryClient.setQueryData(currentTeamQuery.queryKey, savedTeam);
      }}
    />
  );
}
