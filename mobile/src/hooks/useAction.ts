import { useMutation } from '@tanstack/react-query';

import { messageOf } from '@/services/api/errors';
import { toast } from '@/store/overlayStore';

interface Action<Input> {
  run: (input: Input) => void;
  busy: boolean;
}

/** What a button does outside a form: it is busy meanwhile, and a failure shows as a toast. */
export const useAction = <Input = void>(
  perform: (input: Input) => Promise<unknown>
): Action<Input> => {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: error => toast(messageOf(error), 'danger'),
    gcTime: 0,
  });
  return { run: mutate, busy: isPending };
};
