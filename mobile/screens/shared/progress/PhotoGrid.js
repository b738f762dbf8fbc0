import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton, AppText, Column, RecordList, Row } from '../../../components';
import { sortNewestFirst } from '../../../src/domain/progress/ordering';
import { buildPhotoRows, POSE_LABELS } from '../../../src/domain/progress/photos';
import { spacing } from '../../../src/theme';
import { formatLongDate } from '../../../src/utils/dates';
import ImageViewer from '../images/ImageViewer';
import PhotoComparisonSheet from './PhotoComparisonSheet';
import PhotoGridRow from './PhotoGridRow';

const ComparisonBar = ({ isSelecting, selectedCount, onStart, onCancel }) => {
  const prompt = selectedCount === 0 ? 'Tap the first photo.' : 'Now tap the second photo.';
  return (
    <Row style={styles.comparisonBar}>
      <Column isFlexible>
        <AppText color={isSelecting ? 'primary' : 'textSubtle'} aria-live="polite">
          {isSelecting ? prompt : 'See two side by side.'}
        </AppText>
      </Column>
      {isSelecting ? (
        <ActionButton isCompact variant="tonal" label="Cancel" onPress={onCancel} />
      ) : (
        <ActionButton
          isCompact
          variant="tonal"
          icon="swap-horizontal"
          label="Compare"
          onPress={onStart}
        />
      )}
    </Row>
  );
};

/** A press opens a photo or, after Compare, selects it. */
const PhotoGrid = ({ photos, query, emptyState, onEdit }) => {
  const [viewedId, setViewedId] = useState(null);
  const [isSelecting, setIsSelecting] = useState(false);
  const [selectedIds, setSelectedIds] = useState([]);
  const rows = useMemo(() => buildPhotoRows(sortNewestFirst(photos)), [photos]);
  const viewedPhoto = photos.find(({ id }) => id === viewedId);
  const selectedPhotos = sortNewestFirst(photos.filter(({ id }) => selectedIds.includes(id)));

  const toggleSelection = ({ id }) =>
    setSelectedIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));

  const endSelection = () => {
    setIsSelecting(false);
    setSelectedIds([]);
  };

  const editViewedPhoto = () => {
    setViewedId(null);
    onEdit(viewedPhoto);
  };

  return (
    <>
      {(photos.length > 1 || isSelecting) && (
        <ComparisonBar
          isSelecting={isSelecting}
          selectedCount={selectedPhotos.length}
          onStart={() => setIsSelecting(true)}
          onCancel={endSelection}
        />
      )}
      <RecordList
        isGrouped={false}
        items={rows}
        query={query}
        emptyState={emptyState}
        renderItem={row => (
          <PhotoGridRow
            row={row}
            selectedIds={selectedIds}
            onPress={isSelecting ? toggleSelection : photo => setViewedId(photo.id)}
          />
        )}
      />
      {viewedPhoto && (
        <ImageViewer
          image={{ url: viewedPhoto.url }}
          title={`${POSE_LABELS[viewedPhoto.pose]} photo`}
          subtitle={formatLongDate(viewedPhoto.takenAt)}
          actions={
            onEdit && [
              { icon: 'create-outline', label: 'Edit or delete photo', onPress: editViewedPhoto },
            ]
          }
          onClose={() => setViewedId(null)}
        />
      )}
      {selectedPhotos.length > 1 && (
        <PhotoComparisonSheet
          earlierPhoto={selectedPhotos[1]}
          laterPhoto={selectedPhotos[0]}
          onClose={endSelection}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  comparisonBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default PhotoGrid;
