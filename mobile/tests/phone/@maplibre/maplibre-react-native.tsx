import { useEffect, useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** The camera moves that the app asked for. */
export const setStop = jest.fn(async (_stop: object) => undefined);

export const Map = ({
  children,
  onDidFinishLoadingStyle,
  ...props
}: ViewProps & { onDidFinishLoadingStyle?: () => void }) => {
  useEffect(() => void onDidFinishLoadingStyle?.(), [onDidFinishLoadingStyle]);
  return (
    <View testID="native-map" {...props}>
      {children}
    </View>
  );
};

export const Camera = ({ ref, ...props }: { ref: Ref<object> }) => {
  useImperativeHandle(ref, () => ({ setStop }));
  return <View testID="native-camera" {...props} />;
};

export const GeoJSONSource = (props: object) => <View testID="native-shapes" {...props} />;

export const Layer = () => null;

export const Marker = ({ onPress, ...props }: { onPress: (event: object) => void }) => (
  <View testID="native-marker" {...props} onPress={() => onPress({ stopPropagation() {} })} />
);
