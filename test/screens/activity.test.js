import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { insertHistory } from '../../dev/scenarios/insertHistory';
import { injectSqlFault } from '../support/ui/faults';
import { confirmUnlock, pressSubscribe } from '../support/ui/flows';
import { sendEvent, pressControl } from '../support/ui/gestures';
import { getHeading, queryButton, readGroup } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import {
  startUnlock,
  openOnConsecutiveDays,
  finishBreathwork,
  seedFreeUser,
  seedProUser,
  skipDays,
} from '../support/ui/seeds';

describe('Stats', () => {
  const ACTIVE_YESTERDAY = [seedFreeUser, finishBreathwork(5), startUnlock(30), skipDays(1)];

  async function openStats(...seeds) {
    await launchApp(...seeds);
    await pressControl('Stats');
  }

  test('is empty while the ledger holds only daily credits', async () => {
    await openStats(seedFreeUser);
    expect(getHeading('No activity recorded yet')).toBeVisible();
  });

  test('shows each origin’s share of the Credits', async () => {
    await openStats(...ACTIVE_YESTERDAY);
    expect(readGroup('Breathwork')).toContain('60 cr · 75%');
    expect(readGroup('Daily credits')).toContain('20 cr · 25%');
  });

  test('includes an unlock that was bought after it was last seen', async () => {
    await openStats(...ACTIVE_YESTERDAY);
    expect(readGroup('Unlocked')).toContain('30 min');
    await pressControl('Home');
    await pressControl('Unlock');
    await confirmUnlock('15 min');
    await pressControl('Stats');
    expect(readGroup('Unlocked')).toContain('45 min');
  });

  test.each([
    [
      'its bar',
      () => {
        const [column] = screen.getAllByTestId('chart-column-5', { includeHiddenElements: true });
        return sendEvent(column, 'press');
      },
    ],
    ['the stepper', () => pressControl('Previous day')],
  ])('shows the figures of a day that is selected with %s', async (name, selectYesterday) => {
    await openStats(...ACTIVE_YESTERDAY);
    await selectYesterday();
    expect(readGroup('Yesterday')).toContain('70 earned · 30 spent · 30 min');
  });

  test('keeps a free user at 7 days when the Paywall is closed', async () => {
    await openStats(...ACTIVE_YESTERDAY);
    await pressControl('All', 'radio');
    expect(getHeading('Fairtime Pro')).toBeVisible();
    await pressControl('Close');
    expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  });

  test('shows the requested range after the purchase', async () => {
    await openStats(...ACTIVE_YESTERDAY, skipDays(10));
    expect(readGroup('Unlocked')).toContain('0 min');
    await pressControl('30 days', 'radio');
    await pressSubscribe();
    expect(readGroup('Unlocked')).toContain('30 min');
  });

  test('pages through a long history by year', async () => {
    await openStats((context) => insertHistory(context, 400), seedProUser);
    await pressControl('All', 'radio');
    await pressControl('A year earlier');
    expect(getHeading('Credits per month')).toBeVisible();
    expect(screen.getByText('January 2026')).toBeVisible();
  });
});

describe('Activity', () => {
  // Three days of 40 entries and today's daily credits: two pages of 60 and one of 1.
  const THREE_PAGES = [(context) => insertHistory(context, 3), seedProUser];

  const countLoadedEntries = () => screen.UNSAFE_getByType(FlatList).props.data.length;
  const scrollToEnd = () => sendEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  async function openActivity(...seeds) {
    await launchApp(...seeds);
    await pressControl('See all');
  }

  test('groups the entries by day, newest first', async () => {
    await openActivity(seedFreeUser, openOnConsecutiveDays(2));
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Activity', 'Today', 'Yesterday', 'Sunday, January 10']);
  });

  test('loads another page each time its end is reached', async () => {
    await openActivity(...THREE_PAGES);
    expect(countLoadedEntries()).toBe(60);
    await scrollToEnd();
    expect(countLoadedEntries()).toBe(120);
    await scrollToEnd();
    expect(countLoadedEntries()).toBe(121);
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  test('offers Retry when a later page fails to load', async () => {
    const fault = { pattern: null };
    await openActivity(...THREE_PAGES, injectSqlFault(fault));
    fault.pattern = /ORDER BY date DESC, sequence DESC/;
    await scrollToEnd();
    fault.pattern = null;
    await pressControl('Retry');
    expect(countLoadedEntries()).toBe(120);
  });

  test('shows a free user 7 days, and the older ones after the purchase', async () => {
    await openActivity(seedFreeUser, openOnConsecutiveDays(8));
    expect(screen.getAllByText('Daily credits')).toHaveLength(7);
    await pressControl('See older activity');
    await pressSubscribe();
    expect(screen.getAllByText('Daily credits')).toHaveLength(9);
    expect(queryButton('See older activity')).toBeNull();
  });
});
