import { useFormState } from 'react-hook-form';

import Column from '../layout/Column';
import ActionButton from '../primitives/ActionButton';
import InlineNotice from '../states/InlineNotice';

/** The enclosing form's submit button, below the error of its last failed submission. */
const FormSubmitButton = ({ label, onPress }) => {
  const { errors, isSubmitting } = useFormState();
  const submitError = errors.root?.submit;
  return (
    <Column gap="sm">
      {submitError && (
        <InlineNotice tone="danger" icon="alert-circle" message={submitError.message} />
      )}
      <ActionButton label={label} isLoading={isSubmitting} onPress={onPress} />
    </Column>
  );
};

export default FormSubmitButton;
