import * as backupCatalog from './backup';
import * as captureCatalog from './capture';
import * as commonCatalog from './common';
import * as dashboardCatalog from './dashboard';
import * as deadlineCatalog from './deadline';
import * as documentCatalog from './document';
import * as exportCatalog from './export';
import * as launchCatalog from './launch';
import * as libraryCatalog from './library';
import * as remindersCatalog from './reminders';
import * as settingsCatalog from './settings';
import * as syncCatalog from './sync';
import * as tasksCatalog from './tasks';
import * as upgradeCatalog from './upgrade';
import * as widgetsCatalog from './widgets';

/** The first segment of a message key names one of these catalogs. */
export const CATALOGS = {
  backup: backupCatalog,
  capture: captureCatalog,
  common: commonCatalog,
  dashboard: dashboardCatalog,
  deadline: deadlineCatalog,
  document: documentCatalog,
  export: exportCatalog,
  launch: launchCatalog,
  library: libraryCatalog,
  reminders: remindersCatalog,
  settings: settingsCatalog,
  sync: syncCatalog,
  tasks: tasksCatalog,
  upgrade: upgradeCatalog,
  widgets: widgetsCatalog,
};
