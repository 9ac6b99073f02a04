import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Banner } from '@/components/ui';

/** The failure of a `useSubmit` that belongs to no one field. */
export const FormError = <Values extends FieldValues, Parsed>({
  control,
  className,
}: {
  control: Control<Values, unknown, Parsed>;
  className?: string;
}) => {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} className={className} /> : null;
};
