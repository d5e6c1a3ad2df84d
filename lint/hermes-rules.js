/** Rejects what Node and the preview accept but the phone does not. Jest runs on Node, so no test would notice. */
const message = 'Hermes does not implement this API.';

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
};

const ITERATOR_SOURCES = '/^(entries|keys|matchAll|values)$/';
const ITERATOR_HELPERS = '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';

module.exports = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'throwIfAborted', message: "React Native's AbortSignal does not implement this method." },
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'Iterator', 'WebAssembly', 'crypto', 'document', 'localStorage', 'window'].map((name) => ({
      name,
      message,
    })),
    { name: '__DEV__', message: 'The dev entry hands stand-ins in; src has no development branch.' },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
    {
      selector: `CallExpression[callee.property.name=${ITERATOR_HELPERS}][callee.object.callee.property.name=${ITERATOR_SOURCES}][callee.object.callee.object.name!='Object']`,
      message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
    },
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'src is written for the phone and has no browser branch.',
    },
  ],
};
