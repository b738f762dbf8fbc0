import moment from 'moment';

import fieldLimits from '../../api/fieldLimits.json';
import { createNumberParser, createTextParser } from '../fieldParsers';

const MAX_DURATION_MINUTES = 24 * 60;

export const LIVE_DRAFT_PARSERS = { title: createTextParser(fieldLimits.WorkoutLogInput.title) };

export const PAST_DRAFT_PARSERS = {
  ...LIVE_DRAFT_PARSERS,
  startedAt: value =>
    moment().isBefore(value) ? { error: 'Choose a time that has already passed.' } : { value },
  durationMinutes: createNumberParser({
    noun: 'a length',
    unit: 'minutes',
    minimum: 1,
    maximum: MAX_DURATION_MINUTES,
    isInteger: true,
  }),
};
