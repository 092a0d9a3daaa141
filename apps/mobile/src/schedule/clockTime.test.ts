import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatTime, parseTime } from './clockTime';

it.each([
  ['8', '08:00'],
  ['8.30', '08:30'],
  ['8,30', '08:30'],
  [' 8 30 ', '08:30'],
  ['830', '08:30'],
  ['0830', '08:30'],
  ['2030', '20:30'],
  ['08:30:00', '08:30'],
  ['8:30 pm', '20:30'],
  ['8P.M.', '20:00'],
  ['830p', '20:30'],
  ['20:30 pm', '20:30'],
  ['8 in the evening', '20:00'],
  ['12 am', '00:00'],
  ['12:15 PM', '12:15'],
  ['24:00', '00:00'],
  ['8 o’clock', '08:00'],
  ['20h30', '20:30'],
  ['20h', '20:00'],
  ['8.30 Uhr', '08:30'],
  ['٨:٣٠', '08:30'],
  ['۲۰:۱۵', '20:15'],
  ['८:३०', '08:30'],
  ['８：３０', '08:30'],
  ['8時30分', '08:30'],
])('reads "%s" as %s', (typed, time) => {
  expect(parseTime(typed, { locale: 'en-US' })).toBe(time);
});

it.each([
  ['zh-CN', '下午3点', '15:00'],
  ['ko', '오후 3시 30분', '15:30'],
  ['ar-EG', '٣:٣٠ م', '15:30'],
  ['es', '3:30 p. m.', '15:30'],
])('knows the afternoon in %s', (locale, typed, time) => {
  expect(parseTime(typed, { locale })).toBe(time);
});

it.each([
  ['3:30', 'en-US', '15:30'],
  ['1', 'en-US', '13:00'],
  ['6', 'en-US', '06:00'],
  ['03:30', 'en-US', '03:30'],
  ['3:30 am', 'en-US', '03:30'],
  ['3:30', 'de', '03:30'],
])('puts "%s" in the half of the day that it means in %s', (typed, locale, time) => {
  expect(parseTime(typed, { locale })).toBe(time);
});

it.each([
  '',
  'soon',
  '25',
  '8:60',
  '8:3',
  '8.5',
  '24:30',
  '13 am',
  '8-10',
  '-8',
  '12345',
  'half 8',
  '8点半',
])('refuses to guess at "%s"', typed => {
  expect(parseTime(typed, { locale: 'en-US' })).toBeNull();
});

it("shows a time by the region's clock, or by the device's own choice", () => {
  expect(formatTime('20:30', { locale: 'en-US' })).toMatch(/^8:30\sPM$/);
  expect(formatTime('20:30', { locale: 'en-GB' })).toBe('20:30');
  expect(formatTime('20:30', { locale: 'en-US', hourCycle: 'h23' })).toBe('20:30');
});

it('reads back every time that it shows', () => {
  const locales =
    `en-US en-GB es es-MX fr fr-CA de it pt-BR nl pl ro sv da fi el cs ru uk tr ar-EG he fa
    hi bn ur th vi id fil ja ko zh-CN zh-TW zh-HK`.split(/\s+/);
  const conventions = fc.record({
    locale: fc.constantFrom(...locales),
    hourCycle: fc.constantFrom(undefined, 'h12', 'h23'),
  });
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), conventions, (hour, minute, own) => {
      const time = [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
      expect(parseTime(formatTime(time, own), own)).toBe(time);
    }),
    { seed: 7, numRuns: 2000 }
  );
});
