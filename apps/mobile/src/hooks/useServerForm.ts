import { yupResolver } from '@hookform/resolvers/yup';
import type { InputRule } from '@pfa/core/inputs';
import { useForm, type DefaultValues, type Path, type Resolver } from 'react-hook-form';
import { object, string } from 'yup';
import { ApiError, messageOf } from '../services/api';

export const required = (message: string): InputRule => ({ accepts: (text) => text !== '', message });

interface Options<Name extends string> {
  rules: Record<Name, InputRule>;
  initial?: Partial<Record<NoInfer<Name>, string>>;
  /** The field to blame for a refusal, by its code, where the server names none. */
  blame?: Record<string, NoInfer<Name>>;
  send: (values: Record<NoInfer<Name>, string>) => Promise<unknown>;
}

/** A form of text fields under the server's own input rules. A refusal lands on its field, else in `failure`. */
export function useServerForm<Name extends string>({ rules, initial, blame, send }: Options<Name>) {
  type Values = Record<Name, string>;
  const names = Object.keys(rules) as Name[];
  const perField = <T>(valueOf: (name: Name) => T) =>
    Object.fromEntries(names.map((name) => [name, valueOf(name)]));

  const schema = object(
    perField((name) => string().test('rule', rules[name].message, (text = '') => rules[name].accepts(text))),
  );
  const { control, handleSubmit, setError, formState, ...form } = useForm<Values>({
    resolver: yupResolver(schema) as unknown as Resolver<Values>,
    defaultValues: perField((name) => initial?.[name] ?? '') as DefaultValues<Values>,
  });

  const submit = handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      const blamed = error instanceof ApiError ? (blame?.[error.code] ?? error.field) : undefined;
      const field = names.find((name) => name === blamed) as Path<Values> | undefined;
      setError(field ?? 'root', { message: messageOf(error) });
    }
  });

  return {
    ...form,
    control,
    isSending: formState.isSubmitting,
    failure: formState.errors.root?.message,
    submit: () => void (formState.isSubmitting || submit()),
    /** Props that make a field's return key move on to another. */
    thenFocus: (name: Path<Values>) =>
      ({
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(name),
      }) as const,
  };
}
