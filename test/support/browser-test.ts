import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createBoard } from './board';
import { startBunting } from './bunting';

export { expect };

// Calls that are made to fail, and Playwright's own clock script, which the print frame won't run.
const CAUSED_BY_TESTS = /^(Failed to load resource|Blocked script execution in 'about:srcdoc')/;

/** Like the server tests' fixtures, with Chromium. A script error or a console error in any page fails the test. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  bunting: async ({}, provide) => {
    const bunting = await startBunting();
    await provide(bunting);
    await bunting.stop();
  },
  board: async ({ bunting }, provide) => provide(await createBoard(bunting)),
  event: async ({ board }, provide) => provide(await board.addEvent()),

  context: async ({ context }, provide) => {
    const errors = [];
    context.on('weberror', (error) => errors.push(error.error().message));
    context.on('console', (message) => {
      if (message.type() === 'error' && !CAUSED_BY_TESTS.test(message.text())) errors.push(message.text());
    });
    await provide(context);
    expect(errors).toEqual([]);
  },

  /** Opens the app at a path under /app, signed in, with the browser's clock at the server's time. */
  openApp: async ({ page, bunting }, provide) =>
    provide(async (member, path = '/') => {
      await page.clock.setSystemTime(bunting.clock.now());
      await page.goto(`${bunting.url}/public/none`);
      await page.evaluate(
        ({ token, email }) => {
          localStorage.setItem('bunting.token', token);
          localStorage.setItem('bunting.session', JSON.stringify({ email }));
        },
        { token: member.token, email: member.email },
      );
      await page.goto(`${bunting.url}/app${path}`);
    }),
});

export function button(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

export function sheet(page, name) {
  return page.getByRole('dialog', { name });
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' | ')}`),
  ).toEqual([]);
}

/** Runs in the page. The app clips what overflows, so the document's width alone would not show it. */
function textsStickingOut() {
  const isMeantTo = (element) => {
    if (!element) return false;
    const { overflowX, textOverflow } = getComputedStyle(element);
    return (
      overflowX === 'auto' || textOverflow === 'ellipsis' || element.inert || isMeantTo(element.parentElement)
    );
  };
  const range = document.createRange();
  return [...document.querySelectorAll('body *')]
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
    .filter((text) => {
      range.selectNode(text);
      const { left, right } = range.getBoundingClientRect();
      return (left < 0 || right > innerWidth) && !isMeantTo(text.parentElement);
    })
    .map((text) => text.data);
}

export async function expectNoSidewaysScroll(page) {
  await expect.poll(() => page.evaluate(textsStickingOut)).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)).toBeLessThanOrEqual(0);
}

export function storedInBrowser(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
