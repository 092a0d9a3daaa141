import { expect, test } from 'vitest';
import { aiRequestSchema, codeSchema, emailSchema, readMeter, voiceSpeaks } from '.';

test.each([' Ana@Example.com ', 'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', '\u202aana@example.com\u202c\n'])(
  '%j is ana@example.com',
  typed => expect(emailSchema.parse(typed)).toBe('ana@example.com')
);

test.each(['', 'ana', 'ana@example', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b'])(
  '%j is not an address',
  typed => expect(emailSchema.safeParse(typed).success).toBe(false)
);

test.each([' 012 789 ', '012-789', '０１２７８９', '٠١٢٧٨٩', '०१२७८९', '௦௧௨௭௮௯'])(
  '%j is the code 012789',
  typed => expect(codeSchema.parse(typed)).toBe('012789')
);

test('the 500-character limit counts as the allowance does', () => {
  const accepts = text => aiRequestSchema.safeParse({ text, language: 'pt_BR' }).success;
  expect(['😀'.repeat(500), 'e\u0301'.repeat(500)].map(accepts)).toEqual([true, true]);
  expect(['a'.repeat(501), ' \n'].map(accepts)).toEqual([false, false]);
});

test('a meter is read only when it is whole', () => {
  const periodStart = '2027-01-01T00:00:00.000Z';
  const headers = {
    'x-chars-used': '12',
    'x-ai-used': '0',
    'x-period-start': periodStart,
    'x-reset-seconds': '60',
  };
  expect(readMeter(headers)).toEqual({
    charsUsed: 12,
    aiUsed: 0,
    periodStart,
    secondsUntilReset: 60,
  });
  expect(readMeter({ ...headers, 'x-ai-used': '' })).toBeNull();
  expect(readMeter({})).toBeNull();
});

test.each([
  ['pt-PT', 'pt', true],
  ['zh_CN', 'zh-Hant', true],
  ['zh-CN', 'zh-HK', false],
  ['yue-HK', 'zh-HK', true],
  ['en-US', 'de', false],
])('a %s voice speaks %s: %s', (language, wanted, speaks) => {
  expect(voiceSpeaks({ language }, wanted)).toBe(speaks);
});
