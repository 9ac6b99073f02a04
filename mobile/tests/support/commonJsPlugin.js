const { pathToFileURL } = require('node:url');

/** Jest runs CommonJS, which has neither `import()` for lazy screens nor `import.meta`. */
module.exports = ({ template, types }) => ({
  visitor: {
    Program(program, { filename }) {
      program.traverse({
        Import({ parentPath: call }) {
          const [name] = call.node.arguments;
          call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${name}))`);
        },
        MetaProperty(meta) {
          if (meta.node.meta.name !== 'import') return;
          const url = types.stringLiteral(pathToFileURL(filename).href);
          meta.replaceWith(template.expression.ast`({ url: ${url}, dirname: __dirname })`);
        },
      });
    },
  },
});
