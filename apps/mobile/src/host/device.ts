export interface Clock {
  /** Milliseconds since 1970, by a clock that the user can change. */
  now(): number;
  /** Milliseconds on a clock that only runs forward, for measuring intervals. */
  elapsed(): number;
}

export interface Sharing {
  copy(text: string): Promise<void>;
  /** Opens the share sheet, where there is one. Closing it unused is no failure. */
  share?(text: string): Promise<void>;
}

/** The device's own passcode or biometrics. */
export interface OwnerCheck {
  /** Prepares the check and returns what `verify` needs, or null where the device has none. */
  enrol(): Promise<string | null>;
  verify(enrolment: string, reason: string, cancelLabel: string): Promise<boolean>;
}
