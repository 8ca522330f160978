import { i18n } from './i18n';

export function describeError(error) {
  const sourceId = error.details?.sourceId;
  return i18n.t([`errors.${error.code}`, 'errors.UNKNOWN'], {
    ...error.details,
    source: sourceId && i18n.t(`sources.${sourceId}.name`),
  });
}
