import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormField } from '@/components/ui';
import { useSubmit } from '@/hooks/useSubmit';
import { chooseServer, serverAddressSchema } from '@/services/serverAddress';

const schema = z.object({ address: serverAddressSchema });

interface ServerFormProps {
  current: string;
  onChosen?: () => void;
}

export const ServerForm = ({ current, onChosen }: ServerFormProps) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { address: current } });
  const { submit, busy } = useSubmit(form, async ({ address }) => {
    if (await chooseServer(address)) return onChosen?.();
    form.setError('address', {
      message: `No school server answers at ${address}. Check the address and your connection.`,
    });
  });
  return (
    <>
      <FormField
        control={form.control}
        name="address"
        label="Server address"
        kind="url"
        icon="server-outline"
        placeholder="outings.school.example"
        hint="Your school or teacher gives you this address."
        onSubmit={submit}
      />
      <Button title="Continue" busy={busy} onPress={submit} />
    </>
  );
};
