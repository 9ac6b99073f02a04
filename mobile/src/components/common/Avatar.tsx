import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { serverUrlOf } from '@/store/sessionStore';
import { initialsOf } from '@/utils/formatName';
import { GROUP_COLORS } from '@outdoor/contract/courses';

interface AvatarProps {
  name: string;
  avatarUrl?: string | null;
  size?: number;
  /** A colour from data, such as the person's group's. */
  ringColor?: string;
}

const colorOf = (name: string): string | undefined => {
  const hash = [...name].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
  return GROUP_COLORS[hash % GROUP_COLORS.length];
};

/** The initials lie under the photo, so they show while it loads and if it cannot. */
export const Avatar = ({ name, avatarUrl, size = 40, ringColor }: AvatarProps) => (
  <View
    aria-hidden
    className="rounded-full"
    style={[
      { width: size, height: size },
      !!ringColor && { backgroundColor: ringColor, padding: Math.max(2, size / 22) },
    ]}
  >
    <View
      className="flex-1 items-center justify-center overflow-hidden rounded-full"
      style={{ backgroundColor: colorOf(name) }}
    >
      <Text
        color="white"
        bold
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
      {!!avatarUrl && (
        <Image source={{ uri: serverUrlOf(avatarUrl) }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  </View>
);
