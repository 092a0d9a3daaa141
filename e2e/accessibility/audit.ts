import type { Page } from '@playwright/test';
import { themes } from '@vireo/design/tokens';
import axeCore from 'axe-core';

declare const axe: typeof axeCore;
declare const showTheme: (name: string) => Promise<void>;

const ENHANCED_CONTRAST = 'color-contrast-enhanced';

/** It would have a row's hint read as part of its name. `misnamed` allows for descriptions. */
const NAME_MISMATCH = 'label-content-name-mismatch';

const allRules = axeCore
  .getRules()
  .filter(({ tags }) => !tags.includes('deprecated'))
  .map(({ ruleId }) => ruleId);

/** A theme changes only colours, so the other rules run once. */
export const rulesByTheme = {
  light: allRules.filter(rule => rule !== ENHANCED_CONTRAST && rule !== NAME_MISMATCH),
  dark: ['color-contrast'],
  highContrast: ['color-contrast', ENHANCED_CONTRAST],
};

/** Changes the theme in place, through the dev entry point, and waits until it is drawn. */
export async function recolour(page: Page, theme: string) {
  await page.evaluate(name => showTheme(name), theme);
  await page.waitForFunction(background => {
    const { color } = Object.assign(new Option().style, { color: background });
    const frame = document.querySelector('main').closest('[style*=background-color]');
    return getComputedStyle(frame).backgroundColor === color;
  }, themes[theme].background);
}

export async function violations(page: Page, rules: string[]) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axeCore.source);
  return page.evaluate(async runOnly => {
    const results = await axe.run({ runOnly, resultTypes: ['violations'], preload: false });
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)
    );
  }, rules);
}

/** Controls whose name has none of the text that they show, or that show text which is never read out. */
export const misnamed = (page: Page) =>
  page.locator('[aria-label]:is(button, [aria-checked]):visible').evaluateAll(controls =>
    controls.flatMap(control => {
      const plain = (text?: string | null) =>
        (text ?? '').toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
      const name = plain(control.ariaLabel);
      const description = plain(
        document.getElementById(control.getAttribute('aria-describedby') ?? '')?.textContent
      );
      const lines = (control as HTMLElement).innerText.split('\n').map(plain).filter(Boolean);
      const isNamed = lines.length === 0 || lines.some(line => name.includes(line));
      const isAllRead = lines.every(line => (name + description).includes(line));
      return isNamed && isAllRead ? [] : [`“${control.ariaLabel}” shows ${lines.join(' / ')}`];
    })
  );
