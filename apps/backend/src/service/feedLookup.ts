import type { ClassMatch, IdLists, PersonMatch, PersonQuery } from '@gym/core/contracts/feedLookup';
import { comparableName } from '@gym/core/rules/comparableName';
import { toIso } from '@gym/core/rules/time';

import { distinct, groupBy } from '../model/collections';
import {
  findByEmailOrBirthDate,
  findClassesStarting,
  listTombstones,
  findClassIds,
} from '../repository/feedLookup';
import { findRosterIds } from '../repository/roster';
import { memberFingerprints } from '../security/fingerprints';
import type { Context } from './context';

/** Email and name decide, unless the name and birth date are those of somebody else. */
function decide(byEmail: string[], byBirthDate: string[]): PersonMatch {
  if (byEmail.length === 0) return { ids: byBirthDate, by: 'birthDate' };
  const byBoth = byEmail.filter((id) => byBirthDate.includes(id));
  return { ids: byBoth.length > 0 ? byBoth : [...byEmail, ...byBirthDate], by: 'email' };
}

async function matchLiving(
  ctx: Context,
  gymId: string,
  people: PersonQuery[],
): Promise<PersonMatch[]> {
  const candidates = await findByEmailOrBirthDate(
    ctx.db,
    gymId,
    people.flatMap(({ email }) => email ?? []),
    people.flatMap(({ birthDate }) => birthDate ?? []),
  );
  const byEmail = groupBy(candidates, ({ email }) => email);
  const byBirthDate = groupBy(candidates, ({ birthDate }) => birthDate);

  return people.map(({ name, email, birthDate }) => {
    const wanted = name && comparableName(name);
    const named = (rows: typeof candidates = []): string[] =>
      rows
        .filter(({ realName }) => !name || comparableName(realName) === wanted)
        .map(({ externalId }) => externalId);
    return decide(
      email ? named(byEmail.get(email)) : [],
      name && birthDate ? named(byBirthDate.get(birthDate)) : [],
    );
  });
}

/** Someone who matches no member may have deleted their account, which only fingerprints can tell. */
export async function matchPeople(
  ctx: Context,
  gymId: string,
  people: PersonQuery[],
): Promise<PersonMatch[]> {
  const living = await matchLiving(ctx, gymId, people);
  const tombstones = await listTombstones(ctx.db, gymId);
  if (tombstones.length === 0) return living;
  const byEmail = groupBy(tombstones, ({ emailFingerprint }) => emailFingerprint);
  const byBirthDate = groupBy(tombstones, ({ birthFingerprint }) => birthFingerprint);
  const idsAt = (index: typeof byEmail, fingerprint: string | null): string[] =>
    distinct(
      (fingerprint ? (index.get(fingerprint) ?? []) : []).map(({ externalId }) => externalId),
    );

  return living.map((match, position) => {
    const { name, email = null, birthDate = null } = people[position] ?? {};
    if (!name || (match.ids.length > 0 && match.by === 'email')) return match;
    const prints = memberFingerprints(ctx.settings.TOKEN_SECRET, gymId, { name, email, birthDate });
    const sameBirth = match.ids.length > 0 ? match.ids : idsAt(byBirthDate, prints.byBirthDate);
    return decide(idsAt(byEmail, prints.byEmail), sameBirth);
  });
}

export async function classesStarting(
  ctx: Context,
  gymId: string,
  starts: string[],
): Promise<ClassMatch[]> {
  const rows = await findClassesStarting(ctx.db, gymId, starts.map(Date.parse));
  return rows.map(({ externalId, startsAt, ...rest }) => ({
    ...rest,
    id: externalId,
    startsAt: toIso(startsAt),
  }));
}

function without(ids: string[], rows: { externalId: string }[]): string[] {
  const known = new Set(rows.map(({ externalId }) => externalId));
  return ids.filter((id) => !known.has(id));
}

export async function unknownIds(ctx: Context, gymId: string, ids: IdLists): Promise<IdLists> {
  return {
    memberIds: without(ids.memberIds, await findRosterIds(ctx.db, gymId, ids.memberIds)),
    classIds: without(ids.classIds, await findClassIds(ctx.db, gymId, ids.classIds)),
  };
}
