import { StyleSheet } from 'react-native';

import type { Reaction } from '@/api/generated';
import { Row } from '@/components/ui/Layout';
import { CompactText, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinNames } from '@/lib/text';
import { getTint, MIN_TARGET_SIZE, radius, spacing, type Colors } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { getShortName, useDirectory, type Directory } from '../directory';

export type ReactionEmoji = Reaction['emoji'];

const EMOJI_NAMES: Record<ReactionEmoji, string> = {
  '👍': 'Thumbs up',
  '❤️': 'Heart',
  '😂': 'Laughing',
  '🎉': 'Celebrate',
  '👀': 'Looking',
  '✅': 'Done',
};

interface ReactionProps {
  reactions: readonly Reaction[];
  onToggle(emoji: ReactionEmoji): void;
}

/** A message's reactions. The user's own have an outline. */
export function ReactionButtons({ reactions, onToggle }: ReactionProps) {
  const colors = useColors();
  const directory = useDirectory();
  return reactions.map(({ emoji, userIds }) => {
    const surface = getSurface(userIds, directory, colors);
    const names = joinNames(userIds.map((id) => getShortName(directory, id)));
    return (
      <Touchable
        key={emoji}
        aria-label={`${EMOJI_NAMES[emoji]} from ${names}`}
        hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
        onPress={() => onToggle(emoji)}
        style={[styles.reaction, surface]}
      >
        <Text variant="secondary" font="medium">{`${emoji} ${userIds.length}`}</Text>
      </Touchable>
    );
  });
}

/** Every available emoji, and who has reacted so far. */
export function ReactionPicker({ reactions, onToggle }: ReactionProps) {
  const colors = useColors();
  const directory = useDirectory();
  return (
    <>
      <Row gap="xs" justify="space-between">
        {(Object.keys(EMOJI_NAMES) as ReactionEmoji[]).map((emoji) => (
          <Touchable
            key={emoji}
            aria-label={EMOJI_NAMES[emoji]}
            onPress={() => onToggle(emoji)}
            style={[styles.choice, getSurface(findUserIds(reactions, emoji), directory, colors)]}
          >
            <CompactText style={styles.emoji}>{emoji}</CompactText>
          </Touchable>
        ))}
      </Row>
      {reactions.map(({ emoji, userIds }) => (
        <Text key={emoji} variant="secondary" color="textSecondary">
          {`${emoji} ${joinNames(userIds.map((id) => getShortName(directory, id)))}`}
        </Text>
      ))}
    </>
  );
}

export function findUserIds(reactions: readonly Reaction[], emoji: ReactionEmoji): string[] {
  return reactions.find((reaction) => reaction.emoji === emoji)?.userIds ?? [];
}

function getSurface(userIds: readonly string[], { currentUserId }: Directory, colors: Colors) {
  return userIds.some((id) => id === currentUserId)
    ? { backgroundColor: getTint(colors.accentInfo), borderColor: colors.accentInfo }
    : { backgroundColor: colors.controlFill, borderColor: colors.controlFill };
}

const styles = StyleSheet.create({
  reaction: {
    alignItems: 'center',
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  emoji: { fontSize: 22, lineHeight: 28 },
});
