import { appStateListeners, system } from '../../../../support/system';

export default {
  get currentState() {
    return system.appState;
  },
  addEventListener: (event: string, listener: (state: string) => void) => {
    if (event === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
};
