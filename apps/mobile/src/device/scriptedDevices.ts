import {
  ScriptedCrashes,
  ScriptedHaptics,
  ScriptedScreenLock,
  ScriptedSecrets,
  ScriptedSharing,
} from './scripted/scriptedBasics';

/** `Devices` with the handles that a test uses to drive and inspect each one. */
export type ScriptedDevices = {
  secrets: ScriptedSecrets;
  crashes: ScriptedCrashes;
  haptics: ScriptedHaptics;
  sharing: ScriptedSharing;
  screenLock: ScriptedScreenLock;
};

export function scriptedDevices(): ScriptedDevices {
  return {
    secrets: new ScriptedSecrets(),
    crashes: new ScriptedCrashes(),
    haptics: new ScriptedHaptics(),
    sharing: new ScriptedSharing(),
    screenLock: new ScriptedScreenLock(),
  };
}
