import type { Duty } from './duty';

export const communityDuties: Duty[] = [];
