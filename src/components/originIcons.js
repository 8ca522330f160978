/** The Ionicon of each source, and of each other origin of a ledger entry. */
export const ORIGIN_ICONS = {
  breathwork: 'leaf',
  reading: 'book',
  language: 'language',
  mindfulness: 'flower',
  focus: 'locate',
  steps: 'footsteps',
  activeCalories: 'flame',
  workout: 'barbell',
  sleep: 'moon',
  standHours: 'body',
  dailyCredits: 'sunny',
  rules: 'options',
  preload: 'trending-up',
  spend: 'lock-open',
  refundExpired: 'arrow-undo',
};
