const {
  advanceMinutes,
  changeDevice,
  earnWithBreathwork,
  openTab,
  pressControl,
} = require('../support/actions');

module.exports = [
  { name: 'earn-free', scenario: 'free', tab: 'Earn' },
  { name: 'earn-pro', scenario: 'pro', tab: 'Earn' },
  { name: 'earn-denied', scenario: 'denied', tab: 'Earn' },
  { name: 'source-reading', scenario: 'pro', tab: 'Earn', taps: ['Reading'] },
  { name: 'source-steps', scenario: 'pro', tab: 'Earn', taps: ['Steps'] },
  { name: 'source-off', scenario: 'pro', tab: 'Earn', taps: ['Sleep'] },
  { name: 'source-no-apps', scenario: 'free', tab: 'Earn', taps: ['Reading'] },
  { name: 'source-health-off', scenario: 'denied', tab: 'Earn', taps: ['Steps'] },
  { name: 'source-goal', scenario: 'pro', tab: 'Earn', taps: ['Reading', 'Daily goal'] },
  {
    name: 'source-tracking-started',
    scenario: 'pro',
    tab: 'Earn',
    taps: ['Deep work', 'Choose apps and turn on', 'Drafts', 'Done'],
  },
  {
    name: 'source-conflict',
    scenario: 'pro',
    tab: 'Earn',
    taps: ['Deep work', 'Choose apps and turn on', 'Clips', 'Done'],
  },
  {
    name: 'source-stale',
    scenario: 'pro',
    tab: 'Earn',
    taps: ['Steps'],
    open: (page) => changeDevice(page, ({ state }) => (state.health.failsReads = true)),
  },
  {
    name: 'source-health-connect-missing',
    scenario: 'free',
    tab: 'Earn',
    taps: ['Steps'],
    open: (page) => changeDevice(page, ({ state }) => (state.health.status = 'updateRequired')),
  },
  { name: 'breathwork-setup', scenario: 'free', tab: 'Earn', taps: ['Start breathwork'] },
  { name: 'breathwork-source-off', scenario: 'pro', tab: 'Earn', taps: ['Start breathwork'] },
  {
    name: 'breathwork-guide',
    scenario: 'free',
    tab: 'Earn',
    taps: ['Start breathwork', 'Start'],
    open: (page) => advanceMinutes(page, 1.85),
  },
  {
    name: 'breathwork-leave-dialog',
    scenario: 'free',
    tab: 'Earn',
    taps: ['Start breathwork', 'Start', 'Close'],
  },
  {
    name: 'breathwork-left',
    scenario: 'free',
    tab: 'Earn',
    taps: ['Start breathwork', 'Start', 'Close', 'End session'],
  },
  { name: 'breathwork-result', scenario: 'free', open: earnWithBreathwork },
  {
    name: 'earn-daily-maximum',
    scenario: 'free',
    tab: 'Earn',
    taps: ['Start breathwork', '10 min', 'Start'],
    async open(page) {
      await advanceMinutes(page, 10);
      await pressControl(page, 'Done');
      await openTab(page, 'Earn');
    },
  },
];
