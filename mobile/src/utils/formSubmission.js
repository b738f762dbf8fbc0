import { getErrorMessage } from './errorMessages';

const REJECTED_FIELD_MESSAGE = 'This wasn’t accepted. Check it and try again.';

const showSubmitError = (form, error, errorMessages) => {
  const message = getErrorMessage(error, errorMessages);
  const mappedField = errorMessages[error.code]?.field;
  if (mappedField) {
    form.setError(mappedField, { message }, { shouldFocus: true });
    return;
  }
  form.setError('root.submit', { message });
  for (const { field } of error.fieldErrors ?? []) {
    if (field in form.getValues()) {
      form.setError(field, { message: REJECTED_FIELD_MESSAGE });
    }
  }
};

/**
 * Returns a function that validates `form`, calls `onSubmit(values)` and shows a rejection in the
 * form. `errorMessages` maps API error codes to text, or to `{field, message}`.
 */
export const createSubmitHandler = (form, onSubmit, errorMessages = {}) =>
  form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      showSubmitError(form, error, errorMessages);
    }
  });
