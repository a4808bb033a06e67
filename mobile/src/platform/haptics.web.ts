export function playTickHaptic(): void {
  // Only some phones' browsers have it.
  navigator.vibrate?.(10);
}
