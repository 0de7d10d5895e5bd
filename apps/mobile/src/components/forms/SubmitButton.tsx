import { Button, Note } from '../common';

interface Props {
  label: string;
  form: { submit: () => void; isSending: boolean; failure?: string };
  disabled?: boolean;
}

/** A form's button, under the reason for its last failure. */
export function SubmitButton({ label, form, disabled }: Props) {
  return (
    <>
      {!!form.failure && <Note tone="negative">{form.failure}</Note>}
      <Button label={label} onPress={form.submit} busy={form.isSending} disabled={disabled} />
    </>
  );
}
