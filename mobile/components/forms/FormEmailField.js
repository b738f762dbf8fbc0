import FormTextField from './FormTextField';

const FormEmailField = fieldProps => (
  <FormTextField
    name="email"
    label="Email"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...fieldProps}
  />
);

export default FormEmailField;
