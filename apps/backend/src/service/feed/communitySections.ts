import { fightNightsSection, teamMembersSection, teamsSection } from './compete';
import { rewardItemsSection, rewardRulesSection } from './rewards';
import type { FeedSection } from './section';

export const communitySections: FeedSection[] = [
  teamsSection,
  teamMembersSection,
  fightNightsSection,
  rewardRulesSection,
  rewardItemsSection,
];
