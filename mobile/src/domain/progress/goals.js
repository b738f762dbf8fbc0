import moment from 'moment';

import { formatDayInline } from '../../utils/dates';
import { preventLineBreaks } from '../../utils/text';
import { formatMetricValue, formatResult, METRIC_FORMATS } from '../workouts/formatting';
import { BODY_METRICS, formatMeasurement } from './measurements';

const STATUS_ORDER = ['active', 'achieved', 'abandoned'];

export const sortGoalsByStatus = goals =>
  STATUS_ORDER.flatMap(status => goals.filter(goal => goal.status === status));

export const isGoalOverdue = ({ status, deadline }, today) =>
  status === 'active' && deadline !== null && deadline < today;

export const getGoalIcon = ({ metric }) => (BODY_METRICS[metric] ?? METRIC_FORMATS[metric]).icon;

export const formatGoalValue = ({ metric, exerciseId }, value) =>
  exerciseId ? formatMetricValue(metric, value) : formatMeasurement(metric, value);

/** The percentage of an active goal, which never rounds up to 100. */
export const formatGoalPercent = ({ progressPct }) => `${Math.min(Math.round(progressPct), 99)}%`;

export const getGoalSubject = ({ metric, exerciseName }) =>
  exerciseName ?? BODY_METRICS[metric].label;

const describeCurrentValue = ({ metric, exerciseId, currentValue }) => {
  if (currentValue === null) {
    return exerciseId ? 'No personal best yet' : 'No new measurement yet';
  }
  return `Now ${(exerciseId ? formatResult : formatMeasurement)(metric, currentValue)}`;
};

/** "Now 85 kg · by 30 Apr" or "Reached 14 Dec" */
export const describeGoalState = (goal, today) => {
  if (goal.status === 'achieved') {
    // A personal best can be older than the goal that it achieves.
    return `Reached ${formatDayInline(moment.max(moment(goal.achievedAt), moment(goal.createdAt)))}`;
  }
  if (goal.status === 'abandoned') {
    return `Stopped ${formatDayInline(goal.abandonedAt)}`;
  }
  if (goal.deadline === null) {
    return describeCurrentValue(goal);
  }
  const preposition = isGoalOverdue(goal, today) ? 'was due' : 'by';
  const deadlineText = `${preposition} ${formatDayInline(goal.deadline)}`;
  return `${describeCurrentValue(goal)} · ${preventLineBreaks(deadlineText)}`;
};
