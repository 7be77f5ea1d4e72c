import { StyleSheet, View } from 'react-native';

import type { UserResponse } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PRESENCE_STATUSES } from '@/features/account/presence';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

export function ProfileCard({ user, onPress }: { user: UserResponse; onPress(): void }) {
  return (
    <Touchable accessibilityHint="Changes your status" onPress={onPress}>
      <Card style={styles.card}>
        <Avatar name={user.name} size={52} />
        <Row justify="space-between" style={styles.details}>
          <View style={styles.identity}>
            <Text variant="title">{user.name}</Text>
            <Text variant="secondary" font="mono" color="textSecondary">
              {formatPhoneNumber(user.businessNumber ?? '')}
            </Text>
          </View>
          <Badge {...PRESENCE_STATUSES[user.presence]} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  identity: { flexShrink: 1, gap: 2 },
});
