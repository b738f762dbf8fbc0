import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FormProvider } from 'react-hook-form';

import { FormSubmitButton, FormTextField } from '../../../components';
import { ApiError } from '../../../src/api/errors';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { createSubmitHandler } from '../../../src/utils/formSubmission';
import { fillField, pressButton } from '../../support/interactions';

const TitleForm = ({ onSubmit }) => {
  const form = useValidatedForm({ defaultValues: { title: '' }, parsers: {} });
  const submitForm = createSubmitHandler(form, onSubmit);
  return (
    <FormProvider {...form}>
      <FormTextField name="title" label="Title" onSubmitEditing={submitForm} />
      <FormSubmitButton label="Save" onPress={submitForm} />
    </FormProvider>
  );
};

it('marks the field that a 422 names and keeps what was typed', async () => {
  const error = new ApiError({
    status: 422,
    code: 'invalid_input',
    fieldErrors: [{ field: 'title' }],
  });
  render(<TitleForm onSubmit={() => Promise.reject(error)} />);

  await fillField('Title', 'Push day');
  await pressButton('Save');

  expect(
    await screen.findByText('This wasn’t accepted. Check it and try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Push day');
});

it('ignores the keyboard’s submit key while a submission is pending', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  render(<TitleForm onSubmit={onSubmit} />);
  await pressButton('Save');

  await act(async () => {
    fireEvent(screen.getByLabelText('Title'), 'submitEditing');
  });

  expect(onSubmit).toHaveBeenCalledTimes(1);
});
