import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../src/theme';
import AppIcon from '../primitives/AppIcon';
import AppText from '../primitives/AppText';
import PressableArea from '../primitives/PressableArea';
import Column from './Column';

/**
 * A pressable row without `trailing` or `control` shows a chevron. `control` is a button or switch
 * that stays outside the row's own touch target, so that a screen reader reaches both. A
 * `subtitleLineLimit` of 0 shows the whole subtitle.
 */
const ListRow = ({
  leading,
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  subtitleLineLimit = 2,
  trailing,
  control,
  label,
  onPress,
}) => {
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <AppText variant={titleVariant} color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSubtle" numberOfLines={subtitleLineLimit}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
      {onPress && !trailing && !control && (
        <AppIcon name="chevron-forward" size={18} color="textSubtle" />
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <PressableArea label={label} onPress={() => onPress()} style={styles.content}>
          {content}
        </PressableArea>
      ) : (
        <View accessible aria-label={label} style={styles.content}>
          {content}
        </View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  control: { paddingRight: spacing.lg },
});

export default ListRow;
