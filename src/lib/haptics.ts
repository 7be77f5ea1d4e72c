import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  selection: () => Haptics.selectionAsync(),
  send: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof FEEDBACK): void {
  // A device without a vibration motor rejects, and nothing depends on the result.
  FEEDBACK[kind]().catch(() => {});
}
