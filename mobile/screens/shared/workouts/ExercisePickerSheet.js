import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppIcon,
  BottomSheet,
  ChipGroup,
  Column,
  ListRow,
  NoMatchesState,
  QueryBoundary,
  RecordList,
  SearchField,
} from '../../../components';
import { filterBySearch } from '../../../src/domain/search';
import { useExercises } from '../../../src/hooks/workouts/useExercises';
import { spacing } from '../../../src/theme';
import ExerciseIcon from './ExerciseIcon';

const ALL_GROUPS = 'All';

const listGroupOptions = exercises =>
  [ALL_GROUPS, ...new Set(exercises.map(exercise => exercise.muscleGroup).sort())].map(group => ({
    value: group,
    label: group,
  }));

/** Offers the catalogue without `excludedIds`, with `preferredIds` first and in their order. */
const ExercisePickerSheet = ({
  title = 'Add exercise',
  excludedIds = [],
  preferredIds = [],
  onSelect,
  onClose,
}) => {
  const exercisesQuery = useExercises();
  const [searchText, setSearchText] = useState('');
  const [muscleGroup, setMuscleGroup] = useState(ALL_GROUPS);

  const getRank = ({ id }) =>
    preferredIds.includes(id) ? preferredIds.indexOf(id) : preferredIds.length;

  const listMatches = exercises =>
    filterBySearch(exercises, searchText, exercise => `${exercise.name} ${exercise.muscleGroup}`)
      .filter(exercise => !exercise.isArchived && !excludedIds.includes(exercise.id))
      .filter(exercise => muscleGroup === ALL_GROUPS || exercise.muscleGroup === muscleGroup)
      .sort((left, right) => getRank(left) - getRank(right));

  const renderExercise = exercise => (
    <ListRow
      label={exercise.name}
      leading={<ExerciseIcon exercise={exercise} />}
      title={exercise.name}
      subtitle={exercise.muscleGroup}
      trailing={<AppIcon name="add" size={22} color="primary" />}
      onPress={() => {
        onClose();
        onSelect(exercise);
      }}
    />
  );

  return (
    <BottomSheet title={title} isFullHeight onClose={onClose}>
      <QueryBoundary query={exercisesQuery} subject="exercises">
        {exercises => (
          <>
            <Column gap="md" style={styles.filters}>
              <SearchField
                placeholder="Search exercises"
                value={searchText}
                onChangeText={setSearchText}
              />
              <ChipGroup
                isScrollable
                label="Muscle group"
                options={listGroupOptions(exercises)}
                value={muscleGroup}
                onChange={setMuscleGroup}
              />
            </Column>
            <RecordList
              items={listMatches(exercises)}
              renderItem={renderExercise}
              emptyState={<NoMatchesState searchText={searchText || muscleGroup} />}
            />
          </>
        )}
      </QueryBoundary>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

export default ExercisePickerSheet;
