import type { FeedClass } from '@gym/core/contracts/feed';

import { aClass, aMember } from '../../../../../backend/src/__tests__/support/records';
import type { RemoteBackend } from '../../../__tests__/support/remoteBackend';

const SIX_PM = Date.parse('2027-01-20T18:00:00-05:00');

/** Minutes after 6:00 pm at the gym. */
export const minutes = (count: number) => SIX_PM + count * 60_000;

export const BAG_7_TAG = '04A224B2C35E80';

export const engineRoom = (extra: Partial<FeedClass> = {}) =>
  aClass('engine', SIX_PM, { title: 'Engine Room', instructorId: 'coach', ...extra });
export const shadowFlow = (extra: Partial<FeedClass> = {}) =>
  aClass('shadow', minutes(-50), { title: 'Shadow Flow', type: 'nobag', ...extra });
export const heavyHitters = (extra: Partial<FeedClass> = {}) =>
  aClass('heavy', SIX_PM, {
    title: 'Heavy Hitters',
    type: 'bag',
    capacity: 12,
    instructorId: 'coach',
    ...extra,
  });

type Options = { at?: number; reservations?: boolean };

/** A gym with 12 bags, two members, a coach and these classes, by default at 5:50 pm. */
export async function classGym(
  backend: RemoteBackend,
  classes: FeedClass[],
  options: Options = {},
) {
  const { at = minutes(-10), reservations = true } = options;
  await backend.setTime(at);
  const gym = await backend.addGym();
  await gym.feed({
    settings: { features: { reservations } },
    members: [
      aMember('ann', { name: 'Ann Okafor' }),
      aMember('bob', { name: 'Bob Lindqvist' }),
      aMember('coach', { name: 'Dana Reyes', role: 'staff' }),
    ],
    bags: Array.from({ length: 12 }, (_, index) => ({
      number: index + 1,
      tagId: index === 6 ? BAG_7_TAG : `TAG-${index + 1}`,
    })),
    classes,
  });
  const classId = await gym.classId(classes[0]?.id ?? '');
  const [ann, bob, coach] = await Promise.all([
    gym.member('ann'),
    gym.member('bob'),
    gym.member('coach'),
  ]);
  /** The first class, as Ann sees it. */
  const annsView = () => ann.read(`/classes/${classId}`);
  const bagId = async (number: number) => (await annsView()).bags[number - 1].id as string;
  return { gym, classId, ann, bob, coach, annsView, bagId };
}
