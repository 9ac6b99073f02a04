import { SettingsGroup, SettingsRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { deleteAccount } from '@/services/account';
import { helpSender } from '@/services/help/actions';
import { sendQueue } from '@/services/queue/queue';
import { signOut } from '@/services/session';
import { confirm, type Question } from '@/store/overlayStore';
import { formatCount } from '@/utils/format';

const signOutQuestion = (): Question => {
  const anyway = { action: 'Sign out anyway', cancel: 'Stay signed in', destructive: true };
  if (helpSender.presses.items().length > 0) {
    return {
      ...anyway,
      title: 'Your help request has not been sent',
      message: 'It cannot be sent while you are signed out. Stay signed in, and find an adult.',
    };
  }
  const unsent = sendQueue.view.getState().items.length;
  if (unsent > 0) {
    return {
      ...anyway,
      title: `${formatCount(unsent, 'item')} not sent yet`,
      message: 'Nothing more will be sent until you sign in again on this device.',
    };
  }
  return {
    title: 'Sign out?',
    message: 'This device will stop sharing its position and getting alerts.',
    action: 'Sign out',
  };
};

const DELETE_QUESTION: Question = {
  title: 'Delete your account?',
  message: 'Your photo, posts, comments, likes and positions are erased. This cannot be undone.',
  action: 'Delete',
  destructive: true,
};

export const LeaveGroup = ({ userId }: { userId: string }) => {
  const leave = useAction(async () => {
    if (await confirm(signOutQuestion())) await signOut();
  });
  const erase = useAction(async () => {
    if (await confirm(DELETE_QUESTION)) await deleteAccount(userId);
  });

  return (
    <SettingsGroup>
      <SettingsRow icon="log-out" label="Sign out" destructive onPress={leave.run} />
      <SettingsRow icon="trash" label="Delete account" destructive onPress={erase.run} />
    </SettingsGroup>
  );
};
