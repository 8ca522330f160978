const assert = require('node:assert/strict');
const { describe } = require('node:test');

const axe = require('axe-core');

const { openScreen, SCREENS } = require('./screens');
const { enlargeText } = require('./support/largeText');
const { setUpPhoneTests } = require('./support/phoneTests');

const testOnPhone = setUpPhoneTests();

const NARROW_VIEWPORT = { width: 320, height: 640 };
// A screen spends much of its time waiting for transitions and for the database to be idle.
const CONCURRENT_SCREEN_COUNT = 3;
const MIN_TOUCH_TARGET = 44;
// The rules that VoiceOver and TalkBack users meet too. The others concern HTML and keyboards.
const PHONE_AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'empty-heading',
  'image-alt',
  'label',
  'role-img-alt',
];

async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate((runOnly) => {
    // React Navigation hides the screens behind the current one in markup of its own.
    const exclude = document.querySelectorAll('[aria-hidden="true"]:has(h1)');
    return window.axe.run({ include: [document.body], exclude: [...exclude] }, { runOnly });
  }, PHONE_AXE_RULES);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
}

function findSmallTouchTargets(page) {
  const selector = 'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]';
  return page
    .locator('body')
    .locator(selector)
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => element.checkVisibility({ visibilityProperty: true }))
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => `Small touch target: ${element.ariaLabel ?? element.textContent}`),
      MIN_TOUCH_TARGET,
    );
}

function findTextOutsideViewport(page) {
  return page.locator('body [dir="auto"]').evaluateAll((elements) =>
    elements
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > window.innerWidth;
      })
      .map((element) => `Text outside the screen: ${element.textContent}`),
  );
}

describe('every screen', { concurrency: CONCURRENT_SCREEN_COUNT }, () => {
  for (const screen of SCREENS) {
    const openPhone = (preview) => openScreen(preview, screen, { viewport: NARROW_VIEWPORT });

    testOnPhone(`${screen.name} is accessible on a narrow phone`, openPhone, async (page) => {
      const findings = [...(await findAxeViolations(page)), ...(await findSmallTouchTargets(page))];
      await enlargeText(page);
      findings.push(...(await findTextOutsideViewport(page)));
      assert.deepEqual(findings, []);
    });
  }
});
