const assert = require('node:assert/strict');
const { after, before, test } = require('node:test');

const { startPreview } = require('./preview');

/**
 * Starts the preview for one test file. Returns `testOnPhone(title, openPhone, run)`, whose test
 * also fails on a console error or an external request. `openPhone` is a scenario name or a
 * function of the preview.
 */
function setUpPhoneTests() {
  let preview;
  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.stop());

  return function testOnPhone(title, openPhone, run) {
    test(title, async (testContext) => {
      const phone = await (typeof openPhone === 'string'
        ? preview.openScenario(openPhone)
        : openPhone(preview));
      testContext.after(phone.close);
      await run(phone.page);
      assert.deepEqual(phone.problems, []);
    });
  };
}

module.exports = { setUpPhoneTests };
