import { configure } from '@testing-library/react-native';

import { removeAllFiles } from '../phone/expo-file-system';

// The first use of a screen compiles it, which is slow on a busy machine.
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // Replies and events from a real server arrive when they will, outside any act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterAll(removeAllFiles);
