import { TextInput } from 'react-native';

/** Takes an ISO 8601 time through `typeText`, by the label "<field label>, date" or ", time". */
function TestPicker({ label, onChange }) {
  return <TextInput aria-label={label} onChangeText={(text) => onChange(new Date(text))} />;
}

export const dateTimePicker = { isDialog: false, Picker: TestPicker };
