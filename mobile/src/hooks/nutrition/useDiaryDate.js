import { useNavigation, useRoute } from '@react-navigation/native';
import moment from 'moment';

import { useToday } from '../useToday';

/** Returns `[date, setDate]` for the route's `date` parameter. Without a valid one it follows today. */
export const useDiaryDate = () => {
  const navigation = useNavigation();
  const today = useToday();
  const routeDate = useRoute().params?.date;
  return [
    moment(routeDate, 'YYYY-MM-DD', true).isValid() ? routeDate : today,
    date => navigation.setParams({ date: date === today ? undefined : date }),
  ];
};
