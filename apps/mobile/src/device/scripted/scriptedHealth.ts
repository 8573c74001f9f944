import type { HealthAccess, HealthStore, HealthWorkout } from '../health';

export class ScriptedHealth implements HealthStore {
  kind: HealthStore['kind'] = 'healthConnect';
  readonly allowed: Record<HealthAccess, boolean> = { saveWorkouts: true, readRestingHr: true };
  /** What the store holds, by workout id. */
  readonly workouts = new Map<string, HealthWorkout>();
  saves = 0;
  restingHr: number | null = null;

  async isAvailable(): Promise<boolean> {
    return this.kind !== 'none';
  }

  async requestAccess(access: HealthAccess): Promise<'granted' | 'denied'> {
    return this.allowed[access] ? 'granted' : 'denied';
  }

  async saveWorkout(workout: HealthWorkout): Promise<'saved' | 'denied'> {
    if (!this.allowed.saveWorkouts) return 'denied';
    this.saves += 1;
    const heldRevision = this.workouts.get(workout.id)?.revision ?? 0;
    if (workout.revision > heldRevision) this.workouts.set(workout.id, workout);
    return 'saved';
  }

  async removeWorkout(id: string): Promise<'removed' | 'denied'> {
    if (!this.allowed.saveWorkouts) return 'denied';
    this.workouts.delete(id);
    return 'removed';
  }

  async readRestingHr(): Promise<number | null | 'denied'> {
    return this.allowed.readRestingHr ? this.restingHr : 'denied';
  }
}
