import { View, type ViewProps } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn() };

const DateTimePicker = (props: ViewProps) => <View accessible {...props} />;

export default DateTimePicker;
