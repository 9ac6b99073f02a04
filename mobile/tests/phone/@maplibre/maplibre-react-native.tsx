import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The camera moves that the app asked for. */
export const setStop = jest.fn(async (_stop: object) => undefined);

export const Map = ({ children, onDidFinishLoadingStyle, ...props }: any) => {
  useEffect(() => void onDidFinishLoadingStyle?.(), [onDidFinishLoadingStyle]);
  return (
    <View testID="native-map" {...props}>
      {children}
    </View>
  );
};

export const Camera = ({ ref, ...props }: any) => {
  useImperativeHandle(ref, () => ({ setStop }));
  return <View testID="native-camera" {...props} />;
};

export const GeoJSONSource = (props: any) => <View testID="native-shapes" {...props} />;

export const Layer = () => null;

export const Marker = ({ onPress, ...props }: any) => (
  <View testID="native-marker" {...props} onPress={() => onPress({ stopPropagation() {} })} />
);
