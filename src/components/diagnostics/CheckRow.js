import { Icon } from '../Icon';
import { Row } from '../Row';

const ICON_BY_RESULT = {
  passed: { name: 'checkmark-circle', color: 'accentText' },
  failed: { name: 'alert-circle', color: 'warning' },
  neutral: { name: 'remove-circle-outline', color: 'textMuted' },
};

/** `result` is `passed`, `failed` or `neutral`. `detail` says the same in words. */
export function CheckRow({ title, detail, result }) {
  return (
    <Row
      accessible
      title={title}
      subtitle={detail}
      subtitleColor={result === 'failed' ? 'warning' : 'textMuted'}
      trailing={<Icon size={22} {...ICON_BY_RESULT[result]} />}
    />
  );
}
