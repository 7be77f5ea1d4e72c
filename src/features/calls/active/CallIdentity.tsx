import CircleDot from 'lucide-react-native/icons/circle-dot';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { CompactText, HeaderTextGroup, Text } from '@/components/ui/Text';
import { formatPhoneNumber } from '@/lib/phoneNumbers';
import { spacing } from '@/theme/tokens';

import { useIsSpaceLimited } from '../sizes';
import { getPartyName } from '../labels';
import type { CurrentCall } from '../session/currentCall';
import { getStatusText, hasJoinedCall } from './callStatus';
import { CallTimer } from './CallTimer';

/** Who is on the call, its state and its timer. */
export function CallIdentity({ current, isCompact }: { current: CurrentCall; isCompact: boolean }) {
  const { party, call, phase, notice, outcome } = current;
  const status = getStatusText(current);
  const noticeColor = status === notice ? 'accentWarning' : 'textSecondary';
  const isSpaceLimited = useIsSpaceLimited();
  const hasAvatar = !isCompact && (!isSpaceLimited || !hasJoinedCall(current));
  return (
    <HeaderTextGroup style={[styles.identity, hasAvatar && styles.spaced]}>
      {hasAvatar && <Avatar name={party.name} size={96} />}
      <Column gap="xs" style={styles.centered}>
        <CompactText role="heading" variant="largeTitle" align="center" numberOfLines={2}>
          {getPartyName(party)}
        </CompactText>
        <Row justify="center" aria-live="polite">
          {status && (
            <Text color={outcome?.isFailure ? 'accentDanger' : noticeColor} align="center">
              {status}
            </Text>
          )}
        </Row>
        <CallTimer current={current} color="textSecondary" />
        {phase === 'incoming' && party.name && party.phone && (
          <Text variant="secondary" font="mono" color="textSecondary">
            {formatPhoneNumber(party.phone)}
          </Text>
        )}
        {outcome?.description && (
          <Text variant="secondary" color="textSecondary" align="center">
            {outcome.description}
          </Text>
        )}
        {call?.isRecording && phase !== 'ended' && (
          <Column gap="sm" style={[styles.centered, styles.recording]}>
            <Badge icon={CircleDot} color="accentDanger" label="Recording" />
            {!isCompact && (
              <Text variant="caption" color="textSecondary" align="center">
                Everyone on the call hears the announcement.
              </Text>
            )}
          </Column>
        )}
      </Column>
    </HeaderTextGroup>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.lg },
  centered: { alignItems: 'center' },
  spaced: { paddingTop: spacing.lg },
  recording: { marginTop: spacing.xs },
});
