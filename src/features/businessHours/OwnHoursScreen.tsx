import { useQuery, useQueryClient } from '@tanstack/react-query';

import { updateCurrentUser } from '@/api/generated';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';
import { currentTeamQuery, currentUserQuery } from '@/features/account/queries';

import { HoursForm } from './HoursForm';

export function OwnHoursScreen() {
  const queryClient = useQueryClient();
  const userQuery = useQuery(currentUserQuery);
  const teamQuery = useQuery(currentTeamQuery);
  const [user, team] = [userQuery.data, teamQuery.data];
  const header = <StackHeader title="Business hours" />;
  if (!user || !team) {
    return (
      <ScrollScreen header={header}>
        <QueryPlaceholder query={user ? teamQuery : userQuery} />
      </ScrollScreen>
    );
  }
  return (
    <HoursForm
      header={header}
      description="Outside your hours, the receptionist answers your calls. Auto replies to texts always follow the team’s hours."
      team={team}
      initialValues={{
        businessHours: user.businessHours ?? team.businessHours,
        timezone: user.timezone,
        followsTeam: user.businessHours === null,
      }}
      timezoneFooter="Your own hours and your automations use this time zone."
      saveHours={async ({ businessHours, timezone, followsTeam }) => {
        const body = { timezone, businessHours: followsTeam ? null : businessHours };
        queryClient.setQueryData(currentUserQuery.queryKey, await updateCurrentUser({ body }));
      }}
    />
  );
}
