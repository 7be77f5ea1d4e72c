import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { CalendarEventResponse } from '@/api/generated';
import { CompactText } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDay } from '@/lib/dates';
import { getTint, radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import type { BlockPosition } from '../dayLayout';
import { showEventDetails } from '../eventDetails';
import type { Interval } from '../intervals';
import { describeEvent, formatEventDetails, formatTimeRange, getEventTitle } from '../labels';
import { MINUTE_HEIGHT } from './dimensions';

/** Of a title at the largest size that `CompactText` allows. */
const LINE_HEIGHT = 24;

interface BlockProps {
  position: BlockPosition & Interval;
}

export function EventBlock({ event, position }: BlockProps & { event: CalendarEventResponse }) {
  const colors = useColors();
  const lineCount = Math.max(1, Math.floor((getHeight(position) - spacing.sm) / LINE_HEIGHT));
  const hasDetails = lineCount > 1;
  return (
    <View style={[styles.frame, getFrame(position)]}>
      <View style={[styles.backdrop, { backgroundColor: colors.contentBackground }]}>
        <Touchable
          aria-label={describeEvent(event)}
          hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
          onPress={() => showEventDetails(event)}
          style={[styles.block, { backgroundColor: getTint(colors.accentInfo) }]}
        >
          <CompactText
            variant="secondary"
            font="medium"
            color="accentInfo"
            numberOfLines={hasDetails ? lineCount - 1 : lineCount}
          >
            {getEventTitle(event)}
          </CompactText>
          {hasDetails && (
            <CompactText variant="caption" color="textSecondary">
              {formatEventDetails(event)}
            </CompactText>
          )}
        </Touchable>
      </View>
    </View>
  );
}

export function AvailabilityBlock({
  name,
  isBusy,
  position,
  isNarrow,
}: BlockProps & { name: string; isBusy: boolean; isNarrow: boolean }) {
  const colors = useColors();
  const state = isBusy ? 'Busy' : 'Free';
  const color = isBusy ? 'textPrimary' : 'accentSuccess';
  const surface: ViewStyle = isBusy
    ? { backgroundColor: colors.controlFill }
    : {
        ...styles.free,
        backgroundColor: colors.contentBackground,
        borderColor: colors.accentSuccess,
      };
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${state}, ${formatDay(new Date(position.start))}, ${formatTimeRange(position)}`}
      style={[styles.frame, getFrame(position)]}
    >
      <View style={[styles.block, isNarrow && styles.narrowBlock, surface]}>
        <CompactText variant="caption" font="medium" color={color}>
          {state}
        </CompactText>
        {getHeight(position) > 2 * LINE_HEIGHT && (
          <CompactText variant="caption" color={color}>
            {name}
          </CompactText>
        )}
      </View>
    </View>
  );
}

export function AllDayEvents({ events }: { events: readonly CalendarEventResponse[] }) {
  const backgroundColor = getTint(useColors().accentInfo);
  return (
    <View style={styles.allDayEvents}>
      {events.map((event) => (
        <Touchable
          key={event.id}
          aria-label={describeEvent(event)}
          hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
          onPress={() => showEventDetails(event)}
          style={[styles.allDayEvent, { backgroundColor }]}
        >
          <CompactText variant="secondary" font="medium" color="accentInfo">
            {getEventTitle(event)}
          </CompactText>
        </Touchable>
      ))}
    </View>
  );
}

function getHeight({ startMinute, endMinute }: BlockPosition): number {
  return (endMinute - startMinute) * MINUTE_HEIGHT;
}

function getFrame(position: BlockPosition): ViewStyle {
  const widthPercent = 100 / position.columnCount;
  return {
    top: position.startMinute * MINUTE_HEIGHT,
    height: getHeight(position),
    left: `${position.columnIndex * widthPercent}%`,
    width: `${widthPercent}%`,
  };
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', padding: 1.5 },
  // Keeps the hour lines from showing through the tint.
  backdrop: { flex: 1, borderRadius: radius.button },
  block: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  narrowBlock: { paddingHorizontal: 3, borderRadius: radius.badge },
  free: { borderWidth: 1, borderStyle: 'dashed' },
  allDayEvents: { flex: 1, alignSelf: 'flex-start', gap: 3, paddingHorizontal: 1.5 },
  allDayEvent: {
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button,
  },
});
