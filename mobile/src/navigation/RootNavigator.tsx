import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { OfflineBar } from '@/components/common/OfflineBar';
import { OverlayHost } from '@/components/common/OverlayHost';
import { OutingLayer } from '@/components/help/OutingLayer';
import { APP_NAME } from '@/config/app';
import { restoreSession } from '@/services/api/credentials';
import { dismissQuestion } from '@/store/overlayStore';
import { useSessionStore } from '@/store/sessionStore';
import { PALETTES } from '@/theme/tokens';
import { logger } from '@/utils/logger';

import { SIGNED_IN_LINKS, SIGNED_OUT_LINKS } from './linking';
import { navigationRef } from './navigationRef';
import { prefetch } from './prefetch';
import { SignedInStack, SignedOutStack } from './stacks';

const themeOf = (base: Theme): Theme => {
  const { brand, page, card, ink, line, dangerFill } = PALETTES[base.dark ? 'dark' : 'light'];
  return {
    ...base,
    colors: {
      primary: brand,
      background: page,
      card,
      text: ink,
      border: line,
      notification: dangerFill,
    },
  };
};
const THEMES = { light: themeOf(DefaultTheme), dark: themeOf(DarkTheme) };

// A browser keeps its history, so the name of a course stays out of the page's title.
const DOCUMENT_TITLE = { formatter: () => APP_NAME };

export const RootNavigator = () => {
  const restored = useSessionStore(state => state.restored);
  const userId = useSessionStore(state => state.user?.id);
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];

  // The read at launch fails if the phone was started in the background before its first unlock.
  useEffect(() => {
    restoreSession().catch(error => {
      logger.warn('Session not restored', error);
      useSessionStore.setState({ restored: true });
    });
  }, []);
  useEffect(() => dismissQuestion, [userId]);
  useEffect(() => (userId ? prefetch() : undefined), [userId]);

  if (!restored) return null;
  return (
    <NavigationContainer
      key={userId}
      ref={navigationRef}
      theme={theme}
      linking={userId ? SIGNED_IN_LINKS : SIGNED_OUT_LINKS}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={dismissQuestion}
    >
      <StatusBar style="auto" />
      {userId ? (
        <OfflineBar>
          <OutingLayer>
            <OverlayHost>
              <SignedInStack />
            </OverlayHost>
          </OutingLayer>
        </OfflineBar>
      ) : (
        <OverlayHost>
          <SignedOutStack />
        </OverlayHost>
      )}
    </NavigationContainer>
  );
};
