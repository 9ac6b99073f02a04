import type { ParamListBase } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { Header } from '@/components/common/Header';
import { SignInScreen } from '@/screens/SignInScreen';
import { SignUpScreen } from '@/screens/SignUpScreen';

import { SIGNED_IN_ROUTES } from './routes';

const Stack = createNativeStackNavigator<ParamListBase>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  header: ({ options, back, navigation }) => (
    <Header
      title={options.title ?? ''}
      onBack={back && navigation.goBack}
      right={options.headerRight?.({ canGoBack: !!back })}
    />
  ),
};

const guarded = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

export const SignedInStack = () => (
  <Stack.Navigator initialRouteName="Home" screenOptions={SCREEN_OPTIONS} screenLayout={guarded}>
    {SIGNED_IN_ROUTES.map(({ name, title, component, options }) => (
      <Stack.Screen
        key={name}
        name={name}
        component={component as ComponentType}
        options={{ title, ...options }}
      />
    ))}
  </Stack.Navigator>
);

export const SignedOutStack = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
    <Stack.Screen name="SignUp" component={SignUpScreen} options={{ title: 'Create an account' }} />
  </Stack.Navigator>
);
