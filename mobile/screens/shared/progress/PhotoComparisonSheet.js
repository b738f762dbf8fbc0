import { StyleSheet } from 'react-native';

import { AppText, BottomSheet, Column, Row, ScrollContent, StatusBadge } from '../../../components';
import { describePhoto, formatTimeBetween, POSE_LABELS } from '../../../src/domain/progress/photos';
import { radii } from '../../../src/theme';
import { formatFullDate } from '../../../src/utils/dates';
import AuthorizedImage from '../images/AuthorizedImage';

const ComparedPhoto = ({ label, photo }) => (
  <Column isFlexible gap="sm">
    <AuthorizedImage
      image={{ url: photo.url }}
      label={`${label}: ${describePhoto(photo)}`}
      style={styles.image}
    />
    <Column align="center">
      <AppText variant="label" color="textSubtle">
        {label} · {POSE_LABELS[photo.pose]}
      </AppText>
      <AppText variant="section">{formatFullDate(photo.takenAt)}</AppText>
    </Column>
  </Column>
);

const PhotoComparisonSheet = ({ earlierPhoto, laterPhoto, onClose }) => (
  <BottomSheet title="Side by side" onClose={onClose}>
    <ScrollContent>
      <Row align="flex-start">
        <ComparedPhoto label="Before" photo={earlierPhoto} />
        <ComparedPhoto label="After" photo={laterPhoto} />
      </Row>
      <Row justify="center">
        <StatusBadge
          tone="primary"
          icon="calendar-outline"
          label={formatTimeBetween(earlierPhoto.takenAt, laterPhoto.takenAt)}
        />
      </Row>
    </ScrollContent>
  </BottomSheet>
);

const styles = StyleSheet.create({
  image: { aspectRatio: 1 / 2, borderRadius: radii.card },
});

export default PhotoComparisonSheet;
