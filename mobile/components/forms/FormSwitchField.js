import { useController } from 'react-hook-form';

import ListRow from '../layout/ListRow';
import ToggleSwitch from './ToggleSwitch';

/** A row for a `RowGroup`. */
const FormSwitchField = ({ name, label, hint, isDisabled }) => {
  const { field } = useController({ name });
  return (
    <ListRow
      title={label}
      subtitle={hint}
      control={
        <ToggleSwitch
          label={label}
          value={field.value}
          isDisabled={isDisabled}
          onChange={field.onChange}
        />
      }
    />
  );
};

export default FormSwitchField;
