export { InfoCardForm as default } from '../emergency';
