import { useQuery } from '@tanstack/react-query';

import {
  createMeasurement,
  deleteMeasurement,
  fetchMeasurementPage,
  fetchMeasurementSeries,
  updateMeasurement,
} from '../../api/measurements';
import { useSession } from '../../context/SessionContext';
import { mergeIntoPages } from '../../offline/pagedQueries';
import { buildProgressKey, updateProgressCache } from '../../offline/progress/progressQueries';
import { usePagedQuery } from '../usePagedQuery';

const buildListKey = (memberId, metric) => buildProgressKey(memberId, 'measurements', metric);

const selectChartPoints = ({ points }) =>
  points.map(({ takenAt, value }) => ({ date: new Date(takenAt), value }));

export const useMeasurements = (memberId, metric) => {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: buildListKey(memberId, metric),
    fetchPage: cursor => fetchMeasurementPage(api, { memberId, metric, cursor }),
  });
};

/** A query whose `data` is the metric's `{date, value}` chart points, oldest first. */
export const useMeasurementSeries = (memberId, metric) => {
  const { api } = useSession();
  return useQuery({
    queryKey: buildProgressKey(memberId, 'measurementSeries', metric),
    queryFn: () => fetchMeasurementSeries(api, { memberId, metric }),
    select: selectChartPoints,
  });
};

export const useMeasurementWrites = () => {
  const session = useSession();
  const { api, userId } = session;

  const mergeIntoList = measurement =>
    updateProgressCache(session, buildListKey(userId, measurement.metric), data =>
      mergeIntoPages(data, measurement),
    );

  return {
    addMeasurement: async values => mergeIntoList(await createMeasurement(api, values)),
    editMeasurement: async (id, values) => mergeIntoList(await updateMeasurement(api, id, values)),
    removeMeasurement: async measurement => {
      await deleteMeasurement(api, measurement.id);
      await mergeIntoList({ ...measurement, isDeleted: true });
    },
  };
};
