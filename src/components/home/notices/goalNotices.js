export const GOAL_NOTICES = [];
