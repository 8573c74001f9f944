import type { Duty } from './duty';

export const accountDuties: Duty[] = [];
