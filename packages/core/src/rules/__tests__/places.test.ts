import fc from 'fast-check';

import {
  addOnBag,
  cancelReservation,
  checkIn,
  leaveClass,
  reserve,
  ruleOnAttendance,
  undoCheckIn,
} from '../places/actions';
import type { Room } from '../places/room';
import { changePresence, entryOf, hasFreePlace, holdsPlace, waitlist } from '../places/room';
import { settle } from '../places/settle';
import { MINUTE_MS } from '../time';

const START = Date.parse('2027-01-20T23:00:00Z');
const MEMBERS_STEPS = ['reserve', 'wait', 'cancel', 'checkIn', 'undo', 'leave', 'clock'] as const;
const GYMS_STEPS = ['listed', 'added', 'removed', 'capacity', 'move', 'lapse'] as const;

type Step = {
  does: (typeof MEMBERS_STEPS)[number] | (typeof GYMS_STEPS)[number];
  who: string;
  bag: number | null;
  amount: number;
};

function steps(kinds: readonly Step['does'][]) {
  const step = fc.record<Step>({
    does: fc.constantFrom(...kinds),
    who: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
    bag: fc.option(fc.integer({ min: 1, max: 4 })),
    amount: fc.integer({ min: 1, max: 12 }),
  });
  return fc.array(step, { minLength: 10, maxLength: 80, size: 'max' });
}

function emptyRoom(): Room {
  return {
    now: START - 40 * MINUTE_MS,
    startsAt: START,
    runsFrom: START,
    runsTo: START + 45 * MINUTE_MS,
    ended: false,
    cancelled: false,
    capacity: 3,
    bags: [1, 2, 3, 4],
    takesReservations: true,
    holdMs: 15 * MINUTE_MS,
    entries: [],
    notices: [],
  };
}

function apply(room: Room, { does, who, bag, amount }: Step) {
  const entry = entryOf(room, who);
  switch (does) {
    case 'reserve':
    case 'wait':
      return entry.active && reserve(room, entry, bag, does === 'wait');
    case 'cancel':
      return cancelReservation(room, entry);
    case 'checkIn':
      return entry.active && checkIn(room, entry, bag, 'manual');
    case 'undo':
      return undoCheckIn(room, entry);
    case 'leave':
      return leaveClass(room, entry);
    case 'added':
    case 'removed':
      if (does === 'added' && bag !== null) return addOnBag(room, entry, bag, 'coach');
      return ruleOnAttendance(room, entry, does, 'coach');
    case 'listed': {
      const attended = entry.presence.staffRuling !== 'removed';
      return changePresence(entry, { attended, gymListed: true, gymBag: bag });
    }
    case 'capacity':
      room.capacity = amount % 6;
      return;
    case 'lapse':
      entry.active = false;
      return;
    case 'move':
      for (const key of ['startsAt', 'runsFrom', 'runsTo'] as const)
        room[key] += amount * 20 * MINUTE_MS;
      break;
    case 'clock':
      room.now += amount * MINUTE_MS;
  }
  room.ended = room.now >= room.runsTo;
}

function checkEveryStep(kinds: readonly Step['does'][], check: (room: Room) => boolean) {
  const property = fc.property(steps(kinds), (run) => {
    const room = emptyRoom();
    return run.every((step) => {
      apply(room, step);
      settle(room);
      return check(room);
    });
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
}

const ALL_STEPS = [...MEMBERS_STEPS, ...MEMBERS_STEPS, ...GYMS_STEPS];

test('members can never overfill a class', () => {
  checkEveryStep(MEMBERS_STEPS, (room) => room.entries.filter(holdsPlace).length <= room.capacity);
});

test('no bag is ever held twice, whatever the gym and staff do', () => {
  checkEveryStep(ALL_STEPS, (room) => {
    const bags = room.entries.filter(holdsPlace).flatMap(({ place }) => place.bag ?? []);
    return new Set(bags).size === bags.length;
  });
});

test('nobody waits while a place is free, and no two share a ticket', () => {
  checkEveryStep(ALL_STEPS, (room) => {
    const tickets = waitlist(room).map(({ place }) => place.ticket);
    return (
      new Set(tickets).size === tickets.length && (tickets.length === 0 || !hasFreePlace(room))
    );
  });
});

test('whoever attends a class that is still on is checked in, and nobody else is', () => {
  checkEveryStep(
    ALL_STEPS,
    ({ ended, entries }) =>
      ended ||
      entries.every(({ place, presence }) => presence.attended === (place.status === 'checkedIn')),
  );
});

test('settling again changes nothing, and leaves nothing overdue', () => {
  checkEveryStep(ALL_STEPS, (room) => {
    const settled = JSON.stringify(room);
    settle(room);
    const isOverdue = room.entries.some(({ place }) => (place.dueAt ?? Infinity) <= room.now);
    return JSON.stringify(room) === settled && !isOverdue;
  });
});

test("a member's moves in one class are bounded, and a repeat stays harmless", () => {
  const room = { ...emptyRoom(), now: START };
  const tap = (bag: number) => {
    const refusal = checkIn(room, entryOf(room, 'a'), bag, 'tag');
    settle(room);
    return refusal;
  };
  const refusals = Array.from({ length: 301 }, (_, turn) => tap(1 + (turn % 2)));
  expect(refusals.indexOf('too_many_moves')).toBe(300);
  expect(tap(2)).toBeNull();
});
