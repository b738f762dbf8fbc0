import { Column, FormNumberField, Row } from '../../../components';
import { MACROS } from '../../../src/domain/nutrition/macros';

const MacroFields = fieldProps => (
  <Row align="flex-start">
    {MACROS.map(({ field, label }) => (
      <Column key={field} isFlexible>
        <FormNumberField name={field} label={label} unit="g" {...fieldProps} />
      </Column>
    ))}
  </Row>
);

export default MacroFields;
