export { limitInFlight, type InFlightLimit } from './inFlight';
export { spendAllowance } from './spend';
