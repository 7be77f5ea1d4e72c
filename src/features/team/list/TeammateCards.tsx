import { FlatList, StyleSheet } from 'react-native';

import type { TeammateResponse } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PRESENCE_STATUSES } from '@/features/account/presence';
import { CallButton } from '@/features/calls/CallButton';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { listActiveColleagues, useDirectory } from '../directory';
import { useOpenDirectMessage } from '../mutations';
import { TeammateStatus } from '../TeammateStatus';

export function TeammateCards() {
  const colleagues = listActiveColleagues(useDirectory());
  return (
    <FlatList
      horizontal
      data={colleagues}
      renderItem={({ item }) => <TeammateCard teammate={item} />}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.cards}
    />
  );
}

function TeammateCard({ teammate }: { teammate: TeammateResponse }) {
  const colors = useColors();
  const opening = useOpenDirectMessage('push');
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Message ${teammate.name}, ${PRESENCE_STATUSES[teammate.presence].label}`}
        disabled={opening.isPending}
        onPress={() => opening.mutate(teammate.id)}
        style={styles.content}
      >
        <Avatar name={teammate.name} />
        <Text variant="secondary" font="medium" numberOfLines={2} style={styles.name}>
          {teammate.name}
        </Text>
        <TeammateStatus teammate={teammate} />
      </Touchable>
      <CallButton
        party={{ teammateId: teammate.id, name: teammate.name }}
        style={[styles.callButton, { borderColor: colors.separator }]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { flexGrow: 1, minWidth: 136, maxWidth: 240, padding: 0 },
  content: { flexGrow: 1, gap: 2, padding: spacing.md },
  callButton: { position: 'absolute', top: spacing.md, right: spacing.md, borderWidth: 1 },
  name: { marginTop: spacing.xs },
});
