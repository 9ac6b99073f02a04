import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Sheet } from '@/components/ui';
import { useWebcamStore } from '@/services/mediaPicker/webcam';

import { WebcamView } from './WebcamView';

const cancel = (): void => useWebcamStore.getState().session?.finish({ status: 'cancelled' });

/** Shows the webcam when `pickMedia` opens it. Leaving the screen releases the camera. */
export const WebcamSheet = () => {
  const session = useWebcamStore(state => state.session);
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? cancel : undefined), [isFocused]);

  return (
    session && (
      <Sheet visible title="Camera" onClose={cancel}>
        <WebcamView key={session.stream.id} session={session} />
      </Sheet>
    )
  );
};
