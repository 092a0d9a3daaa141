import type { OwnerCheck } from '@vireo/mobile/host';

const FLAGS_AT = 32;
const USER_VERIFIED = 0b100;

const random = (): Uint8Array<ArrayBuffer> => crypto.getRandomValues(new Uint8Array(32));

/** WebAuthn with the device's own authenticator. The enrolment is the credential's id. */
export const ownerCheck: OwnerCheck = {
  async enrol() {
    if (!(await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable()))
      return null;
    const publicKey: PublicKeyCredentialCreationOptions = {
      challenge: random(),
      rp: { name: 'Vireo' },
      user: { id: random(), name: 'Vireo', displayName: 'Vireo' },
      pubKeyCredParams: [-7, -257].map(alg => ({ type: 'public-key', alg })),
      authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
    };
    const made = await navigator.credentials.create({ publicKey }).catch(() => null);
    return made instanceof PublicKeyCredential ? new Uint8Array(made.rawId).join() : null;
  },
  async verify(enrolment) {
    const publicKey: PublicKeyCredentialRequestOptions = {
      challenge: random(),
      allowCredentials: [
        {
          type: 'public-key',
          id: Uint8Array.from(enrolment.split(','), Number),
          transports: ['internal'],
        },
      ],
      userVerification: 'required',
    };
    const proof = await navigator.credentials.get({ publicKey }).catch(() => null);
    if (!(
      proof instanceof PublicKeyCredential &&
      proof.response instanceof AuthenticatorAssertionResponse
    ))
      return false;
    return (
      (new DataView(proof.response.authenticatorData).getUint8(FLAGS_AT) & USER_VERIFIED) !== 0
    );
  },
};
