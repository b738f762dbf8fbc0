import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Column, RowGroup, SectionHeading, SwipeToDelete } from '../../../components';
import { computeTotals, formatKcal } from '../../../src/domain/nutrition/macros';
import { useFoodWrites } from '../../../src/hooks/nutrition/useFoodWrites';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import FoodEntryRow from './FoodEntryRow';

/** The form that the row opens offers the same deletion without a gesture. */
const EditableEntryRow = ({ entry }) => {
  const navigation = useNavigation();
  const [isSwipedOpen, setIsSwipedOpen] = useState(false);
  const { deleteEntryWithUndo } = useFoodWrites();
  const deleteAction = useAsyncAction({
    action: () => deleteEntryWithUndo(entry),
    failureTitle: 'Couldn’t delete this food',
  });
  // Releasing a swipe must not count as a press on the row.
  const openForm = () => !isSwipedOpen && navigation.navigate('EditFood', { entry });

  return (
    <SwipeToDelete
      label={`Delete ${entry.name}`}
      onDelete={deleteAction.run}
      onOpenChange={setIsSwipedOpen}
    >
      <FoodEntryRow entry={entry} onPress={openForm} />
    </SwipeToDelete>
  );
};

const MealSection = ({ meal, date, entries, isReadOnly }) => {
  const navigation = useNavigation();
  if (entries.length === 0) {
    const addAction = {
      label: 'Add food',
      accessibilityLabel: `Add food to ${meal.label}`,
      onPress: () => navigation.navigate('AddFood', { date, meal: meal.value }),
    };
    return isReadOnly ? null : <SectionHeading title={meal.label} action={addAction} />;
  }

  const EntryRow = isReadOnly ? FoodEntryRow : EditableEntryRow;
  return (
    <Column gap="md">
      <SectionHeading title={meal.label} detail={formatKcal(computeTotals(entries).kcal)} />
      <RowGroup>
        {entries.map(entry => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </Column>
  );
};

export default MealSection;
