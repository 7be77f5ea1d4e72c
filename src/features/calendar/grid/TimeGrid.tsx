import { format } from 'date-fns/format';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { CompactText } from '@/components/ui/Text';
import { formatTime } from '@/lib/dates';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { getMinuteOfDay } from '../dayLayout';
import { useCalendarRefresh } from '../useCalendarRefresh';
import { HOUR_HEIGHT, MINUTE_HEIGHT } from './dimensions';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const LABEL_WIDTH = 60;
const LABEL_PROPS = { variant: 'caption', color: 'textSecondary', align: 'right' } as const;

/** The grid scrolls each time it receives a new object, also for the same `hour`. */
export interface ScrollTarget {
  hour: number;
}

interface TimeGridProps {
  scrollTarget: ScrollTarget;
  /** All-day events, which stay above the hours. */
  allDayContent: ReactNode;
  /** The columns. */
  children: ReactNode;
}

/** Twenty-four scrolling hours. */
export function TimeGrid({ scrollTarget, allDayContent, children }: TimeGridProps) {
  const { separator } = useColors();
  const refreshProps = useCalendarRefresh();
  const scrollViewRef = useRef<ScrollView>(null);
  const [hasLayout, setHasLayout] = useState(false);
  useEffect(() => {
    if (hasLayout)
      scrollViewRef.current?.scrollTo({ y: scrollTarget.hour * HOUR_HEIGHT, animated: false });
  }, [hasLayout, scrollTarget]);

  return (
    <View style={[styles.grid, { borderTopColor: separator }]}>
      {allDayContent && (
        <ScrollView style={[styles.allDay, { borderBottomColor: separator }]}>
          <View style={styles.allDayRow}>
            <CompactText {...LABEL_PROPS} numberOfLines={2} style={styles.label}>
              All day
            </CompactText>
            {allDayContent}
          </View>
        </ScrollView>
      )}
      <ScrollView
        ref={scrollViewRef}
        refreshControl={<RefreshControl {...refreshProps} />}
        onContentSizeChange={() => setHasLayout(true)}
        contentContainerStyle={styles.content}
      >
        <View>
          {HOURS.map((hour) => (
            <View key={hour} aria-hidden style={styles.hour}>
              <CompactText {...LABEL_PROPS} font="mono" style={[styles.label, styles.hourLabel]}>
                {format(new Date(2001, 0, 1, hour), 'h a')}
              </CompactText>
              <View style={[styles.hourLine, { backgroundColor: separator }]} />
            </View>
          ))}
          <View style={styles.columns}>{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}

export function CurrentTimeLine({ now }: { now: Date }) {
  const backgroundColor = useColors().accentDanger;
  const top = getMinuteOfDay(now.getTime()) * MINUTE_HEIGHT;
  return (
    <View
      accessible
      role="img"
      aria-label={`Current time, ${formatTime(now)}`}
      style={[styles.currentTime, { top, backgroundColor }]}
    >
      <View style={[styles.currentTimeDot, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, borderTopWidth: 1 },
  allDay: { flexGrow: 0, flexShrink: 0, maxHeight: 112, borderBottomWidth: 1 },
  allDayRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.lg,
  },
  content: { paddingVertical: spacing.lg },
  hour: { flexDirection: 'row', height: HOUR_HEIGHT },
  hourLabel: { marginTop: -8, letterSpacing: -0.6 },
  hourLine: { flex: 1, height: 1 },
  label: { width: LABEL_WIDTH, paddingRight: 6 },
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: LABEL_WIDTH,
    right: spacing.lg,
    flexDirection: 'row',
  },
  currentTime: { position: 'absolute', left: 0, right: 0, height: 1.5, pointerEvents: 'none' },
  currentTimeDot: { width: 8, height: 8, marginTop: -3.25, marginLeft: -4, borderRadius: 4 },
});
