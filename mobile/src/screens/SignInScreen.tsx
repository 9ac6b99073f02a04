import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ServerForm } from '@/components/auth/ServerForm';
import { SignInForm } from '@/components/auth/SignInForm';
import { Welcome } from '@/components/auth/Welcome';
import { Logo } from '@/components/common/Logo';
import { Button, Card, Screen, Sheet, Text } from '@/components/ui';
import { APP_NAME } from '@/config/app';
import { CAN_CHOOSE_SERVER } from '@/config/server';
import { useSessionStore } from '@/store/sessionStore';

export const SignInScreen = () => {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const serverUrl = useSessionStore(state => state.serverUrl);
  const [changingServer, setChangingServer] = useState(false);
  const closeSheet = () => setChangingServer(false);

  return (
    <View className="flex-1 flex-row bg-page" style={{ paddingTop: top }}>
      <Welcome />
      <Screen>
        <View className="w-full max-w-[420px] grow justify-center gap-3 self-center pt-10 md:pt-32">
          <View className="items-center gap-1 pb-4">
            <Logo />
            <Text variant="display" role="heading" className="pt-3 text-center">
              {APP_NAME}
            </Text>
            <Text color="muted" className="text-center">
              Explore together. Stay in touch.
            </Text>
          </View>
          <Card>
            <View className="gap-4 p-1.5">
              {serverUrl ? <SignInForm /> : <ServerForm current="" />}
            </View>
          </Card>
          {!!serverUrl && (
            <Button
              title="Create an account"
              variant="plain"
              onPress={() => navigation.navigate('SignUp')}
            />
          )}
          {CAN_CHOOSE_SERVER && !!serverUrl && (
            <Button
              title={serverUrl.replace('https://', '')}
              label="Change the server"
              hint={serverUrl}
              icon="server-outline"
              variant="plain"
              size="small"
              onPress={() => setChangingServer(true)}
            />
          )}
        </View>
      </Screen>
      <Sheet visible={changingServer} title="Your school's server" onClose={closeSheet}>
        <ServerForm current={serverUrl} onChosen={closeSheet} />
      </Sheet>
    </View>
  );
};
