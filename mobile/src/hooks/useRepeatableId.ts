import { useRef } from 'react';

import { newId } from '@/utils/newId';

type SendWithId = (content: unknown, send: (id: string) => Promise<void>) => Promise<void>;

/** A failed send may still have arrived. Sending the same content again reuses its id. */
export const useRepeatableId = (): SendWithId => {
  const failed = useRef<{ id: string; content: string }>(null);
  return async (value, send) => {
    const content = JSON.stringify(value);
    const id = failed.current?.content === content ? failed.current.id : newId();
    failed.current = { id, content };
    await send(id);
    failed.current = null;
  };
};
