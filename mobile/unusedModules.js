/**
 * Metro bundles all that a package's index exports. The app uses nothing from these files, and
 * no other file of their packages does, so the bundles and the phone tests get empty ones.
 */
const UNUSED = [
  // English is imported on its own.
  /\/zod\/v4\/locales\/index\./,
  /\/zod\/v4\/core\/(compile|serialize|json-schema-generator)\./,
  /\/zod\/v4\/classic\/(deserialize|from-json-schema)\./,
  // Ready-made entering, exiting and screen animations, such as FadeIn.
  /\/react-native-reanimated\/.+\/(defaultAnimations|defaultTransitions|screenTransition)\/index\./,
];

exports.isUnused = file => UNUSED.some(pattern => pattern.test(file.replaceAll('\\', '/')));
