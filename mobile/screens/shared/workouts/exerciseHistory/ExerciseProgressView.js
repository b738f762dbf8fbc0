import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { QueryBoundary, RecordList, SegmentedControl } from '../../../../components';
import { useExerciseHistory } from '../../../../src/hooks/workouts/useWorkoutLogs';
import PastSetsCard from './PastSetsCard';
import ProgressChartCard from './ProgressChartCard';
import RecordRow from './RecordRow';
import RepRecords from './RepRecords';
import WaysToBeat from './WaysToBeat';

const SECTIONS = [
  { value: 'sets', label: 'Past sets' },
  { value: 'records', label: 'Records' },
];
const REP_SECTIONS = [...SECTIONS, { value: 'reps', label: 'Best by reps' }];

const ExerciseProgressView = ({ memberId, progress, onRefresh }) => {
  const navigation = useNavigation();
  const [section, setSection] = useState('sets');
  const historyQuery = useExerciseHistory(memberId, progress.exercise.id);
  const openLog = logId => navigation.push('WorkoutLog', { memberId, logId });
  const refetch = () => Promise.all([onRefresh(), historyQuery.refetch()]);

  // All sections share one list, so that switching keeps the chart and the scroll position.
  const listPropsBySection = {
    sets: {
      query: { ...historyQuery, refetch },
      items: historyQuery.data ?? [],
      isGrouped: false,
      renderItem: log => <PastSetsCard log={log} progress={progress} onOpenLog={openLog} />,
      emptyState: (
        <QueryBoundary isInline query={historyQuery} subject="past sets" skeleton={{ rowCount: 3 }}>
          {() => null}
        </QueryBoundary>
      ),
    },
    records: {
      query: { refetch },
      items: [...progress.improvements].reverse(),
      getKey: result => result.logId,
      renderItem: result => <RecordRow result={result} progress={progress} onOpenLog={openLog} />,
    },
    reps: { query: { refetch }, items: [] },
  };

  return (
    <RecordList
      {...listPropsBySection[section]}
      header={
        <>
          <ProgressChartCard progress={progress} />
          <WaysToBeat progress={progress} />
          <SegmentedControl
            options={progress.exercise.unit === 'kg_reps' ? REP_SECTIONS : SECTIONS}
            value={section}
            onChange={setSection}
          />
          {section === 'reps' && <RepRecords points={progress.points} onOpenLog={openLog} />}
        </>
      }
    />
  );
};

export default ExerciseProgressView;
