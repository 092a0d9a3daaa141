export { grantSubscription, parseGrant } from './grant';
export { createReceiptCheck } from './receipts';
export { subscriptionRoutes } from './routes';
