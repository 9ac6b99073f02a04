import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons that share a line, and stack when large text leaves no room. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <View className="flex-row flex-wrap gap-2">
    {Children.toArray(children)
      .filter(isValidElement)
      .map(button => (
        <View key={button.key} className="min-w-[40%] max-w-full grow">
          {button}
        </View>
      ))}
  </View>
);
