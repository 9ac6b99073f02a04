import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { LeaveGroup } from '@/components/account/LeaveGroup';
import { LinkCodeGroup } from '@/components/account/LinkCodeGroup';
import { LocationRow } from '@/components/account/LocationRow';
import { ProfileHeader } from '@/components/account/ProfileHeader';
import { Screen, SettingsGroup, SettingsRow } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

export const AccountScreen = () => {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Screen flush>
      <ProfileHeader user={user} />
      <View className="gap-6 px-4 pt-6">
        <SettingsGroup title="Profile">
          <SettingsRow
            icon="person"
            label="Name and school"
            onPress={() => navigation.navigate('EditProfile')}
          />
          <SettingsRow
            icon="key"
            label="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </SettingsGroup>
        {!!user.linkCode && <LinkCodeGroup user={user} />}
        <SettingsGroup title="Outdoors">
          <LocationRow role={user.role} />
        </SettingsGroup>
        <LeaveGroup />
      </View>
    </Screen>
  );
};
