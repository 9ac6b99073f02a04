import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { ApiError, messageOf } from '@/services/api/errors';

interface Submission<Result> {
  /** Gives what `send` gave, or nothing when the form shows why it was not sent. */
  submit: () => Promise<Result | undefined>;
  busy: boolean;
}

/** Sends a valid form. The server's refusal shows at the field that it names, or in `FormError`. */
export const useSubmit = <Values extends FieldValues, Parsed, Result>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => Promise<Result>
): Submission<Result> => {
  const busy = form.formState.isSubmitting;

  const show = (error: unknown): undefined => {
    const field = error instanceof ApiError ? error.field : undefined;
    const problem = { message: messageOf(error) };
    if (field && typeof get(form.getValues(), field) === 'string') {
      form.setError(field as FieldPath<Values>, problem, { shouldFocus: true });
    } else {
      form.setError('root', problem);
    }
  };

  const submit = async (): Promise<Result | undefined> => {
    if (busy) return undefined;
    let result: Result | undefined;
    await form.handleSubmit(async values => {
      result = await send(values).catch(show);
    })();
    return result;
  };
  return { busy, submit };
};
