export { healthConnectStore as phoneHealth } from './healthConnectStore';
