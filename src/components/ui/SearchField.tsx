import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { getTint, MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: getTint(colors.textSecondary) }]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        numberOfLines={1}
        returnKeyType="search"
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textSecondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.input,
  },
  input: { flex: 1, minHeight: MIN_TARGET_SIZE, paddingVertical: spacing.sm },
});
