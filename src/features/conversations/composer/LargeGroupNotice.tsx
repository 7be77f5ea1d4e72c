import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/theme/tokens';

import { MAX_GROUP_SIZE } from '../labels';

/** Replaces the composer in a group above `MAX_GROUP_SIZE`, which only a client can start. */
export function LargeGroupNotice() {
  return (
    <Banner
      icon={Users}
      color="accentWarning"
      title="This group is too large to text"
      description={`Reply to one person, or start a group of up to ${MAX_GROUP_SIZE}.`}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.md } });
