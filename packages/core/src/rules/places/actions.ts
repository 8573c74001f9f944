import { DAY_MS } from '../time';
import type { Entry, Presence, Room } from './room';
import {
  bagByGym,
  changePlace,
  changePresence,
  checkInOpensAt,
  freeBags,
  hasFreePlace,
  holdsPlace,
  isAnothersBag,
  isBagInUse,
  isExpected,
  NO_PLACE,
  NO_SHOW_AFTER_MS,
  takeBag,
  undoDeadline,
  withdrawCheckIn,
} from './room';

// Each action takes a settled room, and either changes it or says why not. Settle it again afterwards.

export const STAFF_EDIT_MS = 7 * DAY_MS;
/** Bounds one attendance record, and the work of scoring it. */
const MOST_MOVES = 300;

export type PlaceRefusal =
  | 'class_cancelled'
  | 'class_ended'
  | 'too_early'
  | 'class_full'
  | 'bag_taken'
  | 'bag_required'
  | 'bag_set_by_gym'
  | 'too_many_moves'
  | 'removed_by_staff'
  | 'reservations_closed'
  | 'not_attending'
  | 'recorded_by_gym'
  | 'undo_expired'
  | 'attendees_closed';

type Outcome = PlaceRefusal | null;

function refuseJoining(room: Room, { presence }: Entry): Outcome {
  if (room.cancelled) return 'class_cancelled';
  if (room.ended) return 'class_ended';
  return presence.staffRuling === 'removed' ? 'removed_by_staff' : null;
}

export function reserve(room: Room, entry: Entry, bag: number | null, mayWait: boolean): Outcome {
  const refusal = refuseJoining(room, entry);
  if (refusal || entry.place.status === 'checkedIn') return refusal;
  if (!isExpected(entry) && room.now >= room.startsAt + NO_SHOW_AFTER_MS) {
    return 'reservations_closed';
  }

  const fresh = { ...NO_PLACE, booked: true, knownStart: room.startsAt };
  if (!holdsPlace(entry) && !hasFreePlace(room)) {
    if (!mayWait) return isAnothersBag(room, entry, bag) ? 'bag_taken' : 'class_full';
    if (entry.place.status === 'waitlisted') return null;
    const last = room.entries.reduce((most, { place }) => Math.max(most, place.ticket ?? 0), 0);
    changePlace(entry, { ...fresh, status: 'waitlisted', ticket: last + 1 });
    return null;
  }
  if (isAnothersBag(room, entry, bag)) return 'bag_taken';
  if (!holdsPlace(entry)) changePlace(entry, { ...fresh, status: 'reserved' });
  if (bag !== null) changePlace(entry, { bag });
  return null;
}

export function checkIn(
  room: Room,
  entry: Entry,
  chosenBag: number | null,
  method: 'manual' | 'tag',
): Outcome {
  const refusal = refuseJoining(room, entry);
  if (refusal) return refusal;
  if (room.now < checkInOpensAt(room)) return 'too_early';

  const { place, presence } = entry;
  const ownBag = holdsPlace(entry) ? place.bag : null;
  const gymHasChosen = bagByGym(presence) !== null;
  const bag = gymHasChosen ? null : (chosenBag ?? ownBag);
  if (isAnothersBag(room, entry, bag)) return 'bag_taken';
  if (!holdsPlace(entry) && !hasFreePlace(room)) return 'class_full';
  const isPresent = presence.attended && presence.leftAt === null;
  if (bag === null && !gymHasChosen && !isPresent && freeBags(room).length > 0) {
    return 'bag_required';
  }
  const takesBag = bag !== null && (!isPresent || bag !== ownBag);
  const moves = Math.max(presence.bagMoves.length, presence.absences.length);
  if ((takesBag || !isPresent) && moves >= MOST_MOVES) return 'too_many_moves';

  if (!isPresent || presence.checkedInAt === null) {
    // It must come after the gym's removal, if there was one, to outrank it.
    const now = Math.max(room.now, (presence.gymRemovedAt ?? 0) + 1);
    changePresence(entry, {
      attended: true,
      checkedInAt: (presence.attended ? presence.checkedInAt : null) ?? now,
      checkInMethod: presence.checkInMethod ?? method,
      leftAt: null,
      absences:
        presence.leftAt === null
          ? presence.absences
          : [...presence.absences, { from: presence.leftAt, to: room.now }],
    });
  }
  if (method === 'tag' && entry.presence.checkInMethod !== 'tag') {
    changePresence(entry, { checkInMethod: 'tag' });
  }
  if (takesBag) takeBag(entry, bag, room.now);
  if (!holdsPlace(entry)) changePlace(entry, { ...NO_PLACE, knownStart: room.startsAt });
  changePlace(entry, { status: 'checkedIn' });
  return null;
}

export function undoCheckIn(room: Room, entry: Entry): Outcome {
  if (!entry.presence.attended) return null;
  const deadline = undoDeadline(entry.presence, room.runsFrom);
  if (deadline === null) return 'recorded_by_gym';
  if (room.now >= deadline) return 'undo_expired';
  withdrawCheckIn(entry);
  return null;
}

export function cancelReservation(room: Room, entry: Entry): Outcome {
  const refusal = entry.place.status === 'checkedIn' ? undoCheckIn(room, entry) : null;
  if (isExpected(entry)) changePlace(entry, { status: 'cancelled', booked: false });
  return refusal;
}

export function leaveClass(room: Room, entry: Entry): Outcome {
  if (!entry.presence.attended) return 'not_attending';
  if (entry.presence.leftAt === null && !room.ended) changePresence(entry, { leftAt: room.now });
  return null;
}

export function refuseStaffEdit(room: Room): Outcome {
  if (room.cancelled) return 'class_cancelled';
  if (room.now < Math.min(checkInOpensAt(room), room.runsFrom)) return 'too_early';
  return room.now > room.runsTo + STAFF_EDIT_MS ? 'attendees_closed' : null;
}

type Ruling = NonNullable<Presence['staffRuling']>;

function rulingBy(staffRuledBy: string, staffRuling: Ruling, at: number): Partial<Presence> {
  return { attended: staffRuling === 'added', staffRuling, staffRuledAt: at, staffRuledBy };
}

export function ruleOnAttendance(
  room: Room,
  entry: Entry,
  ruling: Ruling,
  staffId: string,
): Outcome {
  const refusal = refuseStaffEdit(room);
  if (refusal || entry.presence.staffRuling === ruling) return refusal;
  changePresence(entry, rulingBy(staffId, ruling, room.now));
  if (ruling === 'removed' && isExpected(entry)) changePlace(entry, { status: 'cancelled' });
  return null;
}

/** Staff's choice replaces the member's own, and covers all the time that nobody else held the bag. */
export function addOnBag(room: Room, entry: Entry, bag: number, staffId: string): Outcome {
  const refusal = refuseStaffEdit(room);
  if (refusal) return refusal;
  if ((bagByGym(entry.presence) ?? bag) !== bag) return 'bag_set_by_gym';
  if (isBagInUse(room, entry, bag)) return 'bag_taken';

  const beforeAnyTap = Math.min(checkInOpensAt(room), room.runsFrom) - 1;
  changePresence(entry, {
    ...rulingBy(staffId, 'added', room.now),
    bagMoves: [{ bag, at: beforeAnyTap }],
  });
  return null;
}
