import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ChipGroup, Column, FieldFrame, IconButton, Row, TextBox } from '../../../components';
import {
  createEditorDay,
  getDayLabel,
  MAX_DAY_COUNT,
  parseDayTitle,
} from '../../../src/domain/coaching/planInputs';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { radii, useThemedStyles } from '../../../src/theme';
import { moveItem, removeItem, replaceItem } from '../../../src/utils/arrays';
import ListItemMenu from '../../shared/workouts/ListItemMenu';
import PlanItemsEditor from './PlanItemsEditor';

const REMOVE_CONFIRMATION = {
  title: 'Remove this day?',
  message: 'Its exercises and targets leave the plan.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

/** Binds to the form's `days`, a list of `EditorDay`, and edits one of them at a time. */
const PlanDaysField = () => {
  const styles = useThemedStyles(createStyles);
  const { field, fieldState } = useController({ name: 'days' });
  const [selectedIndex, setSelectedIndex] = useState(0);
  const days = field.value;
  const day = days[selectedIndex];

  const changeDays = (newDays, newIndex) => {
    field.onChange(newDays);
    setSelectedIndex(newIndex);
  };
  const changeDay = changes =>
    field.onChange(replaceItem(days, selectedIndex, { ...day, ...changes }));
  const removeAction = useAsyncAction({
    confirmation: day.items.length > 0 && REMOVE_CONFIRMATION,
    failureTitle: 'Couldn’t remove the day',
    action: () => changeDays(removeItem(days, selectedIndex), Math.max(selectedIndex - 1, 0)),
  });

  return (
    <Column gap="md">
      <ChipGroup
        label="Day"
        options={days.map((item, index) => ({ value: index, label: getDayLabel(item, index) }))}
        value={selectedIndex}
        onChange={setSelectedIndex}
      >
        {days.length < MAX_DAY_COUNT && (
          <IconButton
            icon="add"
            size={20}
            color="primary"
            label="Add day"
            onPress={() => changeDays([...days, createEditorDay(days.length)], days.length)}
            style={styles.addButton}
          />
        )}
      </ChipGroup>
      <FieldFrame label="Day name" errorMessage={fieldState.error?.message}>
        <Row gap="xs">
          <Column isFlexible>
            <TextBox
              // A failed submission focuses this input, which scrolls the days' error into view.
              ref={field.ref}
              label="Day name"
              value={day.title}
              isInvalid={fieldState.invalid && 'error' in parseDayTitle(day.title)}
              enterKeyHint="done"
              onChangeText={title => changeDay({ title })}
            />
          </Column>
          {days.length > 1 && (
            <ListItemMenu
              title={getDayLabel(day, selectedIndex)}
              index={selectedIndex}
              isLast={selectedIndex === days.length - 1}
              removeLabel="Remove day"
              onMove={newIndex => changeDays(moveItem(days, selectedIndex, newIndex), newIndex)}
              onRemove={removeAction.run}
            />
          )}
        </Row>
      </FieldFrame>
      <PlanItemsEditor
        items={day.items}
        areErrorsVisible={fieldState.invalid}
        onChange={items => changeDay({ items })}
      />
    </Column>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    addButton: { borderRadius: radii.control, backgroundColor: colors.primaryContainer },
  });

export default PlanDaysField;
