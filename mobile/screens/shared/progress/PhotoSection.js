import { EmptyState, QueryBoundary } from '../../../components';
import { usePhotos } from '../../../src/hooks/progress/usePhotos';
import PhotoGrid from './PhotoGrid';

const SKELETON = { cardHeights: [180, 180, 180], rowCount: 0 };

/** Read-only without `onAdd` and `onEdit`. */
const PhotoSection = ({ memberId, onAdd, onEdit }) => {
  const photosQuery = usePhotos(memberId);
  const emptyState = (
    <EmptyState
      icon="camera-outline"
      title="No photos yet"
      message={
        onAdd
          ? 'See your body change. Only you and your coach have access.'
          : 'Photos appear here once your client adds one.'
      }
      action={onAdd && { label: 'Add a photo', icon: 'add', onPress: onAdd }}
    />
  );

  return (
    <QueryBoundary query={photosQuery} subject="photos" skeleton={SKELETON}>
      {photos => (
        <PhotoGrid photos={photos} query={photosQuery} emptyState={emptyState} onEdit={onEdit} />
      )}
    </QueryBoundary>
  );
};

export default PhotoSection;
