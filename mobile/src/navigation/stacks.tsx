import type { ParamListBase } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { Header } from '@/components/common/Header';
import { SignInScreen } from '@/screens/SignInScreen';
import { SignUpScreen } from '@/screens/SignUpScreen';

import { lazyScreen } from './lazyScreen';
import { SIGNED_IN_ROUTES } from './signedInRoutes';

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

const SCREENS = SIGNED_IN_ROUTES.map(({ name, title, load, options }) => ({
  name,
  component: lazyScreen(load as () => Promise<ComponentType>),
  options: { title, ...options },
}));

export const SignedInStack = () => (
  <Stack.Navigator initialRouteName="Home" screenOptions={SCREEN_OPTIONS}>
    {SCREENS.map(({ name, component, options }) => (
      <Stack.Screen key={name} name={name} component={component} options={options} />
    ))}
  </Stack.Navigator>
);

export const SignedOutStack = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
    <Stack.Screen name="SignUp" component={SignUpScreen} options={{ title: 'Create an account' }} />
  </Stack.Navigator>
);
