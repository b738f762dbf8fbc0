import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  ListRow,
  NoMatchesState,
  QueryBoundary,
  RecordList,
  SearchField,
  StatusBadge,
} from '../../../components';
import { UNIT_LABELS } from '../../../src/domain/coaching/exerciseInputs';
import { filterBySearch } from '../../../src/domain/search';
import { useExercises } from '../../../src/hooks/workouts/useExercises';
import ExerciseIcon from '../../shared/workouts/ExerciseIcon';

const CatalogueList = () => {
  const navigation = useNavigation();
  const exercisesQuery = useExercises();
  const [searchText, setSearchText] = useState('');

  const renderExercise = exercise => (
    <ListRow
      leading={<ExerciseIcon exercise={exercise} />}
      title={exercise.name}
      subtitle={`${exercise.muscleGroup} · ${UNIT_LABELS[exercise.unit]}`}
      trailing={exercise.isArchived && <StatusBadge label="Archived" />}
      onPress={() => navigation.navigate('ExerciseEditor', { exercise })}
    />
  );

  return (
    <QueryBoundary query={exercisesQuery} subject="exercises" skeleton={{ rowCount: 8 }}>
      {exercises => (
        <RecordList
          query={exercisesQuery}
          items={filterBySearch(
            exercises,
            searchText,
            ({ name, muscleGroup }) => `${name} ${muscleGroup}`,
          )}
          renderItem={renderExercise}
          header={
            <SearchField
              placeholder="Search exercises"
              value={searchText}
              onChangeText={setSearchText}
            />
          }
          emptyState={<NoMatchesState searchText={searchText} />}
        />
      )}
    </QueryBoundary>
  );
};

export default CatalogueList;
