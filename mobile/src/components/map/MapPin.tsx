import { Marker } from '@maplibre/maplibre-react-native';
import { View } from 'react-native';

import type { MapPinProps } from './engine';
import { toLngLat } from './viewport';

/** The map finds the tapped marker itself, so the view inside only serves screen readers. */
export const MapPin = ({ at, label, anchor, drop = 0, level, onPress, children }: MapPinProps) => (
  <Marker
    lngLat={toLngLat(at)}
    anchor={anchor}
    offset={[0, drop]}
    style={{ zIndex: level }}
    onPress={event => {
      // The map would take the same event for a tap on bare ground.
      event.stopPropagation();
      onPress?.();
    }}
  >
    <View
      accessible
      collapsable={false}
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      accessibilityActions={onPress && [{ name: 'activate' }]}
      onAccessibilityAction={onPress}
    >
      {children}
    </View>
  </Marker>
);
