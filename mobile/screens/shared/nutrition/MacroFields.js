import { MACROS } from '../../../src/domain/nutrition/macros';
import NumberFieldRow from '../forms/NumberFieldRow';

const FIELDS = MACROS.map(({ field, label }) => ({ name: field, label }));

const MacroFields = fieldProps => <NumberFieldRow fields={FIELDS} unit="g" {...fieldProps} />;

export default MacroFields;
