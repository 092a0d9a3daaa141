export const emergency = {
  messages: {
    help: 'I need help',
    pain: 'I am in pain',
    caregiver: 'Call my caregiver',
    breathe: "I can't breathe",
    ambulance: 'Call an ambulance',
    cannotSpeak: 'I use this device to talk',
  },
} as const;
