import { useController } from 'react-hook-form';

import ChipGroup from '../primitives/ChipGroup';
import SegmentedControl from '../primitives/SegmentedControl';
import FieldFrame from './FieldFrame';

/** A choice among `options` (`{value, label}`), as wrapping chips or, for a few short labels, segments. */
const FormChoiceField = ({ name, label, hint, options, isSegmented = false, onChange }) => {
  const { field, fieldState } = useController({ name });
  const Control = isSegmented ? SegmentedControl : ChipGroup;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Control
        label={label}
        options={options}
        value={field.value}
        onChange={value => {
          field.onChange(value);
          onChange?.(value);
        }}
      />
    </FieldFrame>
  );
};

export default FormChoiceField;
