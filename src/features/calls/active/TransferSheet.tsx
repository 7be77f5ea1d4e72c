import { useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import {
  startCallTransfer,
  type Presence,
  type TeammateResponse,
  type TransferKind,
} from '@/api/generated';
import { QueryContent } from '@/components/common/QueryContent';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/placeholders';
import { Section, SectionRow } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { FieldError } from '@/components/ui/TextField';
import { teammatesQuery, useCurrentUserId } from '@/features/account/queries';
import { listActiveColleagues } from '@/features/team/directory';
import { TeammateStatus } from '@/features/team/TeammateStatus';
import { spacing } from '@/theme/tokens';

import { useCallRequest } from './useCallRequest';

/** A teammate takes one call at a time, so one who is on a call cannot be rung either. */
const UNREACHABLE_PRESENCES: Presence[] = ['away', 'on_call'];

interface TransferSheetProps {
  callId: string;
  isOpen: boolean;
  onClose(): void;
}

export function TransferSheet({ callId, isOpen, onClose }: TransferSheetProps) {
  return (
    <Sheet isOpen={isOpen} title="Transfer call" onClose={onClose}>
      <TransferSteps callId={callId} onStarted={onClose} />
    </Sheet>
  );
}

function TransferSteps({ callId, onStarted }: { callId: string; onStarted(): void }) {
  const currentUserId = useCurrentUserId();
  const query = useQuery(teammatesQuery);
  const [teammateId, setTeammateId] = useState<string>();
  const teammate = query.data?.find(({ id }) => id === teammateId);
  if (teammate) {
    return (
      <>
        <TransferKinds callId={callId} teammate={teammate} onStarted={onStarted} />
        <Button
          label="Choose someone else"
          variant="plain"
          onPress={() => setTeammateId(undefined)}
        />
      </>
    );
  }
  return (
    <QueryContent query={query}>
      {(teammates) => (
        <TeammateList
          teammates={listActiveColleagues({ teammates, currentUserId })}
          onSelect={setTeammateId}
        />
      )}
    </QueryContent>
  );
}

interface TeammateListProps {
  teammates: TeammateResponse[];
  onSelect(teammateId: string): void;
}

function TeammateList({ teammates, onSelect }: TeammateListProps) {
  if (teammates.length === 0)
    return <EmptyState icon={Users} title="No teammates to transfer to" />;
  // Ordered by name and not by presence, so that a row does not move under the user's finger.
  return (
    <View style={styles.list}>
      {teammates.map((teammate) => {
        const { id, name, presence } = teammate;
        const isUnreachable = UNREACHABLE_PRESENCES.includes(presence);
        return (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            footer={
              <>
                <TeammateStatus teammate={teammate} />
                {isUnreachable && <Badge label="Can’t take a transfer" />}
              </>
            }
            trailing={
              !isUnreachable && <Icon icon={ChevronRight} size={18} color="textSecondary" />
            }
            disabled={isUnreachable}
            onPress={() => onSelect(id)}
          />
        );
      })}
    </View>
  );
}

interface TransferKindsProps {
  callId: string;
  teammate: TeammateResponse;
  onStarted(): void;
}

function TransferKinds({ callId, teammate, onStarted }: TransferKindsProps) {
  const transfer = useCallRequest(
    (kind: TransferKind) =>
      startCallTransfer({ path: { call_id: callId }, body: { teammateId: teammate.id, kind } }),
    // The sheet covers toasts, so it shows the error itself.
    () => {},
  );
  const disabled = transfer.isPending || UNREACHABLE_PRESENCES.includes(teammate.presence);
  return (
    <>
      <Section>
        <SectionRow label={teammate.name} value={<TeammateStatus teammate={teammate} />} />
      </Section>
      <Section>
        <SectionRow
          label="Warm transfer"
          description="Talk to your teammate first, while the client is on hold."
          disabled={disabled}
          onPress={() => transfer.mutate('warm', { onSuccess: onStarted })}
        />
        <SectionRow
          label="Cold transfer"
          description="Hand the call over now. It comes back to you after 30 seconds without an answer."
          disabled={disabled}
          onPress={() => transfer.mutate('cold', { onSuccess: onStarted })}
        />
      </Section>
      <FieldError message={transfer.error && getErrorMessage(transfer.error)} />
    </>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.lg } });
