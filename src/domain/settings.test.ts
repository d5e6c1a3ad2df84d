import { DEFAULT_SETTINGS, resolveLocale } from './settings';

describe('resolveLocale', () => {
  it.each([
    ['the first supported device language', ['ur', 'ar', 'en'], { language: 'ar', calendar: 'gregorian' }],
    ['the Solar Hijri calendar for Persian', ['fa'], { language: 'fa', calendar: 'solar_hijri' }],
    ['English when no device language is supported', ['ur'], { language: 'en', calendar: 'gregorian' }],
  ])('defaults to %s', (_title, deviceLanguageCodes, expected) => {
    expect(resolveLocale(DEFAULT_SETTINGS, deviceLanguageCodes)).toEqual(expected);
  });

  it('prefers the settings to the defaults', () => {
    const settings = { ...DEFAULT_SETTINGS, language: 'fa', calendar: 'gregorian' };

    expect(resolveLocale(settings, ['en'])).toEqual({ language: 'fa', calendar: 'gregorian' });
  });
});
