import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';

import type { AutomationResponse, AutomationType } from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { Badge } from '@/components/ui/Badge';
import { StackHeader } from '@/components/ui/headers';
import { Row } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/placeholders';
import { Section, SectionRow } from '@/components/ui/Section';

import { AUTOMATION_LABELS, AUTOMATION_TYPES, describeSchedule } from './labels';
import { automationsQuery } from './queries';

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
              value={<AutomationBadges automation={automation} />}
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

function AutomationBadges({ automation }: { automation: AutomationResponse }) {
  const { enabled, skippedCount } = automation;
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      {skippedCount > 0 && (
        <Badge icon={TriangleAlert} color="accentWarning" label={`${skippedCount} skipped`} />
      )}
      {enabled ? (
        <Badge icon={CircleCheck} color="accentSuccess" label="On" />
      ) : (
        <Badge icon={CirclePause} label="Off" />
      )}
    </Row>
  );
}
