import { View } from 'react-native';

/** Android's open dialog, which a test answers through its `onValueChange`. */
export const androidDialog = { current: null };

export const DateTimePickerAndroid = { open: (props) => void (androidDialog.current = props) };

export default function DateTimePicker(props) {
  return <View testID="ios-picker" {...props} />;
}
