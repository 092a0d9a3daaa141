export const account = {
  title: 'Account',
  hint: 'Optional subscription and its allowance',
  optional:
    'Vireo needs no account. Boards, phrases, device voices, word prediction and Emergency are free, and work offline.',
  noServer: 'This copy of Vireo has no server, so it offers no account or subscription.',
  noStore:
    'Subscriptions are not sold in this copy of Vireo. One that was bought on another device, or given by a school or clinic, works here too.',
  sessionEnded: 'You have been signed out of {{email}}. Sign in again to use your account.',
  offer: {
    title: 'What a subscription adds',
    voice: '{{limit, number}} characters of new speech a month. Saying something again is free.',
    ai: '{{limit, number}} requests a month, each turning a few words into whole sentences.',
    everywhere: 'Phone, tablet and web',
    everywhereHint: 'One account and one allowance serve them all.',
  },
  noOverage: 'Nothing more is ever charged',
  noOverageHint:
    'When the allowance is used up, the device voice and on-device suggestions take over until it resets.',
  plan: {
    checking: 'Checking your plan',
    unknown: 'Your plan could not be checked',
    none: 'No subscription',
    active: 'Subscription active',
    activeHint: 'Runs until {{date}}',
    ended: 'Subscription ended',
    endedHint: 'It ended on {{date}}. Boards, phrases and saved speech still work.',
  },
  asOf: 'Plan and usage as of {{time}}',
  refresh: 'Refresh',
  meters: {
    title: 'Monthly allowance',
    reading: '{{used, number}} / {{limit, number}}',
    characters: 'Natural-voice characters',
    charactersLeft_one:
      '{{count, number}} character left. Saved speech and device voices are free.',
    charactersLeft_other:
      '{{count, number}} characters left. Saved speech and device voices are free.',
    requests: 'Cloud AI requests',
    requestsLeft_one: '{{count, number}} request left. On-device suggestions are free.',
    requestsLeft_other: '{{count, number}} requests left. On-device suggestions are free.',
    needsPlan: 'Needs a subscription.',
    resets: 'Resets on {{date}} at 00:00 UTC',
    resetsLocally: 'That is {{time}} where you are.',
  },
  noVoices:
    'There is no natural voice for {{language}} yet. In this language, a subscription adds only cloud AI.',
  voicesUnknown:
    'Vireo could not check whether {{language}} has a natural voice. Press Refresh before you buy.',
  buy: 'Buy subscription',
  restore: 'Restore purchase',
  purchase: {
    active: 'Your subscription is ready.',
    expired: 'The store found a subscription, but it has ended.',
    none: 'The store found no subscription to restore.',
    failed: 'The store could not finish that. Please try again.',
    unconfirmed:
      'The store has your purchase, but Vireo could not confirm it yet. Do not buy again: press Refresh in a moment.',
    refused: 'The store’s receipt was not accepted. If you were charged, press Restore purchase.',
  },
  signedInAs: 'Signed in as',
  signOut: 'Sign out',
  signOutHint: 'Signing out keeps the boards, phrases and saved speech on this device.',
  delete: 'Delete account',
  deleteQuestion: 'Delete this account?',
  deleteAdvice:
    'This cannot be undone. Everything on this device stays. To stop paying, also cancel the subscription in the store.',
  deleted: 'The account was deleted.',
  notDeleted: 'The account was not deleted.',
  failures: {
    unreachable: 'Vireo could not reach its server. Check the internet connection and try again.',
    server: 'The server has a problem. Please try again in a few minutes.',
    'signed-out': 'Sign in again, under Account.',
    'no-subscription': 'This needs a subscription.',
    'allowance-used': 'Too little of this month’s allowance is left. Try again after it resets.',
    'wrong-code': 'That code is not right. Check the newest email and try again.',
    'code-expired': 'That code no longer works. Send a new code.',
    'too-many-codes': 'Too many codes have been sent. Try again in an hour.',
    'too-many-tries': 'Too many wrong codes have been tried. Try again in a day.',
    'mail-failed': 'The email could not be sent. Check the address and try again.',
    'not-stored': 'This device could not store that. It may be full.',
  },
} as const;

export const signIn = {
  title: 'Sign in',
  emailAdvice:
    'Vireo emails you a code, so there is no password. A new address makes a new account.',
  email: 'Email',
  emailHint: 'It is used only to sign you in.',
  emailRule: 'Enter an address such as ana@example.com.',
  sendCode: 'Send code',
  codeAdvice: 'A code is on its way to {{email}}.',
  code: 'Code',
  codeHint:
    'It works for {{minutes, number}} minutes. If it has not come, look in the spam folder.',
  codeRule: 'Enter the {{digits, number}} digits from the email.',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  changeEmail: 'Use another address',
} as const;

export const cloudAi = {
  title: 'Cloud AI',
  from: { waiting: 'Asking cloud AI', cloud: 'From cloud AI', device: 'From this device' },
  own: 'What you wrote',
  none: 'No sentences to offer',
  noneAdvice: 'Add a word or two and try again.',
} as const;
