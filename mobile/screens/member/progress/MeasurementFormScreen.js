import moment from 'moment';

import { FormChoiceField, FormNumberField, FormScreen, InlineNotice } from '../../../components';
import {
  BODY_METRIC_OPTIONS,
  BODY_METRICS,
  parseMeasurementValue,
} from '../../../src/domain/progress/measurements';
import { useMeasurementWrites } from '../../../src/hooks/progress/useMeasurements';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import TakenAtField from './TakenAtField';

const DELETE_CONFIRMATION = {
  title: 'Delete this measurement?',
  message: 'It leaves your chart and no longer counts towards a goal.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** The route's params are the measurement to edit, or only the `metric` of a new one. */
const MeasurementFormScreen = ({ navigation, route: { params: measurement } }) => {
  const { id, source = 'manual', value = null, takenAt = moment().toISOString() } = measurement;
  const { addMeasurement, editMeasurement, removeMeasurement } = useMeasurementWrites();
  const form = useValidatedForm({
    defaultValues: { metric: measurement.metric, value, takenAt },
    parsers: { value: parseMeasurementValue },
  });
  const metric = form.watch('metric');
  const { label, unit } = BODY_METRICS[metric];

  const showSavedMetric = () =>
    navigation.popTo('Tabs', { screen: 'Progress', params: { section: 'measurements', metric } });

  return (
    <FormScreen
      title={id ? `Edit ${label.toLowerCase()}` : 'New measurement'}
      form={form}
      onSubmit={values => (id ? editMeasurement(id, values) : addMeasurement(values))}
      onSaved={metric === measurement.metric ? null : showSavedMetric}
      deletion={
        id && {
          label: 'Delete measurement',
          confirmation: DELETE_CONFIRMATION,
          onDelete: () => removeMeasurement(measurement),
        }
      }
    >
      {!id && <FormChoiceField name="metric" label="Measurement" options={BODY_METRIC_OPTIONS} />}
      <FormNumberField name="value" label="Value" unit={unit} autoFocus={!id} />
      <TakenAtField />
      {source !== 'manual' && (
        <InlineNotice
          icon="sync"
          message="This value was synced. If you change it, Topset keeps your version."
        />
      )}
    </FormScreen>
  );
};

export default MeasurementFormScreen;
