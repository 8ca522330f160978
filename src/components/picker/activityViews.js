import { useServiceContext } from '../../context/ServiceContext';
import { ActivityIcons } from './ActivityIcons';
import { ActivityPicker } from './ActivityPicker';

/** Returns the picker views of iOS, given its two native views. */
export function createActivityViews({ DeviceActivitySelectionView, SelectionIconsView }) {
  function PickerView(props) {
    const { screenTime } = useServiceContext();
    return (
      <ActivityPicker {...props} screenTime={screenTime} ListView={DeviceActivitySelectionView} />
    );
  }

  function SelectionIcons({ token }) {
    const { summary } = useServiceContext().screenTime.inspectSelection(token);
    return <ActivityIcons token={token} summary={summary} IconsView={SelectionIconsView} />;
  }

  return { PickerView, SelectionIcons };
}
