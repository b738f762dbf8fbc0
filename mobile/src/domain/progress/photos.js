import moment from 'moment';

import { formatFullDate, toDateKey } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';

export const PHOTOS_PER_ROW = 3;
export const POSE_LABELS = { front: 'Front', side: 'Side', back: 'Back' };

const POSES = Object.keys(POSE_LABELS);

export const describePhoto = ({ pose, takenAt }) =>
  `${POSE_LABELS[pose]} photo, ${formatFullDate(takenAt)}`;

/** Splits `photos` into grid rows `{id, date, isFirstOfDate, photos}`. A date's photos are in pose order. */
export const buildPhotoRows = photos => {
  const photosByDate = new Map();
  for (const photo of photos) {
    const date = toDateKey(photo.takenAt);
    photosByDate.set(date, [...(photosByDate.get(date) ?? []), photo]);
  }
  return [...photosByDate].flatMap(([date, datePhotos]) => {
    const sorted = POSES.flatMap(pose => datePhotos.filter(photo => photo.pose === pose));
    return Array.from({ length: Math.ceil(sorted.length / PHOTOS_PER_ROW) }, (_, rowIndex) => ({
      id: `${date}/${rowIndex}`,
      date,
      isFirstOfDate: rowIndex === 0,
      photos: sorted.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW),
    }));
  });
};

/** "Same day", "12 days apart" or "1 year, 2 months apart" */
export const formatTimeBetween = (earlier, later) => {
  const start = moment(earlier).startOf('day');
  const end = moment(later).startOf('day');
  const monthCount = end.diff(start, 'months');
  const parts = [
    [Math.floor(monthCount / 12), 'year'],
    [monthCount % 12, 'month'],
    [end.diff(start.add(monthCount, 'months'), 'days'), 'day'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, unit]) => formatCount(count, unit));
  return parts.length > 0 ? `${parts.slice(0, 2).join(', ')} apart` : 'Same day';
};
