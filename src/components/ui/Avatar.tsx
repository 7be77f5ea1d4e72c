import type { LucideIcon } from 'lucide-react-native';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/lib/text';
import { radius } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon } from './Icon';
import { CompactText } from './Text';

interface AvatarProps {
  /** Shown as initials. Without a name the avatar shows `icon`. */
  name?: string | null;
  icon?: LucideIcon;
  size?: number;
  shape?: 'circle' | 'square';
}

export function Avatar({ name, icon = User, size = 44, shape = 'circle' }: AvatarProps) {
  const colors = useColors();
  const borderRadius = shape === 'circle' ? radius.pill : radius.input;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius, backgroundColor: colors.controlFill },
      ]}
    >
      {name ? (
        <CompactText font="medium" style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}>
          {getInitials(name)}
        </CompactText>
      ) : (
        <Icon icon={icon} size={size * 0.43} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
