import { SettingsGroup, SettingsRow, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { replaceOwnLinkCode } from '@/services/account';
import { confirm } from '@/store/overlayStore';
import type { User } from '@outdoor/contract/accounts';

export const LinkCodeGroup = ({ user }: { user: User }) => {
  const replace = useAction(async () => {
    const agreed = await confirm({
      title: 'Replace your link code?',
      message: 'The old code will stop working. Parents who are already linked stay linked.',
      action: 'Replace',
    });
    if (agreed) await replaceOwnLinkCode(user);
  });

  return (
    <SettingsGroup title="Parents">
      <SettingsRow
        icon="people"
        label="Link code"
        description="Give it only to your parents."
        trailing={
          <Text bold selectable testID="link-code" className="tracking-wider">
            {user.linkCode}
          </Text>
        }
      />
      <SettingsRow icon="refresh" label="Replace link code" onPress={replace.run} />
    </SettingsGroup>
  );
};
