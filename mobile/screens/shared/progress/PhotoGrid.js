import { useMemo, useState } from 'react';

import { RecordList } from '../../../components';
import { sortNewestFirst } from '../../../src/domain/progress/ordering';
import { buildPhotoRows, POSE_LABELS } from '../../../src/domain/progress/photos';
import { formatLongDate } from '../../../src/utils/dates';
import ImageViewer from '../images/ImageViewer';
import ComparisonBar from './ComparisonBar';
import PhotoComparisonSheet from './PhotoComparisonSheet';
import PhotoGridRow from './PhotoGridRow';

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

export default PhotoGrid;
