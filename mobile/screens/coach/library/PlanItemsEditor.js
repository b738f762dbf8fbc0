import { useState } from 'react';

import { ActionButton, InlineNotice } from '../../../components';
import { createEditorItem, MAX_ITEM_COUNT } from '../../../src/domain/coaching/planInputs';
import { moveItem, removeItem, replaceItem } from '../../../src/utils/arrays';
import ExercisePickerSheet from '../../shared/workouts/ExercisePickerSheet';
import ListItemMenu from '../../shared/workouts/ListItemMenu';
import PlanItemCard from './PlanItemCard';

/** Edits one day's list of `EditorItem`. */
const PlanItemsEditor = ({ items, areErrorsVisible, onChange }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      {items.map((item, index) => (
        <PlanItemCard
          key={item.exercise.id}
          item={item}
          areErrorsVisible={areErrorsVisible}
          onChange={inputs => onChange(replaceItem(items, index, { ...item, inputs }))}
          menu={
            <ListItemMenu
              title={item.exercise.name}
              index={index}
              isLast={index === items.length - 1}
              removeLabel="Remove exercise"
              onMove={newIndex => onChange(moveItem(items, index, newIndex))}
              onRemove={() => onChange(removeItem(items, index))}
            />
          }
        />
      ))}
      {items.length < MAX_ITEM_COUNT ? (
        <ActionButton
          variant="tonal"
          icon="add"
          label="Add exercise"
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <InlineNotice message={`A day holds up to ${MAX_ITEM_COUNT} exercises.`} />
      )}
      {isPickerOpen && (
        <ExercisePickerSheet
          excludedIds={items.map(item => item.exercise.id)}
          onSelect={exercise => onChange([...items, createEditorItem(exercise)])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default PlanItemsEditor;
