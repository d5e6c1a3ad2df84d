import { redirectSystemPath } from './redirect-system-path';

it('sends a share to Capture', () => {
  expect(redirectSystemPath({ path: 'documentreminder://expo-sharing' })).toBe('/capture/shared');
});

it.each(['documentreminder://document/expo-sharing', '/tasks?filter=late', ''])(
  'leaves the link "%s" as it is',
  (path) => {
    expect(redirectSystemPath({ path })).toBe(path);
  },
);
