import { useState } from 'react';
import { WebView } from 'react-native-webview';

import { Button, EmptyState } from '@/components/ui';

export interface ViewerFrameProps {
  uri: string;
  title: string;
}

/** Android's WebView cannot show a PDF by itself, so it is given our server's viewer page. */
export const ViewerFrame = ({ uri, title }: ViewerFrameProps) => {
  const [failed, setFailed] = useState(false);
  if (failed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="Could not load"
        message="Check your connection and try again."
      >
        <Button title="Retry" variant="outline" onPress={() => setFailed(false)} />
      </EmptyState>
    );
  }
  return (
    <WebView
      source={{ uri }}
      aria-label={title}
      // Nothing of a course stays behind on the phone.
      incognito
      startInLoadingState
      onError={() => setFailed(true)}
      onHttpError={() => setFailed(true)}
      onRenderProcessGone={() => setFailed(true)}
      onContentProcessDidTerminate={() => setFailed(true)}
    />
  );
};
