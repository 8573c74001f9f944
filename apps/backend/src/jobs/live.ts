import type { Duty } from './duty';

export const liveDuties: Duty[] = [];
