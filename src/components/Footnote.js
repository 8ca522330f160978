import { Text } from './Text';

export function Footnote(props) {
  return <Text variant="caption" color="textMuted" isCentered {...props} />;
}
