import moment from 'moment';

import { FormDateField } from '../../../components';

const TakenAtField = () => (
  <FormDateField
    name="takenAt"
    label="Date and time"
    mode="datetime"
    maximum={moment().endOf('minute').toISOString()}
  />
);

export default TakenAtField;
