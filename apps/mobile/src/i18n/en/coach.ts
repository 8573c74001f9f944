export const coach = {
  title: 'Coach view',
  empty: 'Nobody is checked in yet',
  emptyMessage: 'Members appear here as they check in.',
  freeBag: 'Bag {{bag}}: free',
  zoneShort: 'Z{{zone}}',
  noHeartRate: 'no heart rate',
  heartRate: '{{bpm}} bpm, zone {{zone}}',
  points_one: '{{count}} point',
  points_other: '{{count}} points',
  pointsShort: 'pts',
} as const;
