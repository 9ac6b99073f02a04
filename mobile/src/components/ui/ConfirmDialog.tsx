import { ScrollView, View } from 'react-native';

import { dismissQuestion, useOverlayStore } from '@/store/overlayStore';

import { Button } from './Button';
import { KEYBOARD_STOP } from './keyboardStop';
import { Scrim } from './Scrim';
import { Text } from './Text';

export const ConfirmDialog = () => {
  const question = useOverlayStore(state => state.question);
  if (!question) return null;
  const { title, message, action, cancel = 'Cancel', destructive, answer } = question;
  return (
    <Scrim onDismiss={dismissQuestion} className="justify-center p-6">
      <View
        role="alertdialog"
        aria-label={title}
        className="max-h-full w-full max-w-[380px] gap-2 rounded-3xl bg-card p-5"
      >
        <ScrollView tabIndex={KEYBOARD_STOP} className="mb-2 grow-0">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {!!message && (
            <Text color="muted" className="pt-2">
              {message}
            </Text>
          )}
        </ScrollView>
        <Button
          title={action}
          variant={destructive ? 'danger' : 'gradient'}
          onPress={() => answer(true)}
        />
        <Button title={cancel} variant="plain" onPress={dismissQuestion} />
      </View>
    </Scrim>
  );
};
