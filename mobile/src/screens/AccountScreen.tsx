import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { LeaveGroup } from '@/components/account/LeaveGroup';
import { LocationRow } from '@/components/account/LocationRow';
import { ProfileHeader } from '@/components/account/ProfileHeader';
import { BeaconSetting } from '@/components/beacons/BeaconSetting';
import { LinkCodePanel } from '@/components/family/LinkCodePanel';
import {
  Card,
  Column,
  Columns,
  Screen,
  Section,
  SettingsGroup,
  SettingsRow,
} from '@/components/ui';
import { useUser } from '@/hooks/useUser';

export const AccountScreen = () => {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Screen flush wide className="md:px-6">
      <ProfileHeader user={user} />
      <View className="p-4 md:px-0">
        <Columns>
          <Column>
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
            {!!user.linkCode && (
              <Section title="For your parents">
                <Card>
                  <LinkCodePanel pupilId={user.id} name={user.displayName} code={user.linkCode} />
                </Card>
              </Section>
            )}
          </Column>
          <Column>
            <SettingsGroup title="Outdoors">
              <LocationRow role={user.role} />
              <BeaconSetting />
              {user.role === 'teacher' && (
                <SettingsRow
                  icon="radio"
                  label="Beacon resources"
                  description="What each beacon in the city tells."
                  onPress={() => navigation.navigate('Beacons')}
                />
              )}
              {user.role === 'teacher' && (
                <SettingsRow
                  icon="map"
                  label="School places"
                  description="Your own names for the places in posts."
                  onPress={() => navigation.navigate('SchoolPlaces')}
                />
              )}
            </SettingsGroup>
            <LeaveGroup userId={user.id} />
          </Column>
        </Columns>
      </View>
    </Screen>
  );
};
