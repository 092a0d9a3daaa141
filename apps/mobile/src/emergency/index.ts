export { EmergencyTiles } from './EmergencyTiles';
