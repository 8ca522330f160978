import { Icon } from './Icon';

export function SelectionMark({ isSelected }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? 'accentText' : 'switchOff'}
    />
  );
}
