import { FlatList, StyleSheet } from 'react-native';

import { AppIcon, AppText, Column, FieldFrame, SurfaceCard } from '../../../components';
import { formatKcal } from '../../../src/domain/nutrition/macros';
import { useRecentFoods } from '../../../src/hooks/nutrition/useRecentFoods';
import { spacing } from '../../../src/theme';
import { formatNumber } from '../../../src/utils/numbers';

const RecentFoods = ({ meal, isDisabled, onSelect }) => {
  const foods = useRecentFoods(meal);
  if (foods.length === 0) {
    return null;
  }

  const renderFood = ({ item: food }) => {
    const portion = `${formatNumber(food.grams)} g · ${formatKcal(food.kcal)}`;
    return (
      <SurfaceCard
        label={`Add ${food.name}, ${portion}`}
        onPress={() => onSelect(food)}
        style={styles.card}
      >
        <Column style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {food.name}
          </AppText>
          <AppText variant="caption" color="textSubtle" numberOfLines={1}>
            {portion}
          </AppText>
        </Column>
        <AppIcon name="add-circle" size={26} color="primary" />
      </SurfaceCard>
    );
  };

  return (
    <FieldFrame label="Recent foods">
      <FlatList
        // Each meal has its own order, so the scroll position resets with it.
        key={meal}
        horizontal
        data={foods}
        renderItem={renderFood}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.list, isDisabled && styles.disabled]}
        contentContainerStyle={styles.listContent}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  disabled: { pointerEvents: 'none' },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { maxWidth: 240, flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flexShrink: 1 },
});

export default RecentFoods;
