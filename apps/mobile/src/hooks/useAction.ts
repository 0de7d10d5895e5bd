import { useMutation } from '@tanstack/react-query';
import { messageOf } from '../services/api';
import { notify } from '../utils/notify';

/** A one-tap call to the server, whose outcome is told in a flash message. */
export function useAction<Input = void>(call: (input: Input) => Promise<unknown>, done?: string) {
  return useMutation({
    mutationFn: call,
    onSuccess: () => done && notify(done),
    onError: (error) => notify(messageOf(error), 'negative'),
  });
}
