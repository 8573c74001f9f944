import type { ClassType } from '@gym/core/contracts/common';
import {
  AuthorizationStatus,
  WorkoutActivityType,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailableAsync,
  queryQuantitySamples,
  requestAuthorization,
  saveWorkoutSample,
} from '@kingstinct/react-native-healthkit';

import { RESTING_HR_MAX_AGE_MS, type HealthStore } from '../health';

const WORKOUTS = 'HKWorkoutTypeIdentifier';
const RESTING_HR = 'HKQuantityTypeIdentifierRestingHeartRate';

const ACTIVITIES: Record<ClassType, WorkoutActivityType> = {
  bag: WorkoutActivityType.boxing,
  circuit: WorkoutActivityType.highIntensityIntervalTraining,
  nobag: WorkoutActivityType.mixedCardio,
};

const maySave = (): boolean =>
  authorizationStatusFor(WORKOUTS) === AuthorizationStatus.sharingAuthorized;

const askToRead = (): Promise<boolean> => requestAuthorization({ toRead: [RESTING_HR] });

export const healthKitStore: HealthStore = {
  kind: 'appleHealth',
  isAvailable: () => isHealthDataAvailableAsync(),

  async requestAccess(access) {
    if (access === 'readRestingHr') {
      await askToRead();
      return 'granted';
    }
    // Its result says only that the sheet was answered.
    await requestAuthorization({ toShare: [WORKOUTS] });
    return maySave() ? 'granted' : 'denied';
  },

  async saveWorkout(workout) {
    if (!maySave()) return 'denied';
    await saveWorkoutSample(
      ACTIVITIES[workout.type],
      [],
      new Date(workout.creditedFrom),
      new Date(workout.creditedTo),
      workout.calories === null ? undefined : { energyBurned: workout.calories },
      { HKSyncIdentifier: workout.id, HKSyncVersion: workout.revision },
    );
    return 'saved';
  },

  async removeWorkout(id) {
    if (!maySave()) return 'denied';
    await deleteObjects(WORKOUTS, { metadata: { withMetadataKey: 'HKSyncIdentifier', value: id } });
    return 'removed';
  },

  async readRestingHr() {
    // A query fails on a phone that was never asked. The sheet shows only the first time.
    await askToRead();
    const [latest] = await queryQuantitySamples(RESTING_HR, {
      limit: 1,
      ascending: false,
      unit: 'count/min',
      filter: { date: { startDate: new Date(Date.now() - RESTING_HR_MAX_AGE_MS) } },
    });
    return latest ? Math.round(latest.quantity) : null;
  },
};
