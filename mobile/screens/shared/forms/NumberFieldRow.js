import { useFormState } from 'react-hook-form';

import { AppText, Column, FormNumberField, Row } from '../../../components';

/** Number `fields` (`{name, label}`) side by side. Their errors use the row's full width. */
const NumberFieldRow = ({ fields, ...fieldProps }) => {
  const { errors } = useFormState();
  const errorMessages = new Set(fields.map(({ name }) => errors[name]?.message).filter(Boolean));

  return (
    <Column gap="sm">
      <Row align="flex-start">
        {fields.map(({ name, label }) => (
          <Column key={name} isFlexible>
            <FormNumberField name={name} label={label} isErrorHidden {...fieldProps} />
          </Column>
        ))}
      </Row>
      {[...errorMessages].map(message => (
        <AppText key={message} variant="caption" color="danger" aria-live="polite">
          {message}
        </AppText>
      ))}
    </Column>
  );
};

export default NumberFieldRow;
