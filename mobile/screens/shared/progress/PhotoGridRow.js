import { StyleSheet, View } from 'react-native';

import { Column, PressableArea, Row, SectionHeading, StatusBadge } from '../../../components';
import { describePhoto, PHOTOS_PER_ROW, POSE_LABELS } from '../../../src/domain/progress/photos';
import { radii, spacing, useThemedStyles } from '../../../src/theme';
import { formatDay } from '../../../src/utils/dates';
import AuthorizedImage from '../images/AuthorizedImage';

/** `row` comes from `buildPhotoRows`. */
const PhotoGridRow = ({ row: { date, isFirstOfDate, photos }, selectedIds, onPress }) => {
  const styles = useThemedStyles(createStyles);

  const renderTile = photo => {
    const isSelected = selectedIds.includes(photo.id);
    return (
      <PressableArea
        label={describePhoto(photo)}
        aria-selected={isSelected}
        onPress={() => onPress(photo)}
      >
        <AuthorizedImage image={{ url: photo.url, size: 'thumbnail' }} style={styles.thumbnail} />
        <View style={[StyleSheet.absoluteFill, styles.overlay, isSelected && styles.selected]}>
          <StatusBadge
            label={POSE_LABELS[photo.pose]}
            icon={isSelected ? 'checkmark' : null}
            tone={isSelected ? 'primary' : 'neutral'}
          />
        </View>
      </PressableArea>
    );
  };

  return (
    <Column gap="sm">
      {isFirstOfDate && <SectionHeading title={formatDay(date)} />}
      <Row>
        {Array.from({ length: PHOTOS_PER_ROW }, (_, index) => (
          <Column key={photos[index]?.id ?? index} isFlexible>
            {photos[index] && renderTile(photos[index])}
          </Column>
        ))}
      </Row>
    </Column>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    thumbnail: { aspectRatio: 3 / 4, borderRadius: radii.control },
    overlay: {
      alignItems: 'flex-start',
      justifyContent: 'flex-end',
      padding: spacing.sm,
      borderRadius: radii.control,
      pointerEvents: 'none',
    },
    selected: { padding: spacing.xs, borderWidth: spacing.xs, borderColor: colors.primary },
  });

export default PhotoGridRow;
