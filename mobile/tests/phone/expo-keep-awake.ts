import { useEffect } from 'react';

export const display = { staysOn: false };

export const useKeepAwake = () =>
  useEffect(() => {
    display.staysOn = true;
    return () => void (display.staysOn = false);
  }, []);
