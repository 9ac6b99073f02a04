import { View } from 'react-native';

import { Button, ButtonRow, confirm, Text, toast } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { shareText } from '@/services/documents/share';
import { serverUrlOf } from '@/store/sessionStore';

interface CodePanelProps {
  name: 'join code' | 'link code';
  code: string;
  /** What to do with the code. Shared with the school's address beneath. */
  invitation: string;
  replace: () => Promise<unknown>;
}

export const CodePanel = ({ name, code, invitation, replace }: CodePanelProps) => {
  const sharing = useAction(async () => {
    const outcome = await shareText(`${invitation}\n${serverUrlOf('/app/')}`);
    if (outcome === 'copied') toast('Invitation copied');
  });
  const replacing = useAction(async () => {
    const agreed = await confirm({
      title: `Replace the ${name}?`,
      message: 'The old code stops working. Nothing changes for those who have already used it.',
      action: 'Replace code',
    });
    if (agreed) await replace();
  });
  return (
    <View className="gap-3">
      <View className="items-center gap-1 rounded-xl bg-brand-soft p-3">
        <Text variant="overline" color="brand">
          {name}
        </Text>
        <Text variant="display" selectable testID={name} className="tracking-[4px]">
          {code}
        </Text>
      </View>
      <ButtonRow>
        <Button
          title="Share"
          label={`Share the ${name}`}
          icon="share-outline"
          variant="outline"
          size="small"
          onPress={sharing.run}
        />
        <Button
          title="Replace"
          label={`Replace the ${name}`}
          icon="refresh"
          variant="outline"
          size="small"
          busy={replacing.busy}
          onPress={replacing.run}
        />
      </ButtonRow>
    </View>
  );
};
