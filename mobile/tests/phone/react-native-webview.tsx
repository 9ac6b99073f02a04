import { View } from 'react-native';

export const WebView = (props: object) => <View testID="web-view" {...props} />;
