import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/domain/dates';
import { saveBlockedPeriod } from '../../src/services/unlock/limitService';
import { requestChangeWindow } from '../../src/services/unlock/strictModeService';
import { enableLimits, enableStrictMode, openChangeWindow } from '../support/limits';
import { injectSqlFault } from '../support/ui/faults';
import { toggleApps } from '../support/ui/flows';
import { dragSlider, pressControl, typeText } from '../support/ui/gestures';
import { getButton, getHeading, queryButton } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import { seedFreeUser } from '../support/ui/seeds';
import { advanceClock, openLink, pressSystemBack } from '../support/ui/systemEvents';
import { WORK } from '../support/unlockPolicy';

const HELD_TITLE = 'This one can wait until morning';

const getSwitch = (name) => screen.getByRole('switch', { name });

async function openLimits(...seeds) {
  const device = await launchApp(seedFreeUser, ...seeds);
  await pressControl(/^Limits/);
  return device;
}

const openStrictLimits = (...seeds) => openLimits(enableLimits, enableStrictMode, ...seeds);

describe('Limits opens', () => {
  test('from Settings', async () => {
    await launchApp(seedFreeUser);
    await pressControl('Settings');
    await pressControl(/^Limits/);
    expect(getHeading('Limits')).toBeVisible();
  });

  test('from the link of its notification', async () => {
    await openLink(await launchApp(seedFreeUser), 'fairtime://limits');
    expect(getHeading('Limits')).toBeVisible();
  });
});

describe('the daily limit', () => {
  test('proposes the daily unlock target', async () => {
    await openLimits();
    await pressControl('Daily limit', 'switch');
    await pressControl('Save');
    expect(screen.getByText(/^At most 1 h a day/)).toBeVisible();
  });

  test('moves in steps of 5 min', async () => {
    await openLimits(enableLimits);
    await pressControl('Change daily limit');
    await pressControl('Decrease: Time a day');
    await pressControl('Save');
    expect(screen.getByText(/^At most 55 min a day/)).toBeVisible();
  });

  test('is turned off by its switch', async () => {
    await openLimits(enableLimits);
    await pressControl('Daily limit', 'switch');
    expect(getSwitch('Daily limit')).not.toBeChecked();
  });
});

