import { useController } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import TextBox from './TextBox';

/** Binds to the field `name` of the enclosing form. Other props go to the `TextInput`. */
const FormTextField = ({
  name,
  label,
  hint,
  formatValue = value => value ?? '',
  isErrorHidden = false,
  style,
  ...inputProps
}) => {
  const { field, fieldState } = useController({ name });
  const errorMessage = isErrorHidden ? null : fieldState.error?.message;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage} style={style}>
      <TextBox
        ref={field.ref}
        label={label}
        value={formatValue(field.value)}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default FormTextField;
