import { View } from 'react-native';

import { Banner, Button, ButtonRow, SettingsGroup, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { credentialsCsv, SLIPS_STYLE, slipsHtml } from '@/services/courses/credentialSheets';
import { printHtml, saveCsvFile } from '@/services/documents/files';
import { serverUrlOf } from '@/store/sessionStore';
import type { Credentials } from '@outdoor/contract/school-accounts';

const COLUMNS = [
  ['username', 'Username'],
  ['password', 'Password'],
  ['linkCode', 'Link code'],
] as const;

export const CredentialsList = ({ accounts }: { accounts: Credentials[] }) => {
  const print = useAction(() => printHtml(slipsHtml(accounts, serverUrlOf('/app/')), SLIPS_STYLE));
  const save = useAction(() => saveCsvFile('school-accounts.csv', credentialsCsv(accounts)));
  return (
    <>
      <Banner
        tone="warning"
        message="Passwords are shown only this once. Print or save them now."
      />
      <ButtonRow>
        <Button title="Print" icon="print-outline" busy={print.busy} onPress={print.run} />
        <Button
          title="Save as CSV"
          icon="download-outline"
          variant="outline"
          busy={save.busy}
          onPress={save.run}
        />
      </ButtonRow>
      <SettingsGroup>
        {accounts.map(account => (
          <View key={account.userId} testID="credentials" className="gap-0.5 py-3">
            <Text bold>{[account.displayName, account.groupName].filter(Boolean).join(' · ')}</Text>
            {COLUMNS.map(([name, label]) => (
              <View key={name} className="flex-row flex-wrap items-baseline gap-x-2">
                <Text variant="small" color="muted" className="min-w-20">
                  {label}
                </Text>
                <Text selectable testID={name} className="shrink">
                  {account[name]}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </SettingsGroup>
    </>
  );
};
