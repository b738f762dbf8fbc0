import { formatInputValue } from '../../src/domain/numberInput';
import AppText from '../primitives/AppText';
import FormTextField from './FormTextField';

const FormNumberField = ({ unit, isInteger = false, ...fieldProps }) => (
  <FormTextField
    inputMode={isInteger ? 'numeric' : 'decimal'}
    enterKeyHint="done"
    formatValue={formatInputValue}
    trailing={unit && <AppText color="textSubtle">{unit}</AppText>}
    {...fieldProps}
  />
);

export default FormNumberField;
