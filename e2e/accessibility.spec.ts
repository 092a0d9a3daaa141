import { readFileSync } from 'node:fs';
import { misnamed, rulesByTheme, violations } from './accessibility/audit';
import { follow, tours, unthemed, type Stop } from './accessibility/tour';
import { expect, test } from './support/cloud';
import type { CloudApp } from './support/cloudApp';

async function audit(user: CloudApp, stops: Stop[], rules: string[]) {
  for (const stop of stops) {
    await follow(user, stop);
    const found = await violations(user.page, rules);
    if (rules === rulesByTheme.Light) found.push(...(await misnamed(user.page)));
    expect.soft(found, `${stop[0]}, showing ${stop[1]}`).toEqual([]);
  }
}

test('the audits leave out no route', () => {
  const source = readFileSync('apps/mobile/src/screens/routeParams.ts', 'utf8');
  const audited = [unthemed, ...Object.values(tours)].flat().map(([route]) => route);
  expect(new Set(audited)).toEqual(new Set(source.match(/(?<=^ {2})[A-Z]\w+(?=:)/gm)));
});

test('first run and a second tab pass the audit', ({ user }) =>
  audit(user, unthemed, rulesByTheme.Light));

for (const [theme, rules] of Object.entries(rulesByTheme)) {
  for (const [name, stops] of Object.entries(tours)) {
    test(`${theme} theme: the ${name} screens pass the audit`, async ({ user, page }) => {
      test.slow();
      await user.firstRun();
      await user.inSettings(() => page.getByRole('radio', { name: theme }).tap());
      await audit(user, stops, rules);
    });
  }
}
