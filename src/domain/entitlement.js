export function isProActive({ isPro, expiresAt }, nowMs) {
  return isPro && (expiresAt === null || expiresAt > nowMs);
}
