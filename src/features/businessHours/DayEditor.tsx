import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BusinessHours, TimeRange } from '@/api/generated';
import { Button, IconButton } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Card, Row } from '@/components/ui/Layout';
import { Section, SwitchRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { getTimeOfDay, parseTimeOfDay } from '@/lib/timeOfDay';
import { spacing } from '@/theme/tokens';

import {
  findRangeError,
  formatRange,
  MAX_RANGE_COUNT,
  sortRanges,
  suggestRange,
  WORKDAYS,
  type Weekday,
} from './hours';

interface DayEditorProps {
  day: Weekday;
  initialRanges: TimeRange[];
  onDone(changes: Partial<BusinessHours>): void;
}

export function DayEditor({ day, initialRanges, onDone }: DayEditorProps) {
  const [ranges, setRanges] = useState(initialRanges);
  const [isForAllWorkdays, setIsForAllWorkdays] = useState(false);
  const error = findRangeError(ranges);
  const addRange = () => setRanges([...ranges, suggestRange(ranges)]);
  const changedDays = isForAllWorkdays ? WORKDAYS : [day];
  return (
    <>
      <Section>
        <SwitchRow
          label="Open"
          isOn={ranges.length > 0}
          onChange={(isOpen) => (isOpen ? addRange() : setRanges([]))}
        />
        {WORKDAYS.includes(day) && (
          <SwitchRow
            label="Use for Monday to Friday"
            isOn={isForAllWorkdays}
            onChange={setIsForAllWorkdays}
          />
        )}
      </Section>
      {ranges.map((range, index) => (
        <RangeCard
          // The count is in the key, so that removing a range closes the others' pickers.
          key={`${index} of ${ranges.length}`}
          range={range}
          onChange={(changed) => setRanges(ranges.map((old) => (old === range ? changed : old)))}
          onRemove={() => setRanges(ranges.filter((other) => other !== range))}
        />
      ))}
      <FieldError message={error} />
      {ranges.length > 0 && ranges.length < MAX_RANGE_COUNT && (
        <Button icon={Plus} label="Add hours" variant="secondary" onPress={addRange} />
      )}
      <Button
        label="Done"
        disabled={Boolean(error)}
        onPress={() =>
          onDone(Object.fromEntries(changedDays.map((name) => [name, sortRanges(ranges)])))
        }
      />
    </>
  );
}

interface RangeCardProps {
  range: TimeRange;
  onChange(range: TimeRange): void;
  onRemove(): void;
}

function RangeCard({ range, onChange, onRemove }: RangeCardProps) {
  const renderField = (name: keyof TimeRange, label: string) => (
    <View style={styles.field}>
      <DateTimeField
        label={label}
        mode="time"
        value={parseTimeOfDay(range[name])}
        onChange={(time) => onChange({ ...range, [name]: getTimeOfDay(time) })}
      />
    </View>
  );
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text font="medium" style={styles.title}>
          {formatRange(range)}
        </Text>
        <IconButton
          icon={X}
          label={`Remove ${formatRange(range)}`}
          color="textSecondary"
          onPress={onRemove}
        />
      </View>
      <Row style={styles.fields}>
        {renderField('start', 'Opens')}
        {renderField('end', 'Closes')}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
  fields: { alignItems: 'flex-start' },
  // No fixed basis, so that a field with its wide inline picker open wraps onto its own line.
  field: { flexGrow: 1, maxWidth: '100%' },
});
