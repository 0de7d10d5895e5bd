export { FormField } from './FormField';
export { SelectField } from './SelectField';
export { TextField } from './TextField';
