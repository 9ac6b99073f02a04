import { Image, View } from 'react-native';

import { Gradient } from '@/components/ui';

export const Logo = () => (
  <View aria-hidden className="h-[68px] w-[68px] overflow-hidden rounded-[20px]">
    <Gradient diagonal />
    <Image source={require('../../../assets/mark.png')} style={{ width: 68, height: 68 }} />
  </View>
);
