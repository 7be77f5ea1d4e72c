import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { CalendarEventResponse } from '@/api/generated';
import { CompactText } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDay } from '@/lib/dates';
import { getTint, radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import type { BlockPosition } from '../dayLayout';
import { showEventDetails } from '../eventDetails';
import { parseInterval, type Interval } from '../intervals';
import { formatEventDays, formatTimeRange, getEventTitle } from '../labels';
import { MINUTE_HEIGHT } from './dimensions';
import { NarrowLabel } from './NarrowLabel';

const LINE_HEIGHT = 20;

/** `isNarrow` is for a column of the week view. */
interface BlockProps {
  position: BlockPosition & Interval;
  isNarrow?: boolean;
}

export function listTimedEvents(events: readonly CalendarEventResponse[]) {
  return events
    .filter(({ startDate }) => startDate === null)
    .map((event) => ({ ...parseInterval(event), event }));
}

export function EventBlock({
  event,
  position,
  isNarrow,
}: BlockProps & { event: CalendarEventResponse }) {
  const colors = useColors();
  const details = [formatTimeRange(position), event.location].filter(Boolean).join(', ');
  const lineCount = Math.max(1, Math.floor((getHeight(position) - spacing.sm) / LINE_HEIGHT));
  const hasDetails = !isNarrow && lineCount > 1;
  return (
    <View style={[styles.frame, getFrame(position)]}>
      <View style={[styles.backdrop, { backgroundColor: colors.contentBackground }]}>
        <Touchable
          aria-label={`${getEventTitle(event)}, ${formatEventDays(event)}, ${details}`}
          hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
          onPress={() => showEventDetails(event)}
          style={[
            styles.block,
            isNarrow && styles.narrowBlock,
            { backgroundColor: getTint(colors.accentInfo) },
          ]}
        >
          {isNarrow ? (
            <NarrowLabel
              text={getEventTitle(event)}
              color="accentInfo"
              verticalLength={getVerticalLength(position)}
            />
          ) : (
            <CompactText
              variant="secondary"
              font="medium"
              color="accentInfo"
              numberOfLines={hasDetails ? lineCount - 1 : lineCount}
            >
              {getEventTitle(event)}
            </CompactText>
          )}
          {hasDetails && (
            <CompactText variant="caption" color="textSecondary">
              {details}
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
}: BlockProps & { name: string; isBusy: boolean }) {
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
        {isNarrow ? (
          <NarrowLabel
            text={`${state} ${name}`}
            color={color}
            verticalLength={getVerticalLength(position)}
          />
        ) : (
          <>
            <CompactText variant="caption" font="medium" color={color}>
              {state}
            </CompactText>
            {getHeight(position) > 2 * LINE_HEIGHT && (
              <CompactText variant="caption" color={color}>
                {name}
              </CompactText>
            )}
          </>
        )}
      </View>
    </View>
  );
}

export function AllDayEvents({
  events,
  isNarrow,
}: {
  events: readonly CalendarEventResponse[];
  isNarrow?: boolean;
}) {
  const backgroundColor = getTint(useColors().accentInfo);
  return (
    <View style={styles.allDayEvents}>
      {events.map((event) => (
        <Touchable
          key={event.id}
          aria-label={`${getEventTitle(event)}, ${formatEventDays(event)}, all day`}
          hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
          onPress={() => showEventDetails(event)}
          style={[styles.allDayEvent, isNarrow && styles.narrowBlock, { backgroundColor }]}
        >
          <CompactText
            variant={isNarrow ? 'caption' : 'secondary'}
            font="medium"
            color="accentInfo"
          >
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

function getVerticalLength(position: BlockPosition): number | undefined {
  return position.columnCount > 1 ? getHeight(position) - spacing.md : undefined;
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
  narrowBlock: { paddingHorizontal: 2, paddingVertical: 3, borderRadius: radius.badge },
  free: { borderWidth: 1, borderStyle: 'dashed' },
  allDayEvents: { flex: 1, alignSelf: 'flex-start', gap: 3, paddingHorizontal: 1.5 },
  allDayEvent: {
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button,
  },
});
