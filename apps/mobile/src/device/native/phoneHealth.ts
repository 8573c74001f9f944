// Each health library fails on import on the other platform, so the bundler picks one by file name.
export { healthKitStore as phoneHealth } from './healthKitStore';