describe('quiet hours', () => {
  test('are added from a preset', async () => {
    await openLimits();
    await pressControl(/^Work/);
    await pressControl('Save quiet hours');
    expect(screen.getByRole('img', { name: /9:00.AM to 5:00.PM on weekdays/ })).toBeVisible();
  });

  test('are edited', async () => {
    await openLimits(enableLimits);
    await pressControl(/^Night/);
    await dragSlider('Starts', 22 * 60 + 15);
    await pressControl('Save quiet hours');
    expect(screen.getByText('10:15 PM to 7:00 AM, every day')).toBeVisible();
  });

  test('are deleted after a confirmation', async () => {
    await openLimits(enableLimits);
    await pressControl(/^Night/);
    await pressControl('Delete');
    await pressControl('Delete quiet hours');
    expect(screen.getByText(/^No time can be bought during quiet hours/)).toBeVisible();
  });

  test('cannot be added once there are ten', async () => {
    await openLimits(async (context) => {
      for (let index = 0; index < 10; index += 1) {
        await saveBlockedPeriod(context, { ...WORK, id: `period${index}` });
      }
    });
    expect(queryButton('Add quiet hours')).toBeNull();
  });

  async function clearWeekdays() {
    for (const day of screen.getAllByRole('checkbox', { checked: true })) {
      await pressControl(day.props.accessibilityLabel, 'checkbox');
    }
  }

  test.each([
    ['no weekday', clearWeekdays, /^Choose at least one day/],
    ['an end equal to the start', () => dragSlider('Ends', 23 * 60), /^Choose an end that differs/],
  ])('with %s get a message, and keep the input', async (_, makeInvalid, message) => {
    await openLimits();
    await pressControl('Add quiet hours');
    await typeText('Name', 'Sleep');
    await makeInvalid();
    await pressControl('Save quiet hours');
    expect(screen.getAllByText(message)).toHaveLength(2);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sleep');
  });

  test('keep the input when saving fails', async () => {
    await openLimits(injectSqlFault({ pattern: /INSERT INTO blockedPeriod/ }));
    await pressControl('Add quiet hours');
    await typeText('Name', 'Sleep');
    await pressControl('Save quiet hours');
    expect(screen.getByText(/^That couldn’t be saved/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sleep');
  });

  test('ask before an edit is discarded', async () => {
    await openLimits();
    await pressControl('Add quiet hours');
    await typeText('Name', 'Sleep');
    await pressSystemBack();
    expect(getHeading('Discard your changes?')).toBeVisible();
  });
});

describe('turning Commitment on', () => {
  test('first says what still ends the lock', async () => {
    await openLimits();
    await pressControl('Commitment', 'switch');
    expect(screen.getByText(/uninstalling Fairtime, still ends the lock/)).toBeVisible();
  });

  test('can be undone at once', async () => {
    await openLimits();
    await pressControl('Commitment', 'switch');
    await pressControl('Turn on Commitment');
    await pressControl('Undo');
    expect(getSwitch('Commitment')).not.toBeChecked();
  });
});

describe('the Commitment sheet', () => {
  test('opens instead of turning a limit off', async () => {
    await openStrictLimits();
    await pressControl('Daily limit', 'switch');
    expect(getHeading(HELD_TITLE)).toBeVisible();
    await pressControl('Keep it as it is');
    expect(getSwitch('Daily limit')).toBeChecked();
  });

  test('opens before the confirmation of a deletion', async () => {
    await openStrictLimits();
    await pressControl(/^Night/);
    await pressControl('Delete');
    expect(getHeading(HELD_TITLE)).toBeVisible();
  });

  test('opens before the rule form', async () => {
    await launchApp(seedFreeUser, enableStrictMode);
    await pressControl('Rules');
    await pressControl('Add rule');
    expect(screen.getByText(/^Another rule earns more Credits/)).toBeVisible();
  });

  test('names the app that would be removed', async () => {
    await launchApp(seedFreeUser, enableStrictMode);
    await pressControl('2 apps locked');
    await pressControl('Change selection');
    await toggleApps('Clips');
    await pressControl('Save');
    expect(screen.getByText(/^Removing Clips would ease your lock/)).toBeVisible();
  });

  test('returns to the form with its draft and no error', async () => {
    await openStrictLimits();
    await pressControl('Change daily limit');
    await pressControl('2 h', 'radio');
    await pressControl('Save');
    await pressControl('Keep it as it is');
    expect(screen.getByRole('radio', { name: '2 h' })).toBeChecked();
    expect(screen.queryByText(/^Commitment is holding/)).toBeNull();
  });

  test('leaves no entry in the error log', async () => {
    const { adapters } = await openStrictLimits();
    const logError = jest.spyOn(adapters.logger, 'logError');
    await pressControl('Daily limit', 'switch');
    expect(logError).not.toHaveBeenCalled();
  });

  test('offers no second request while one waits', async () => {
    await openStrictLimits(requestChangeWindow);
    await pressControl('Commitment', 'switch');
    expect(screen.getByText('You’ve asked')).toBeVisible();
    expect(queryButton('Request changes')).toBeNull();
  });
});

describe('the change window', () => {
  test('shows its hours once it is requested', async () => {
    await openStrictLimits();
    await pressControl('Request changes');
    await pressControl('Request changes');
    expect(screen.getByText('Tomorrow, 9:00 AM to 6:00 PM')).toBeVisible();
    expect(getButton('Withdraw request')).toBeVisible();
  });

  test('can be withdrawn', async () => {
    await openStrictLimits(requestChangeWindow);
    await pressControl('Withdraw request');
    expect(getButton('Request changes')).toBeVisible();
  });

  test('opens while the page is visible', async () => {
    await advanceClock(await openStrictLimits(requestChangeWindow), 24 * HOUR_MS);
    expect(screen.getByText('Changes are open until 6:00 PM')).toBeVisible();
  });

  test('is announced on Home once it is open', async () => {
    await launchApp(seedFreeUser, enableStrictMode, openChangeWindow);
    expect(screen.getByText(/you have until 6:00 PM/)).toBeVisible();
  });

  test('is not announced on Home while it waits', async () => {
    await launchApp(seedFreeUser, enableStrictMode, requestChangeWindow);
    expect(screen.queryByText('You can make changes now')).toBeNull();
  });

  test('can have its announcement dismissed', async () => {
    await launchApp(seedFreeUser, enableStrictMode, openChangeWindow);
    await pressControl('Dismiss');
    expect(screen.queryByText('You can make changes now')).toBeNull();
  });

  test('lets Commitment be turned off', async () => {
    await openStrictLimits(openChangeWindow);
    await pressControl('Commitment', 'switch');
    expect(getSwitch('Commitment')).not.toBeChecked();
  });

  test('holds changes again after it is closed early', async () => {
    await openStrictLimits(openChangeWindow);
    await pressControl('Close now');
    await pressControl('Commitment', 'switch');
    expect(getHeading(HELD_TITLE)).toBeVisible();
  });
});
