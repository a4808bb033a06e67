import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Like the real one, it reports on iOS alone that it has left the screen. */
export default function NativeModal({ visible = true, onDismiss, children }) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? <View testID="modal">{children}</View> : null;
}
