export const home = {
  thisWeek: 'This week',
  power: 'Power',
  cardio: 'Cardio',
  weekSummary: 'Power and cardio points this week, by day',
  points: '{{period}}: {{power}} power points, {{cardio}} cardio points',
  rewards: 'Rewards',
  rewardsHint: 'Your points, and what they get you',
  runClass: 'Run class',
  runClassHint: 'Start, pause and skip rounds',
} as const;
