export { FormField } from './FormField';
export { SelectField } from './SelectField';
export { TextField } from './TextField';
export { FIELD_KINDS } from './fieldKinds';
export { SubmitButton } from './SubmitButton';
