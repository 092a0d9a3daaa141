export { accountRoutes, signInRoutes } from './routes';
export { sha256 } from './secrets';
export {
  entitlementOf,
  loadAccount,
  reportUsage,
  requireSubscription,
  signedIn,
  subscribed,
} from './session';
export { openSession } from './signIn';
export { createSmtpMailer } from './smtpMailer';
