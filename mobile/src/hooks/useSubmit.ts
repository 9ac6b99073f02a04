import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { ApiError, messageOf } from '@/services/api/errors';

interface Submission {
  /** Resolves once the form has been sent, or shows why it was not. */
  submit: () => Promise<void>;
  busy: boolean;
}

/** Sends a valid form. The server's refusal shows at the field that it names, or in `FormError`. */
export const useSubmit = <Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => Promise<unknown>
): Submission => {
  const busy = form.formState.isSubmitting;
  const validateAndSend = form.handleSubmit(async values => {
    try {
      await send(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : undefined;
      const problem = { message: messageOf(error) };
      if (field && typeof get(form.getValues(), field) === 'string') {
        form.setError(field as FieldPath<Values>, problem, { shouldFocus: true });
      } else {
        form.setError('root', problem);
      }
    }
  });
  return { busy, submit: async () => (busy ? undefined : validateAndSend()) };
};
