import type { CommunityFeed } from '@gym/core/contracts/communityFeed';
import { addDays, mondayOf } from '@gym/core/rules/calendar';
import { gymTime } from '@gym/core/rules/gymTime';
import { toIso } from '@gym/core/rules/time';

import type { GymPlan } from './gyms';
import { HISTORY_DAYS, type Person } from './roster';

const TEAMS = ['Southpaws', 'Night Shift', 'Body Snatchers', 'Bridge Brawlers'].map(
  (name, index) => ({ id: `team-${index + 1}`, name }),
);

/** One member in five is in no team, and nor is the newcomer. */
export function teamOf(person: Person, roster: Person[]): (typeof TEAMS)[number] | undefined {
  if (person.staff || person.account === 'newcomer') return undefined;
  return TEAMS[roster.indexOf(person) % (TEAMS.length + 1)];
}

function competition(roster: Person[], today: string): CommunityFeed {
  const night = (title: string, weeksAway: number) => {
    const date = addDays(mondayOf(today), weeksAway * 7);
    return { id: `night-${date}`, title, date, teamIds: TEAMS.map(({ id }) => id) };
  };
  return {
    teams: TEAMS,
    teamMembers: roster.flatMap((person) => {
      const team = teamOf(person, roster);
      return team ? { memberId: person.id, teamId: team.id, since: toIso(person.joinedMs) } : [];
    }),
    fightNights: [
      night('Battle of the Bridges', -5),
      night('Monday Night Rumble', -1),
      night('Last Team Standing', 1),
    ],
  };
}

function rewards(today: string): CommunityFeed {
  const startsOn = addDays(today, -HISTORY_DAYS);
  return {
    rewardRules: [
      { id: 'class', cause: 'class', points: 10, startsOn },
      { id: 'best', cause: 'personalBest', points: 5, startsOn },
      { id: 'badge', cause: 'achievement', points: 25, startsOn },
      { id: 'goal', cause: 'monthlyGoal', points: 50, startsOn },
    ],
    rewardItems: [
      {
        id: 'shake',
        name: 'Recovery shake',
        cost: 150,
        description: 'Any flavour from the front desk.',
      },
      {
        id: 'wraps',
        name: 'Hand wraps',
        cost: 400,
        description: '4.5 m, in club orange or black.',
      },
      {
        id: 'pads',
        name: 'Private pad session',
        cost: 1500,
        description: '30 minutes with a coach.',
      },
      { id: 'gloves', name: 'Leather gloves', cost: 6000, description: '12, 14 or 16 oz.' },
    ],
  };
}

/** The teams, fight nights and rewards of a gym that runs them. */
export function programmesOf(gym: GymPlan, roster: Person[], nowMs: number): CommunityFeed {
  const today = gymTime(nowMs, gym.timezone).localDate;
  return {
    ...(gym.features.compete && competition(roster, today)),
    ...(gym.features.rewards && rewards(today)),
  };
}
