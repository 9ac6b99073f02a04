// Metro bundles all that a package's index exports. Nothing in these files is ever called, so the
// bundles and the phone tests get empty ones.
const EVERYWHERE = [
  // English is imported on its own.
  /\/zod\/v4\/locales\/index\./,
  /\/zod\/v4\/core\/(compile|serialize|json-schema-generator)\./,
  /\/zod\/v4\/classic\/(deserialize|from-json-schema)\./,
  // Ready-made entering, exiting and screen animations, such as FadeIn.
  /\/react-native-reanimated\/.+\/(defaultAnimations|defaultTransitions|screenTransition)\/index\./,
  /\/react-native-svg\/src\/(xml\.|elements\/filters\/)/,
  /\/expo-crypto\/build\/aes\/index\./,
];
const ON_PHONES = [/\/react-native-reanimated\/.+\/layoutReanimation\/web\//];
// Only a development build checks versions.
const IN_RELEASES = [/\/react-native-reanimated\/scripts\/validate-worklets-version\./];

exports.isUnused = (file, { web, dev }) =>
  [...EVERYWHERE, ...(web ? [] : ON_PHONES), ...(dev ? [] : IN_RELEASES)].some(pattern =>
    pattern.test(file.replaceAll('\\', '/'))
  );
