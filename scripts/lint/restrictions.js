const MISSING_METHODS = 'toSorted|groupBy|fromAsync|throwIfAborted|randomUUID|getRandomValues';
const MISSING_INTL_CLASSES = 'PluralRules|Segmenter|RelativeTimeFormat|ListFormat|DisplayNames';
const ITERATOR_SOURCES = 'keys|values|entries|matchAll';

/** APIs that Jest and browsers have, and that would throw on a phone. */
exports.unsupportedHermesApis = [
  `MemberExpression[property.name=/^(${MISSING_METHODS})$/]`,
  `MemberExpression[object.name='Intl'][property.name=/^(${MISSING_INTL_CLASSES})$/]`,
  `MemberExpression[object.callee.property.name=/^(${ITERATOR_SOURCES})$/][object.callee.object.name!='Object'][property.name!='next']`,
  "MemberExpression[object.name='Iterator']",
].map((selector) => ({ selector, message: 'Hermes does not implement this API.' }));

exports.platformSwitches = ["Identifier[name='__DEV__']", "Literal[value='web']"].map(
  (selector) => ({
    selector,
    message: 'Pass a stand-in from dev/ instead of branching in src/.',
  }),
);

exports.colorLiterals = [
  'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  'Property[key.name=/color$/i] > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
].map((selector) => ({
  selector,
  message: 'Define colours in src/theme/.',
}));

exports.pushTokenImports = {
  name: 'expo-notifications',
  importNames: [
    'getExpoPushTokenAsync',
    'getDevicePushTokenAsync',
    'setAutoServerRegistrationEnabledAsync',
  ],
  message: 'Push tokens contact a server. Reminders are local.',
};
