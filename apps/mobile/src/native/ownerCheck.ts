import type * as LocalAuthentication from 'expo-local-authentication';
import type { OwnerCheck } from '../host';

/** The system keeps the credential, so the enrolment only records that there is one. */
const ENROLLED = 'device';

export function createOwnerCheck(authentication: typeof LocalAuthentication): OwnerCheck {
  return {
    // `isEnrolledAsync` would overlook a device that has a passcode but no biometrics.
    enrol: async () =>
      (await authentication.getEnrolledLevelAsync()) === authentication.SecurityLevel.NONE
        ? null
        : ENROLLED,
    verify: (_enrolment, reason, cancelLabel) =>
      authentication.authenticateAsync({ promptMessage: reason, cancelLabel }).then(
        result => result.success,
        () => false
      ),
  };
}
