import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { insertHistory } from '../../dev/scenarios/insertHistory';
import { appendEntry } from '../../src/models/ledgerEntryModel';
import { createEntryTimestamp } from '../../src/services/system/clock';
import { injectSqlFault } from '../support/ui/faults';
import { pressSubscribe } from '../support/ui/flows';
import { sendEvent, pressControl } from '../support/ui/gestures';
import { queryButton, readGroup } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import {
  startUnlock,
  openOnConsecutiveDays,
  finishBreathwork,
  seedFreeUser,
  seedProUser,
} from '../support/ui/seeds';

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

  test("ends a free user's list with the balance carried from earlier days", async () => {
    await openActivity(seedFreeUser, openOnConsecutiveDays(8));
    expect(readGroup('Carried from earlier days')).toContain('+20');
  });

  test('labels time that was added to an unlock', async () => {
    await openActivity(seedFreeUser, finishBreathwork(5), startUnlock(15), startUnlock(5));
    expect(readGroup('Added 5 min')).toContain('−5');
  });

  test('labels an urgent unlock', async () => {
    const entry = { type: 'spend', amount: -5, minutes: 5, isEmergency: true };
    await openActivity(seedFreeUser, ({ database, clock }) =>
      database.write((connection) =>
        appendEntry(connection, { ...createEntryTimestamp(clock), ...entry }),
      ),
    );
    expect(readGroup('Urgent unlock, 5 min')).toContain('−5');
  });
});
