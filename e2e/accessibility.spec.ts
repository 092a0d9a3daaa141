import { readFileSync } from 'node:fs';
import { misnamed, recolour, rulesByTheme, violations } from './accessibility/audit';
import { follow, tours, beforeSettings, type Stop } from './accessibility/tour';
import { expect, test } from './support/cloud';
import type { CloudApp } from './support/cloudApp';

async function audit(user: CloudApp, stops: Stop[], themes: string[]) {
  const order = [...themes];
  for (const stop of stops) {
    await follow(user, stop);
    const place = `${stop[0]}, showing ${stop[1]}`;
    expect.soft(await misnamed(user.page), place).toEqual([]);
    for (const theme of order) {
      await recolour(user.page, theme);
      const found = await violations(user.page, rulesByTheme[theme]);
      expect.soft(found, `${place}, in ${theme}`).toEqual([]);
    }
    // The next stop begins in the theme that is showing.
    order.reverse();
  }
}

test('the audits leave out no route', () => {
  const source = readFileSync('apps/mobile/src/screens/routeParams.ts', 'utf8');
  const audited = [beforeSettings, ...Object.values(tours)].flat().map(([route]) => route);
  expect(new Set(audited)).toEqual(new Set(source.match(/(?<=^ {2})[A-Z]\w+(?=:)/gm)));
});

test('first run and a second tab pass the audit', ({ user }) =>
  audit(user, beforeSettings, ['light', 'dark']));

for (const [name, stops] of Object.entries(tours)) {
  test(`the ${name} screens pass the audit in every theme`, async ({ user }) => {
    test.slow();
    await user.firstRun();
    await audit(user, stops, Object.keys(rulesByTheme));
  });
}
