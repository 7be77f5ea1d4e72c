import { useQuery } from '@tanstack/react-query';

import type { AutomationType } from '@/api/generated';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StackHeader } from '@/components/ui/headers';

import { AutomationForm } from './AutomationForm';
import { AUTOMATION_LABELS } from './labels';
import { automationsQuery } from './queries';

/** Edits the user's automation of `type`, or creates it. */
export function AutomationScreen({ type }: { type: AutomationType }) {
  const query = useQuery(automationsQuery);
  const header = <StackHeader title={AUTOMATION_LABELS[type].label} />;
  if (!query.data) {
    return (
      <ScrollScreen header={header}>
        <QueryPlaceholder query={query} />
      </ScrollScreen>
    );
  }
  const automation = query.data.find((item) => item.type === type);
  return <AutomationForm header={header} type={type} automation={automation} />;
}
