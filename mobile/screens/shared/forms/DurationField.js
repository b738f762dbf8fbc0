import { useController } from 'react-hook-form';

import { AppText, Column, FieldFrame, Row, TextBox } from '../../../components';
import { joinDurationInput, splitDurationInput } from '../../../src/domain/durationInput';
import { formatInputValue } from '../../../src/domain/numberInput';

const UNITS_BY_PART = { minutes: 'min', seconds: 'sec' };

/** Minutes and seconds, for a form field that `createDurationParser` parses. */
const DurationField = ({ name, label }) => {
  const { field, fieldState } = useController({ name });
  const parts = splitDurationInput(field.value);

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <Row>
        {Object.entries(UNITS_BY_PART).map(([part, unit], index) => (
          <Column key={part} isFlexible>
            <TextBox
              ref={index === 0 ? field.ref : null}
              label={`${label} ${part}`}
              value={formatInputValue(parts[part])}
              placeholder="0"
              inputMode="numeric"
              enterKeyHint="done"
              isInvalid={fieldState.invalid}
              trailing={<AppText color="textSubtle">{unit}</AppText>}
              onChangeText={text => field.onChange(joinDurationInput({ ...parts, [part]: text }))}
            />
          </Column>
        ))}
      </Row>
    </FieldFrame>
  );
};

export default DurationField;
