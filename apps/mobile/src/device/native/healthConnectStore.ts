import type { ClassType } from '@gym/core/contracts/common';
import {
  ExerciseType,
  SdkAvailabilityStatus,
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  readRecords,
  requestPermission,
  type Permission,
  type RecordType,
} from 'react-native-health-connect';

import { RESTING_HR_MAX_AGE_MS, type HealthStore } from '../health';

const WRITE_SESSIONS: Permission = { accessType: 'write', recordType: 'ExerciseSession' };
const WRITE_CALORIES: Permission = { accessType: 'write', recordType: 'TotalCaloriesBurned' };
const READ_RESTING_HR: Permission = { accessType: 'read', recordType: 'RestingHeartRate' };

const ACTIVITIES: Record<ClassType, number> = {
  bag: ExerciseType.BOXING,
  circuit: ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING,
  nobag: ExerciseType.EXERCISE_CLASS,
};

async function isGranted({ accessType, recordType }: Permission): Promise<boolean> {
  await initialize();
  const granted = await getGrantedPermissions();
  return granted.some((one) => one.accessType === accessType && one.recordType === recordType);
}

// Deleting a record that is not there can fail.
const remove = (recordType: RecordType, workoutId: string): Promise<void> =>
  deleteRecordsByUuids(recordType, [], [workoutId]).catch(() => undefined);

export const healthConnectStore: HealthStore = {
  kind: 'healthConnect',
  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,

  async requestAccess(access) {
    const saving = access === 'saveWorkouts';
    await initialize();
    await requestPermission(saving ? [WRITE_SESSIONS, WRITE_CALORIES] : [READ_RESTING_HR]);
    return (await isGranted(saving ? WRITE_SESSIONS : READ_RESTING_HR)) ? 'granted' : 'denied';
  },

  async saveWorkout({ id, revision, type, title, creditedFrom, creditedTo, calories }) {
    if (!(await isGranted(WRITE_SESSIONS))) return 'denied';
    const shared = {
      startTime: new Date(creditedFrom).toISOString(),
      endTime: new Date(creditedTo).toISOString(),
      metadata: { clientRecordId: id, clientRecordVersion: revision },
    };
    const session = { exerciseType: ACTIVITIES[type], title: title ?? undefined };
    // One call takes one type of record.
    await insertRecords([{ recordType: 'ExerciseSession', ...session, ...shared }]);

    if (!(await isGranted(WRITE_CALORIES))) return 'saved';
    if (calories !== null) {
      const energy = { value: calories, unit: 'kilocalories' } as const;
      await insertRecords([{ recordType: 'TotalCaloriesBurned', energy, ...shared }]);
    } else if (revision > 1) {
      // An earlier revision may have had calories.
      await remove('TotalCaloriesBurned', id);
    }
    return 'saved';
  },

  async removeWorkout(id) {
    if (!(await isGranted(WRITE_SESSIONS))) return 'denied';
    await Promise.all([remove('ExerciseSession', id), remove('TotalCaloriesBurned', id)]);
    return 'removed';
  },

  async readRestingHr() {
    if (!(await isGranted(READ_RESTING_HR))) return 'denied';
    const startTime = new Date(Date.now() - RESTING_HR_MAX_AGE_MS).toISOString();
    const { records } = await readRecords('RestingHeartRate', {
      timeRangeFilter: { operator: 'after', startTime },
      ascendingOrder: false,
      pageSize: 1,
    });
    return records[0]?.beatsPerMinute ?? null;
  },
};
