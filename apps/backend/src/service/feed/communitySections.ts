import type { FeedSection } from './section';

export const communitySections: FeedSection[] = [];
