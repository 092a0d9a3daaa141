export { limitBody, limitJson, parseJson } from './body';
export { clientNetwork } from './clientNetwork';
export { onArrival, type Open, type SignedIn } from './context';
export { shareWithWebApp } from './cors';
export { listen } from './listen';
export { answerRefusals, configured, Refusal, refuseAs } from './refusal';
