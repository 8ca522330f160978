export const LIMIT_NOTICES = [];
