import { memo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppIcon, AppText, NumberCell, PressableArea, SwipeToDelete } from '../../../components';
import { useAdapters } from '../../../src/context/AdaptersContext';
import { useToastQueue } from '../../../src/context/ToastQueueContext';
import { parseSetInputs, SET_INPUTS } from '../../../src/domain/workouts/setInputs';
import { useDraftActions } from '../../../src/hooks/workouts/useWorkoutDraft';
import { radii, sizes, spacing, useThemedStyles } from '../../../src/theme';
import SetNumberButton from './SetNumberButton';
import { setTableStyles } from './setTableStyles';

/** `recordText` is set only on the row that beats the personal best. */
const SetRow = ({ exercise, set, index, previousText, recordText }) => {
  const styles = useThemedStyles(createStyles);
  const { haptics } = useAdapters();
  const { enqueueToast } = useToastQueue();
  const actions = useDraftActions();
  const [wasCompletionRejected, setWasCompletionRejected] = useState(false);

  const setName = `${exercise.name} set ${index + 1}`;
  const { errors } = parseSetInputs(exercise.unit, set.inputs);
  const visibleErrors = (set.isCompleted || wasCompletionRejected ? errors : null) ?? {};
  const [errorMessage] = Object.values(visibleErrors);

  const toggleCompletion = () => {
    if (set.isCompleted) {
      actions.reopenSet(exercise.id, set.id);
    } else if (errors) {
      setWasCompletionRejected(true);
    } else {
      Keyboard.dismiss();
      haptics.playImpact();
      actions.completeSet(exercise.id, set.id);
    }
  };

  const removeSet = () => {
    actions.removeSet(exercise.id, set.id);
    enqueueToast({
      title: 'Set removed',
      tone: 'primary',
      icon: 'trash',
      action: { label: 'Undo', onPress: () => actions.restoreSet(exercise.id, set, index) },
    });
  };

  return (
    <SwipeToDelete label={`Remove ${setName}`} onDelete={removeSet}>
      <View
        style={[styles.container, set.isCompleted && styles.completed, recordText && styles.record]}
      >
        <View style={setTableStyles.row}>
          <SetNumberButton
            setName={setName}
            setNumber={index + 1}
            isRecord={Boolean(recordText)}
            onRemove={removeSet}
          />
          <AppText
            variant="caption"
            color="textSubtle"
            align="center"
            aria-label={`Last time: ${previousText ?? 'none'}`}
            style={setTableStyles.previousColumn}
          >
            {previousText ?? '–'}
          </AppText>
          <View style={setTableStyles.inputColumns}>
            {SET_INPUTS[exercise.unit].columns.map(({ name, label, isInteger }) => (
              <NumberCell
                key={name}
                label={`${setName} ${label}`}
                placeholder="0"
                value={set.inputs[name]}
                isInteger={isInteger}
                isInvalid={name in visibleErrors}
                isTransparent={set.isCompleted}
                onChangeText={text => actions.changeSetInput(exercise.id, set.id, name, text)}
                style={isInteger ? setTableStyles.integerColumn : setTableStyles.decimalColumn}
              />
            ))}
          </View>
          <PressableArea
            role="checkbox"
            label={`Complete ${setName}`}
            aria-checked={set.isCompleted}
            onPress={toggleCompletion}
            style={[setTableStyles.checkColumn, styles.checkbox, set.isCompleted && styles.checked]}
          >
            <AppIcon
              name="checkmark"
              size={22}
              color={set.isCompleted ? 'surface' : 'textSubtle'}
            />
          </PressableArea>
        </View>
        {errorMessage || recordText ? (
          <AppText
            variant="captionStrong"
            color={errorMessage ? 'danger' : 'personalBest'}
            aria-live="polite"
            style={styles.message}
          >
            {errorMessage ?? recordText}
          </AppText>
        ) : null}
      </View>
    </SwipeToDelete>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    container: { paddingVertical: spacing.xs },
    completed: { backgroundColor: colors.successContainer },
    record: { backgroundColor: colors.personalBestContainer },
    checkbox: {
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    checked: { backgroundColor: colors.success },
    message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  });

export default memo(SetRow);
