import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useOverlayStore } from '@/store/overlayStore';

/** The floating help button stands in the panel's lower right corner. */
const BESIDE_HELP = { paddingRight: 92, minHeight: 100 };

interface MapPanelProps {
  title: string;
  onClose?: () => void;
  onHeight: (height: number) => void;
  children: ReactNode;
}

/** A panel over the foot of the map. Unlike a sheet, it leaves the map in use. */
export const MapPanel = ({ title, onClose, onHeight, children }: MapPanelProps) => {
  const besideHelp = useOverlayStore(state => state.helpButtonShown);
  return (
    <View
      role="region"
      aria-label={title}
      className="absolute bottom-0 max-h-[45%] w-full max-w-content self-center rounded-t-3xl border border-b-0 border-line bg-card"
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <View className="min-h-11 flex-row items-center gap-2 pl-4 pr-2 pt-1">
        <Text variant="overline" color="muted" role="heading" className="flex-1">
          {title}
        </Text>
        {onClose && <IconButton icon="close" label="Close" color="muted" onPress={onClose} />}
      </View>
      <ScrollView key={title}>
        <View className="px-4 pb-3" style={besideHelp && BESIDE_HELP}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
};
