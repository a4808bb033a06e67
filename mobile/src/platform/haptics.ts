import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playTickHaptic(): void {
  // A device without a motor still ticks the item.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
