import { countSelectedItems } from '../../domain/selectionSummary';

const MAX_ICON_COUNT = 3;
const ICON_SIZE = 36;
const ICON_SPACING = 6;

/** The first icons of a selection. Only SwiftUI can draw them, because a token is opaque. */
export function ActivityIcons({ token, summary, IconsView }) {
  const itemCount = countSelectedItems(summary);
  const iconCount = Math.min(itemCount, MAX_ICON_COUNT);
  if (iconCount === 0) return null;
  const width = iconCount * ICON_SIZE + (iconCount - 1) * ICON_SPACING;
  return (
    <IconsView
      token={token}
      iconCount={iconCount}
      iconSize={ICON_SIZE}
      spacing={ICON_SPACING}
      style={{ width, height: ICON_SIZE }}
    />
  );
}
