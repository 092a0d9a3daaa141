import * as z from 'zod/mini';
import type { Host } from '../host';
import { defineStoredState, storageOf } from '../storage';

/** The message that also offers to dial, however it is reworded. */
export const CALL_CAREGIVER = 'caregiver';

export const BUILT_IN_MESSAGES = [
  { id: 'help', text: null, pictureId: 'help' },
  { id: 'pain', text: null, pictureId: 'hurt' },
  { id: CALL_CAREGIVER, text: null, pictureId: 'caregiver' },
  { id: 'breathe', text: null, pictureId: 'cant-breathe' },
  { id: 'ambulance', text: null, pictureId: 'ambulance' },
  { id: 'cannotSpeak', text: null, pictureId: 'i-use-this-to-talk' },
] as const;

const storedMessage = z.object({
  id: z.string(),
  /** Null for a built-in message that nobody has reworded, which follows the language. */
  text: z.nullable(z.string()),
  pictureId: z.nullable(z.string()),
});

const recordShape = z.object({
  messages: z.catch(
    z.array(z.nullable(storedMessage)).check(z.refine(slots => slots.some(Boolean))),
    [...BUILT_IN_MESSAGES]
  ),
  medicalNotes: z.catch(z.string(), ''),
  contactLabel: z.catch(z.string(), ''),
  /** As the caregiver wrote it. */
  phone: z.catch(z.string(), ''),
});

type EmergencyRecord = z.infer<typeof recordShape>;

export const emergencyRecordOf = defineStoredState('emergency', recordShape);

/** Shows a change only once it is stored, so that nobody relies on a card that a restart loses. */
export async function storeRecord(host: Host, change: Partial<EmergencyRecord>): Promise<boolean> {
  const record = emergencyRecordOf(host);
  const written = await storageOf(host).write(record.statements(change));
  if (written) record.state.setState(change);
  return written;
}
