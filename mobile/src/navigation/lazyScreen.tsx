import { createElement, useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, SkeletonCards } from '@/components/ui';

/**
 * A screen whose code loads when it first opens.
 * `peek` gives it at once if its code is here already, which spares a frame of skeleton.
 * `React.lazy` would remember a download that failed out of coverage, and never try again.
 */
export const lazyScreen = <Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  peek?: () => ComponentType<Props> | undefined
): ComponentType<Props> => {
  let loaded: ComponentType<Props> | undefined;

  const LazyScreen = (props: Props) => {
    const [{ screen, failed }, setState] = useState({ screen: loaded ?? peek?.(), failed: false });

    useEffect(() => {
      if (screen || failed) return;
      load().then(
        component => setState({ screen: (loaded = component), failed: false }),
        () => setState({ screen: undefined, failed: true })
      );
    }, [screen, failed]);

    if (screen) return createElement(screen, props);
    return (
      <View className="flex-1 bg-page p-4">
        {failed ? (
          <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title="Could not open this screen"
            message="Check your connection and try again."
          >
            <Button
              title="Retry"
              variant="outline"
              onPress={() => setState({ screen, failed: false })}
            />
          </EmptyState>
        ) : (
          <SkeletonCards />
        )}
      </View>
    );
  };
  return LazyScreen;
};

type LaterScreens = typeof import('./laterScreens');
let laterScreens: LaterScreens | undefined;

export const loadLaterScreens = async (): Promise<LaterScreens> =>
  (laterScreens ??= await import('./laterScreens'));

export const laterScreen = <Name extends keyof LaterScreens>(name: Name) =>
  lazyScreen<object>(
    async () => (await loadLaterScreens())[name] as ComponentType,
    () => laterScreens?.[name] as ComponentType | undefined
  ) as LaterScreens[Name];
