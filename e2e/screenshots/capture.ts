import AxeBuilder from '@axe-core/playwright';
import path from 'node:path';

import { signInMember } from '../support/api';
import { expect, getButton, getText, openApp } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const PHONE = { width: 390, height: 844 };
const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: PHONE, fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE, fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', viewport: PHONE, fontScale: 2 },
  { name: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 640 }, fontScale: 1 },
];
// These describe a web page's keyboard use, which has no counterpart on a phone.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

export const LONG_NAME = 'Dr. Maximiliana Featherstonehaugh-Cholmondeley III';
export const LONG_TEXT =
  'Before Thursday, could you compare converting the whole traditional IRA this year with ' +
  'spreading it over five years? My accountant’s worksheet is at ' +
  'https://files.example.com/shared/2027/roth-conversion-worksheet-final-v3.pdf. Thank you!';

export async function openSeededApp(page, appPath = '/', email = 'alex@example.com') {
  const member = await signInMember(email);
  await openApp(page, member, appPath);
  return member;
}

export async function openSeededConversation(page, search, title = search) {
  await openSeededApp(page);
  await page.getByRole('searchbox').fill(search);
  await getText(page, title).click();
  await expect(getText(page, 'Archived').last()).toBeVisible();
}

/** Captures the sheet that is opening, and closes it. */
export async function captureSheet(page, name) {
  await expect(getButton(page, 'Close')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, name);
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Saves the current screen in every variant, and checks its accessibility in both themes. */
export async function captureScreen(page, name) {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`) });
    if (variant.name === 'light' || variant.name === 'dark') {
      const violations = await findAccessibilityViolations(page, variant.colorScheme);
      expect.soft(violations, `accessibility of ${name}.${variant.name}`).toEqual([]);
    }
  }
  await applyVariant(page, VARIANTS[0]);
}

/** Of all rules, only contrast depends on `colorScheme`, so the dark theme runs no other. */
async function findAccessibilityViolations(page, colorScheme) {
  const builder = new AxeBuilder({ page }).setLegacyMode();
  if (colorScheme === 'dark') builder.withRules('color-contrast');
  else builder.withTags(['wcag2a', 'wcag2aa']).disableRules(BROWSER_ONLY_RULES);
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`),
  );
}

async function applyVariant(page, { colorScheme, viewport, fontScale }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  // Twice, because a list mounts other rows once the first ones have grown.
  for (let pass = 0; pass < 2; pass += 1) {
    await page.evaluate(scaleText, fontScale);
    await page.evaluate(waitUntilLayoutIsStable);
  }
}

/** Approximates the system text size, which the browser fixes at 100%. */
function scaleText(fontScale) {
  for (const element of document.querySelectorAll('[data-unscaled-style]')) {
    Object.assign(element.style, JSON.parse(element.dataset.unscaledStyle));
    delete element.dataset.unscaledStyle;
  }
  if (fontScale === 1) return;
  const sizes = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea'),
  ].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const groupScale = element.closest('[data-testid="header-text"]') ? 1.5 : fontScale;
    const scale = element.dataset.testid === 'compact-text' ? 1.2 : groupScale;
    const { style } = element;
    element.dataset.unscaledStyle = JSON.stringify({
      fontSize: style.fontSize,
      lineHeight: style.lineHeight,
    });
    style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) style.lineHeight = `${lineHeight * scale}px`;
  }
}

/** Resolves after several frames without a change, or after 2 s on a screen that keeps moving. */
async function waitUntilLayoutIsStable() {
  const deadline = performance.now() + 2000;
  let stableFrameCount = 0;
  const resetCount = () => (stableFrameCount = 0);
  const observer = new MutationObserver(resetCount);
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  addEventListener('scroll', resetCount, true);
  while (stableFrameCount++ < 8 && performance.now() < deadline)
    await new Promise(requestAnimationFrame);
  observer.disconnect();
  removeEventListener('scroll', resetCount, true);
}
