import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import type { CropControl } from '@/hooks/useCrop';
import { moved, zoomed, type Size } from '@/services/avatar/crop';
import type { WorkingPhoto } from '@/services/avatar/photo';
import { useColors } from '@/theme/useColors';

const MASK_MARGIN = 24;
const MAX_MASK = 440;
const DOUBLE_TAP_ZOOM = 2;

interface CropStageProps {
  photo: WorkingPhoto;
  crop: CropControl;
  stage: Size;
}

/** The photo, which follows the fingers, under a round mask that stays still. */
export const CropStage = ({ photo, crop, stage: { width, height } }: CropStageProps) => {
  const { live, settle } = crop;
  const { black, white } = useColors();
  const mask = Math.min(MAX_MASK, Math.min(width, height) - 2 * MASK_MARGIN);
  const radius = mask / 2;
  const fit = mask / Math.min(photo.width, photo.height);

  const zoomAbout = (zoom: number, x: number, y: number): void => {
    'worklet';
    const focus = { x: (x - width / 2) / mask, y: (y - height / 2) / mask };
    live.set(zoomed(live.get(), photo, zoom, focus));
  };
  const rest = (): void => {
    'worklet';
    scheduleOnRN(settle, live.get());
  };
  const gestures = Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('drag')
      .minDistance(1)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        live.set(moved(live.get(), photo, { x: changeX / mask, y: changeY / mask }));
      })
      .onFinalize(rest),
    Gesture.Pinch()
      .withTestId('pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        zoomAbout(live.get().zoom * scaleChange, focalX, focalY);
      })
      .onFinalize(rest),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(10)
      .onStart(({ x, y }) => zoomAbout(live.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y))
      .onFinalize(rest)
  );

  const turns = useDerivedValue(() => live.get().turns);
  const degrees = useDerivedValue(() => withTiming(turns.get() * 90, { duration: 200 }));
  const placement = useAnimatedStyle(() => {
    const { x, y, zoom } = live.get();
    return {
      transform: [
        { rotate: `${degrees.get()}deg` },
        { scale: zoom },
        { translateX: -x * fit },
        { translateY: -y * fit },
      ],
    };
  });

  const hole = `M${width / 2 - radius} ${height / 2}a${radius} ${radius} 0 1 0 ${mask} 0a${radius} ${radius} 0 1 0 ${-mask} 0Z`;
  return (
    <GestureDetector gesture={gestures}>
      <View
        accessible
        role="img"
        aria-label="Your photo under a round mask"
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.stage]}
      >
        <Animated.View
          style={[
            { width: photo.width * fit, height: photo.height * fit },
            // The server puts white behind what is transparent.
            photo.format === 'png' && { backgroundColor: white },
            placement,
          ]}
        >
          <Image
            source={photo.uri}
            contentFit="fill"
            allowDownscaling={false}
            cachePolicy="none"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path
            d={`M0 0H${width}V${height}H0Z${hole}`}
            fill={black}
            fillOpacity={0.6}
            fillRule="evenodd"
          />
          <Circle
            testID="crop-mask"
            cx={width / 2}
            cy={height / 2}
            r={radius}
            fill="none"
            stroke={white}
            strokeWidth={2}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
