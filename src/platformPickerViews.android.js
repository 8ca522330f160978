export { APP_LIST_VIEWS as PICKER_VIEWS } from './components/picker/appListViews';
