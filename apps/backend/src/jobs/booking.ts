import type { Duty } from './duty';

export const bookingDuties: Duty[] = [];
