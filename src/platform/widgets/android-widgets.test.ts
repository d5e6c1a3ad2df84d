/** Runs the real widget library down to its native module, which is mocked. */
import { setImmediate as flushPromises } from 'node:timers/promises';

import Storage from 'expo-sqlite/kv-store';
import { AppRegistry, NativeModules } from 'react-native';

import { createTestServices } from '../../../test/create-test-services';
import { buildText, insertTask } from '../../../test/insert-records';
import { COLORS } from '../../ui/theme/tokens';
import { createSnapshot } from '../../widgets/create-snapshot';
import { androidWidgetStore, registerAndroidWidgets } from './android-widgets';

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  StyleSheet: { create: (styles) => styles },
  AppRegistry: { registerHeadlessTask: jest.fn() },
  NativeModules: { AndroidWidget: { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() } },
}));
jest.mock('expo-application', () => ({}));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-screen-capture', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'fa' }],
  getCalendars: () => [{ timeZone: 'Asia/Dubai' }],
}));
jest.mock('expo-sqlite/kv-store', () => {
  const items = new Map();
  return {
    getItemSync: (key) => items.get(key) ?? null,
    setItemSync: (key, value) => items.set(key, value),
    removeItemSync: (key) => items.delete(key),
    clearSync: () => items.clear(),
  };
});

const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;
const WIDGET = { widgetName: 'MediumTasks', widgetId: 1 };

const getLastDrawing = () => drawWidgetById.mock.lastCall[0];
const listProps = (node = getLastDrawing().light) => [
  node.props,
  ...node.children.flatMap((child) => listProps(child)),
];
const listTexts = () => listProps().flatMap((props) => props.text ?? []);
const findControl = (label) => listProps().find((props) => props.accessibilityLabel?.includes(label));

function sendEvent(event) {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  return getTask()({ ...WIDGET, widgetAction: 'WIDGET_UPDATE', ...event });
}

function tapControl(label) {
  const { clickAction, clickActionData } = findControl(label);
  return sendEvent({
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  });
}

async function writeFourTasks(language = 'en') {
  const services = await createTestServices();
  for (const id of ['A', 'B', 'C', 'D']) insertTask(services, { id, title: buildText(`Task ${id}`) });
  const snapshot = createSnapshot(
    services.database,
    { language, calendar: 'gregorian' },
    services.clock.getNow(),
  );
  await androidWidgetStore.writeSnapshot(JSON.stringify(snapshot));
  await flushPromises();
}

beforeEach(() => {
  Storage.clearSync();
  drawWidgetById.mockClear();
  getWidgetInfo.mockImplementation(async (widgetName) => (widgetName === WIDGET.widgetName ? [WIDGET] : []));
  registerAndroidWidgets();
});

it('draws the first page when a snapshot is written', async () => {
  await writeFourTasks();

  expect(listTexts()).toEqual([
    'Open 4',
    '1/2',
    'Task A',
    'No date',
    'Task B',
    'No date',
    'Task C',
    'No date',
  ]);
});

it('draws the count and one task on the small widget', async () => {
  await writeFourTasks();

  await sendEvent({ widgetName: 'SmallTasks' });

  expect(listTexts()).toEqual(['Open', '4', 'Task A', 'No date', '1/4']);
});

it('draws a dark version', async () => {
  await writeFourTasks();

  expect(getLastDrawing().dark.props.backgroundColor).toBe(COLORS.dark.surface);
});

it('mirrors each row in Arabic', async () => {
  await writeFourTasks('ar');

  expect(listTexts().slice(0, 4)).toEqual(['1 من 2', 'المفتوحة 4', 'بلا تاريخ', 'Task A']);
});

it("gives a row its task's URL", async () => {
  await writeFourTasks();

  expect(findControl('Task B')).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'documentreminder://task/B' },
  });
});

it('shows the next page after a tap on its button', async () => {
  await writeFourTasks();

  await tapControl('Next page');

  expect(listTexts()).toEqual(['Open 4', '2/2', 'Task D', 'No date']);
});

it('keeps the chosen filter when a new snapshot is written', async () => {
  await writeFourTasks();
  await tapControl('Change filter');

  await writeFourTasks();

  expect(listTexts()).toEqual(['Late 0', 'Nothing here']);
});

it("does not change another widget's filter", async () => {
  await writeFourTasks();
  await tapControl('Change filter');

  await sendEvent({ widgetId: 2 });

  expect(listTexts()).toContain('Open 4');
});

it("shows the empty state in the device's language when the snapshot is unreadable", async () => {
  await androidWidgetStore.writeSnapshot('{"version":1');
  await flushPromises();

  expect(listTexts()).toEqual(['برای دیدن کارها برنامه را باز کنید']);
});
