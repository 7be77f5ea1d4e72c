import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';

import type { AutomationResponse, AutomationType } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { Badge, type StatusProps } from '@/components/ui/Badge';
import { StackHeader } from '@/components/ui/headers';
import { EmptyState } from '@/components/ui/placeholders';
import { Section, SectionRow } from '@/components/ui/Section';

import { AUTOMATION_LABELS, AUTOMATION_TYPES, describeSchedule } from './labels';
import { automationsQuery } from './queries';

const ON_STATUS: StatusProps = { icon: CircleCheck, color: 'accentSuccess', label: 'On' };
const OFF_STATUS: StatusProps = { icon: CirclePause, label: 'Off' };

function openAutomation(automationType: AutomationType) {
  router.push({ pathname: '/automations/[automationType]', params: { automationType } });
}

export function AutomationsScreen() {
  const query = useQuery(automationsQuery);
  return (
    <ScrollScreen header={<StackHeader title="Automations" />}>
      <QueryContent query={query}>
        {(automations) => <AutomationSections automations={automations} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function AutomationSections({ automations }: { automations: AutomationResponse[] }) {
  const findAutomations = (type: AutomationType) =>
    automations.filter((automation) => automation.type === type);
  const unusedTypes = AUTOMATION_TYPES.filter((type) => findAutomations(type).length === 0);
  return (
    <>
      {automations.length === 0 ? (
        <EmptyState
          icon={Zap}
          title="No automations"
          description="Pick one below, and Ledgerline sends the text from your business number."
        />
      ) : (
        <Section
          title="Your automations"
          footer="Contacts who opted out or are blocked are never texted. Each text is labeled in its conversation and archived."
        >
          {AUTOMATION_TYPES.flatMap(findAutomations).map((automation) => (
            <SectionRow
              key={automation.id}
              {...AUTOMATION_LABELS[automation.type]}
              description={describeSchedule(automation)}
              value={<SkippedBadge count={automation.skippedCount} />}
              trailing={<Badge {...(automation.enabled ? ON_STATUS : OFF_STATUS)} />}
              onPress={() => openAutomation(automation.type)}
            />
          ))}
        </Section>
      )}
      {unusedTypes.length > 0 && (
        <Section title="Add an automation">
          {unusedTypes.map((type) => (
            <SectionRow
              key={type}
              {...AUTOMATION_LABELS[type]}
              onPress={() => openAutomation(type)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function SkippedBadge({ count }: { count: number }) {
  return (
    count > 0 && <Badge icon={TriangleAlert} color="accentWarning" label={`${count} skipped`} />
  );
}
