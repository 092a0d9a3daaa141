import fc from 'fast-check';

/** Every whole hour from UTC−12 to UTC+14 (Etc names have the opposite sign), and some odd ones. */
const ZONES = [
  ...Array.from({ length: 27 }, (_, index) => `Etc/GMT${index > 12 ? '' : '+'}${12 - index}`),
  'Asia/Kathmandu',
  'America/St_Johns',
  'Pacific/Chatham',
];

/** The 1sts after 29 February, after a century's 28 February, and after New Year's Eve. */
export const AWKWARD_FIRSTS = [Date.UTC(2028, 2, 1), Date.UTC(2100, 2, 1), Date.UTC(2030, 0, 1)];

export const zones = fc.constantFrom(...ZONES);
export const firsts = fc.oneof(
  fc.constantFrom(...AWKWARD_FIRSTS),
  fc.nat(900).map(month => Date.UTC(2025, month, 1))
);

export const monthOf = time => `${new Date(time).toISOString().slice(0, 7)}-01T00:00:00.000Z`;
