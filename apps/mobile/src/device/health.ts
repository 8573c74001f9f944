import type { Workout } from '@gym/core/contracts/workouts';

export type HealthAccess = 'saveWorkouts' | 'readRestingHr';

export type HealthWorkout = Pick<
  Workout,
  'id' | 'revision' | 'type' | 'title' | 'creditedFrom' | 'creditedTo' | 'calories'
>;

/** An older value says little about today's zones. */
export const RESTING_HR_MAX_AGE_MS = 30 * 86_400_000;

/** `denied` means that the member withdrew the permission. Any other failure rejects. */
export type HealthStore = {
  kind: 'appleHealth' | 'healthConnect' | 'none';
  isAvailable(): Promise<boolean>;
  /** Apple never reveals a refusal to read, so there `readRestingHr` is always granted. */
  requestAccess(access: HealthAccess): Promise<'granted' | 'denied'>;
  /** Saving a workout again replaces it if the revision is higher, also from another phone. */
  saveWorkout(workout: HealthWorkout): Promise<'saved' | 'denied'>;
  /** Harmless when the store does not hold it. */
  removeWorkout(id: string): Promise<'removed' | 'denied'>;
  /** The latest value in whole bpm, or null when none was found. */
  readRestingHr(): Promise<number | null | 'denied'>;
};
