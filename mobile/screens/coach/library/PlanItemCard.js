import { StyleSheet } from 'react-native';

import { AppText, Column, NumberCell, Row, SurfaceCard } from '../../../components';
import { parseEditorItem, TARGET_COLUMNS } from '../../../src/domain/coaching/planInputs';
import { spacing } from '../../../src/theme';
import ExerciseIcon from '../../shared/workouts/ExerciseIcon';

const PlanItemCard = ({ item, menu, areErrorsVisible, onChange }) => {
  const { exercise, inputs } = item;
  const { errors = {} } = areErrorsVisible ? parseEditorItem(item) : {};
  const [errorMessage] = Object.values(errors);

  return (
    <SurfaceCard style={styles.card}>
      <Row gap="md" style={styles.header}>
        <ExerciseIcon exercise={exercise} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{exercise.name}</AppText>
          <AppText variant="caption" color="textSubtle">
            {exercise.muscleGroup}
          </AppText>
        </Column>
        {menu}
      </Row>
      <Row gap="md">
        {TARGET_COLUMNS[exercise.unit].map(({ name, heading, label, isInteger }) => (
          <Column key={name} isFlexible gap="xs">
            <AppText variant="label" color="textSubtle" align="center">
              {heading}
            </AppText>
            <NumberCell
              label={`${exercise.name} ${label}`}
              placeholder="–"
              value={inputs[name]}
              isInteger={isInteger}
              isInvalid={name in errors}
              onChangeText={text => onChange({ ...inputs, [name]: text })}
            />
          </Column>
        ))}
      </Row>
      {errorMessage && (
        <AppText variant="caption" color="danger" aria-live="polite">
          {errorMessage}
        </AppText>
      )}
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { marginRight: -spacing.md },
});

export default PlanItemCard;
