const fs = require('node:fs');
const path = require('node:path');

const SOURCES = path.join(path.dirname(require.resolve('./package.json')), 'src');

exports.ALL_ICONS =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json');

/** The code point of each icon whose name stands whole in quotes in the app's source. */
exports.iconsInUse = () => {
  const quoted = new Set(
    fs
      .readdirSync(SOURCES, { recursive: true })
      .filter(file => /\.tsx?$/.test(file))
      .flatMap(file =>
        fs.readFileSync(path.join(SOURCES, file), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g)
      )
  );
  return Object.fromEntries(
    Object.entries(require(exports.ALL_ICONS)).filter(([name]) => quoted.has(name))
  );
};
