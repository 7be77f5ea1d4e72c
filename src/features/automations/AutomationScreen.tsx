import { useQuery } from '@tanstack/react-query';

import type { AutomationType } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';

import { AutomationForm } from './AutomationForm';
import { AUTOMATION_LABELS } from './labels';
import { automationsQuery } from './queries';

/** Edits the user's automation of `type`, or creates it. */
export function AutomationScreen({ type }: { type: AutomationType }) {
  const query = useQuery(automationsQuery);
  return (
    <ScrollScreen header={<StackHeader title={AUTOMATION_LABELS[type].label} />}>
      <QueryContent query={query}>
        {(automations) => (
          <AutomationForm type={type} automation={automations.find((item) => item.type === type)} />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
