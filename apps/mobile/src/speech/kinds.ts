/**
 * A tapped `word` waits its turn. The others replace whatever is being said: `message` is the
 * draft, `sample` tries a device voice, and `phrase` is anything else that is said whole.
 * An `emergency` may be medical notes, so it never leaves the device.
 */
export type SpeechKind = 'word' | 'message' | 'phrase' | 'emergency' | 'sample';
