export const home = {
  thisWeek: 'This week',
  power: 'Power',
  cardio: 'Cardio',
  weekSummary: 'Power and cardio points this week, by day',
  points: '{{period}}: {{power}} power points, {{cardio}} cardio points',
  noPoints: 'Points come from bag work, and from heart rate in zone 3 and up.',
  rewards: 'Rewards',
  rewardsHint: 'See what your points get you',
  runClass: 'Run class',
  runClassHint: 'Start, pause and skip rounds',
  ownClass: 'Yours: {{title}}, {{time}}',
} as const;
