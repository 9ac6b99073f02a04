import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { initialsOf } from '@/utils/formatName';
import { mediaSource } from '@/utils/mediaSource';
import { GROUP_COLORS } from '@outdoor/contract/courses';
import { AVATAR_SIZES, smallAvatarUrl } from '@outdoor/contract/media';

interface AvatarProps {
  name: string;
  avatarUrl?: string | null;
  /** A picture on this device, shown in place of the server's. */
  localUri?: string | null;
  size?: number;
  /** A colour from data, such as the person's group's. */
  ringColor?: string;
}

const colorOf = (name: string): string | undefined => {
  const hash = [...name].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
  return GROUP_COLORS[hash % GROUP_COLORS.length];
};

/** The small square is sharp at two pixels a point, and a tenth of the download. */
const SMALL_UP_TO = AVATAR_SIZES.small / 2;

const sourceFor = (avatarUrl: string, size: number): ImageSource =>
  mediaSource(size > SMALL_UP_TO ? avatarUrl : smallAvatarUrl(avatarUrl));

/** The initials lie under the photo, so they show while it loads and if it cannot. */
export const Avatar = ({ name, avatarUrl, localUri, size = 40, ringColor }: AvatarProps) => (
  <View
    aria-hidden
    testID="avatar"
    className="rounded-full"
    style={[
      { width: size, height: size },
      !!ringColor && { backgroundColor: ringColor, padding: Math.max(2, size / 22) },
    ]}
  >
    <View
      className="flex-1 items-center justify-center overflow-hidden rounded-full"
      style={{ backgroundColor: ringColor ?? colorOf(name) }}
    >
      <Text
        color="white"
        bold
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
      {!!(localUri ?? avatarUrl) && (
        <Image
          source={localUri ?? sourceFor(avatarUrl ?? '', size)}
          // A list reuses its rows, and must never show one child's face under another's name.
          recyclingKey={name}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  </View>
);
