import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { RootNavigator } from '@/navigation/RootNavigator';
import { queryClient } from '@/services/api/queryClient';
import { FONTS } from '@/theme/tokens';

const FONT_FILES = { [FONTS.regular]: Inter_400Regular, [FONTS.bold]: Inter_700Bold };

export const App = () => {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser swaps the font in when it arrives; a phone keeps the one that it first drew with.
  const ready = fontsLoaded || fontError !== null || Platform.OS === 'web';
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        {/* Edge-to-edge Android no longer resizes the window, so it needs the padding too. */}
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
          <ErrorBoundary>{ready && <RootNavigator />}</ErrorBoundary>
        </KeyboardAvoidingView>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
};
