import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup } from '../../../components';
import { formatTarget } from '../../../src/domain/workouts/formatting';
import ExerciseIcon from '../workouts/ExerciseIcon';

/** A plan day's exercises with their targets. Each opens the member's history of that exercise. */
const PlanItemList = ({ memberId, items }) => {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {items.map(({ exerciseId, exercise, ...target }) => (
        <ListRow
          key={exerciseId}
          leading={<ExerciseIcon exercise={exercise} />}
          title={exercise.name}
          subtitle={formatTarget(target)}
          onPress={() => navigation.navigate('ExerciseHistory', { memberId, exerciseId })}
        />
      ))}
    </RowGroup>
  );
};

export default PlanItemList;
