import SystemPicker from '@react-native-community/datetimepicker';
import { use } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ColorSchemeContext, useColors } from '@/theme/useColors';

import type { DateTimePickerProps, DateTimePickerService } from '../dateTimePicker';

export function createDateTimePicker(): DateTimePickerService {
  return Platform.OS === 'android'
    ? { isDialog: true, Picker: DialogPicker }
    : { isDialog: false, Picker: InlinePicker };
}

function DialogPicker({ label: _label, onChange, onClose, ...props }: DateTimePickerProps) {
  return (
    <SystemPicker
      {...props}
      onValueChange={(_event, value) => {
        onChange(value);
        onClose();
      }}
      onDismiss={onClose}
    />
  );
}

function InlinePicker({ label, onChange, onClose: _onClose, ...props }: DateTimePickerProps) {
  return (
    <SystemPicker
      {...props}
      aria-label={label}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={use(ColorSchemeContext)}
      accentColor={useColors().accentInfo}
      onValueChange={(_event, value) => onChange(value)}
      style={styles.inline}
    />
  );
}

const styles = StyleSheet.create({ inline: { alignSelf: 'center' } });
