/** No compiler checks the Swift extension against the app, so these tests compare their declarations. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COLORS } from '../src/ui/theme/tokens';
import { createSnapshot } from '../src/widgets/create-snapshot';
import { SNAPSHOT_VERSION, WIDGET_FILTERS } from '../src/widgets/widget-snapshot';
import { createTestServices } from './create-test-services';
import { insertTask } from './insert-records';

const readSwiftFile = (name) =>
  readFileSync(path.join(__dirname, '../targets/widget', `${name}.swift`), 'utf8');
const listCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

it.each([
  ['WidgetSnapshot', (snapshot) => snapshot],
  ['SnapshotLabels', (snapshot) => snapshot.labels],
  ['SnapshotTotals', (snapshot) => snapshot.totals],
  ['SnapshotTask', (snapshot) => snapshot.openTasks[0]],
])('declares in %s the fields that the app writes', async (structName, selectObject) => {
  const services = await createTestServices();
  insertTask(services);
  const snapshot = createSnapshot(
    services.database,
    { language: 'en', calendar: 'gregorian' },
    services.clock.getNow(),
  );

  const [structBody] = listCaptures(
    readSwiftFile('WidgetSnapshot'),
    new RegExp(`struct ${structName}: (.*?)\n}`, 'gs'),
  );

  expect(listCaptures(structBody, /^ {2}let (\w+):/gm)).toEqual(Object.keys(selectObject(snapshot)));
});

it('accepts the version that the app writes', () => {
  expect(readSwiftFile('WidgetSnapshot')).toContain(`supportedVersion = ${SNAPSHOT_VERSION}\n`);
});

it('declares the same filters', () => {
  expect(listCaptures(readSwiftFile('TaskFilter'), /case (\w+)$/gm)).toEqual(WIDGET_FILTERS);
});

it("uses the app's colours", () => {
  const matches = [
    ...readSwiftFile('ThemeColor').matchAll(/let (\w+) = ThemeColor\(light: 0x(\w+), dark: 0x(\w+)/g),
  ];

  expect(matches).not.toHaveLength(0);
  expect(COLORS).toMatchObject({
    light: Object.fromEntries(matches.map(([, name, light]) => [name, `#${light}`])),
    dark: Object.fromEntries(matches.map(([, name, , dark]) => [name, `#${dark}`])),
  });
});
