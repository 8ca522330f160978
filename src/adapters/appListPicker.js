import { AppIconRow } from '../components/picker/AppIconRow';
import { AppListPicker } from '../components/picker/AppListPicker';
import { useQuery } from '../context/useQuery';
import { filterSelectedApps, parseSelection, serializeSelection } from './appListSelection';
import { createPickerHost } from './createPickerHost';

/** Implements the `screenTime` views for a platform that can list the installed apps. */
export function createAppListPicker(listApps) {
  const loadApps = () => listApps();

  function PickerView({ token, purpose, onDone, onCancel }) {
    return (
      <AppListPicker
        appsQuery={useQuery(loadApps)}
        initialSelection={parseSelection(token)}
        purpose={purpose}
        onDone={(selection) => onDone(serializeSelection(selection))}
        onCancel={onCancel}
      />
    );
  }

  function SelectionIcons({ token }) {
    const { data: apps = [] } = useQuery(loadApps);
    return <AppIconRow apps={filterSelectedApps(apps, token)} />;
  }

  return { ...createPickerHost(PickerView), SelectionIcons };
}
