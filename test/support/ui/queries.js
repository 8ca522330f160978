import { screen } from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

/** Returns the texts that a screen reader reads together with `text`, such as those of one row. */
export function readGroup(text) {
  let group = screen.getByText(text).parent;
  while (group.type !== 'View' || !group.props.accessible) group = group.parent;
  return listTexts(group);
}

/** Returns the balance on Home while the apps are locked. */
export function readBalance() {
  return readGroup(/^buys |^5 min costs |^safe | left (today|before quiet hours)$/)[0];
}

/** Returns the digits of the countdown on Home or in a breathwork session. */
export function readTimer() {
  return listTexts(screen.getByRole('timer')).join('');
}

function listTexts(element) {
  if (element.props['aria-hidden']) return [];
  if (element.type === 'Text') return [joinText(element).replace(/\s/g, ' ')];
  return element.children.flatMap(listTexts);
}

function joinText(node) {
  return typeof node === 'string' ? node : node.children.map(joinText).join('');
}
