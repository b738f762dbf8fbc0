/** The rows of a client's overview. Each opens `routeName` with `{memberId}`. */
export const CLIENT_LINKS = [
  { routeName: 'ClientWorkouts', icon: 'barbell', title: 'Workouts', subtitle: 'Every logged set' },
  {
    routeName: 'ClientBests',
    icon: 'trophy',
    tone: 'personalBest',
    title: 'Personal bests',
    subtitle: 'Records and charts',
  },
  {
    routeName: 'ClientSchedule',
    icon: 'calendar',
    title: 'Schedule',
    subtitle: 'Planned, done and missed',
  },
  {
    routeName: 'ClientNutrition',
    icon: 'restaurant',
    title: 'Nutrition',
    subtitle: 'Targets and food totals',
  },
  {
    routeName: 'ClientProgress',
    icon: 'stats-chart',
    title: 'Progress',
    subtitle: 'Goals, measurements and photos',
  },
  {
    routeName: 'ClientChat',
    icon: 'chatbubble-ellipses',
    title: 'Chat',
    subtitle: 'Your conversation',
  },
];
