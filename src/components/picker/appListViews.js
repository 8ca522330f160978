import { useSnapshot } from '../../context/SnapshotContext';
import { useServiceQuery } from '../../context/useServiceQuery';
import {
  filterSelectedApps,
  parseSelection,
  serializeSelection,
} from '../../domain/selectionToken';
import { loadDailyAverages } from '../../services/history/appUsageService';
import { AppIconRow } from './AppIconRow';
import { AppListPicker } from './AppListPicker';

/** The picker views of a platform whose `screenTime` has `listApps`. */
export const APP_LIST_VIEWS = { PickerView, SelectionIcons };

function useInstalledApps() {
  return useServiceQuery(['installedApps'], ({ screenTime }) => screenTime.listApps(), {
    topics: ['appOpen'],
  });
}

function PickerView({ token, purpose, onDone, onCancel }) {
  const { data: dailyAverages } = useServiceQuery(['dailyAverages'], loadDailyAverages);
  const { blockSet } = useSnapshot();
  return (
    <AppListPicker
      appsQuery={useInstalledApps()}
      dailyAverages={dailyAverages}
      initialSelection={parseSelection(token)}
      ineligibleToken={purpose === 'earn' ? blockSet?.selectionToken : null}
      purpose={purpose}
      onDone={(selection) => onDone(serializeSelection(selection))}
      onCancel={onCancel}
    />
  );
}

function SelectionIcons({ token }) {
  const { data: apps = [] } = useInstalledApps();
  return <AppIconRow apps={filterSelectedApps(apps, token)} />;
}
