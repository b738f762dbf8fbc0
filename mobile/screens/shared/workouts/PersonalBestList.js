import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  EmptyState,
  ListRow,
  NoMatchesState,
  QueryBoundary,
  RecordList,
  ScrollContent,
  SearchField,
} from '../../../components';
import { filterBySearch } from '../../../src/domain/search';
import { formatSet, METRIC_FORMATS } from '../../../src/domain/workouts/formatting';
import { isRecentResult, sortByLatestBest } from '../../../src/domain/workouts/recentProgress';
import { useTrainingProgress } from '../../../src/hooks/workouts/useTrainingProgress';
import { formatDayInline } from '../../../src/utils/dates';
import { joinDetails } from '../../../src/utils/text';
import ExerciseIcon from './ExerciseIcon';
import RecordHeroCard from './RecordHeroCard';
import ResultValue from './ResultValue';

const describeSource = ({ metric, best }) =>
  metric === 'est1rm' ? formatSet(best.set) : METRIC_FORMATS[metric].bestLabel;

const PersonalBestRow = ({ progress, onPress }) => {
  const { exercise, metric, best } = progress;
  const isRecent = isRecentResult(best);
  return (
    <ListRow
      leading={
        <ExerciseIcon exercise={exercise} metric={metric} isRecord={isRecent && best.isRecord} />
      }
      title={exercise.name}
      subtitle={joinDetails([describeSource(progress), formatDayInline(best.date)])}
      trailing={<ResultValue metric={metric} result={best} isGainVisible={isRecent} />}
      onPress={onPress}
    />
  );
};

const SearchableBests = ({ memberId, query }) => {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const progressList = sortByLatestBest(query.data);
  const latestProgress = progressList.find(progress => progress.personalBest);
  const openHistory = ({ exercise }) =>
    navigation.navigate('ExerciseHistory', { memberId, exerciseId: exercise.id });

  return (
    <RecordList
      query={query}
      items={filterBySearch(progressList, searchText, progress => progress.exercise.name)}
      getKey={progress => progress.exercise.id}
      renderItem={progress => (
        <PersonalBestRow progress={progress} onPress={() => openHistory(progress)} />
      )}
      header={
        <>
          {latestProgress && searchText === '' && (
            <RecordHeroCard
              overline={`Latest best · ${formatDayInline(latestProgress.best.date)}`}
              metric={latestProgress.metric}
              value={latestProgress.best.value}
              caption={`${latestProgress.exercise.name} · ${describeSource(latestProgress)}`}
              onPress={() => openHistory(latestProgress)}
            />
          )}
          <SearchField
            placeholder="Search exercises"
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      emptyState={<NoMatchesState searchText={searchText} />}
    />
  );
};

/** A member's best in every logged exercise. Without `onStartWorkout` it is a coach's read-only view. */
const PersonalBestList = ({ memberId, onStartWorkout }) => {
  const progressQuery = useTrainingProgress(memberId);
  return (
    <QueryBoundary query={progressQuery} subject="personal bests" skeleton={{ cardHeights: [140] }}>
      {progressById =>
        progressById.size > 0 ? (
          <SearchableBests memberId={memberId} query={progressQuery} />
        ) : (
          <ScrollContent onRefresh={progressQuery.refetch}>
            <EmptyState
              icon="trophy-outline"
              title="No personal bests yet"
              message={
                onStartWorkout
                  ? 'Log your first workout to set the numbers you’ll be chasing.'
                  : 'They appear here once your client logs their first workout.'
              }
              action={
                onStartWorkout && {
                  label: 'Start a workout',
                  icon: 'play',
                  onPress: onStartWorkout,
                }
              }
            />
          </ScrollContent>
        )
      }
    </QueryBoundary>
  );
};

export default PersonalBestList;
