/** Only these scopes of settings go into a backup, or come out of one. */
export const KEPT_SCOPES = [
  'profile',
  'access',
  'keyboard',
  'emergency',
  'phrasebook',
  'vocabulary',
];

export interface Setting {
  scope: string;
  name: string;
  value: unknown;
}

/**
 * Settings that travel only with one of the listed values. Otherwise a device keeps its own, so a
 * restore never starts sending or recording words, and never opens a camera or microphone.
 */
const GUARDED = new Map<string, readonly unknown[]>([
  ['profile.naturalVoice', []],
  ['profile.remember', [false]],
  ['profile.firstRunDone', [true]],
  ['profile.legacyPicsPurged', []],
  ['access.inputMode', ['touch', 'switch', 'gesture']],
  ['access.usesCamera', [false]],
  // Another device's keyboard may send what is typed to its maker.
  ['keyboard.usesSystemKeys', []],
]);

export const GUARDED_NAMES = [...GUARDED.keys()];

export const travels = ({ scope, name, value }: Setting): boolean =>
  KEPT_SCOPES.includes(scope) && (GUARDED.get(`${scope}.${name}`)?.includes(value) ?? true);
