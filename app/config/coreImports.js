// Metro bundles and runs all that an index re-exports. So in the app's builds, each name that is
// imported from core comes straight from the module that declares it.
const { readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const CORE = '@weekly-timetable/core';
const RE_EXPORT = /^export (?:\*|\{([^}]*)\}) from '(.+)'/gm;

/**
 * A Babel plugin that turns `import { a } from CORE` into `import { a } from 'CORE#a'`. It names no
 * file, because Metro caches its output, and `a` may move.
 */
function splitCoreImports({ types }) {
  function split(path) {
    const { source, specifiers } = path.node;
    if (source?.value !== CORE) return;
    path.replaceWithMultiple(
      specifiers.map((specifier) => ({
        ...path.node,
        specifiers: [specifier],
        source: types.stringLiteral(`${CORE}#${(specifier.imported ?? specifier.local).name}`),
      })),
    );
  }
  return {
    visitor: {
      Program(program) {
        program.get('body').forEach(split);
        program.scope.crawl();
      },
    },
  };
}

/** `[name, file]` for each name that `index` re-exports. */
const exportsOfIndex = (index) =>
  [...readFileSync(index, 'utf8').matchAll(RE_EXPORT)].flatMap(([, list, path]) => {
    const file = join(dirname(index), path);
    const deeper = new Map(exportsOfIndex(file));
    const names = list?.match(/\w+/g) ?? Object.keys(require(file));
    return names.map((name) => [name, deeper.get(name) ?? file]);
  });

let files;

/** The file behind a request that `splitCoreImports` wrote, or undefined for any other request. */
function resolveCoreImport(request) {
  if (!request.startsWith(`${CORE}#`)) return undefined;
  const name = request.slice(CORE.length + 1);
  files ??= new Map(exportsOfIndex(require.resolve(CORE)));
  if (!files.has(name)) throw new Error(`Core exports no "${name}". If it is new, restart Metro.`);
  return files.get(name);
}

module.exports = { resolveCoreImport, splitCoreImports };
