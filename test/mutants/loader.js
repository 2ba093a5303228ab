/** Compiles each of the project's files once, and evaluates it as often as it is asked for afresh. */
const { readFileSync } = require('node:fs');
const { dirname, resolve } = require('node:path');
const { compileFunction } = require('node:vm');
const { transform } = require('sucrase');

const compiled = new Map();

function compile(path) {
  const filename = path.endsWith('.json') ? path : `${path}.ts`;
  const source = readFileSync(filename, 'utf8');
  const code = path.endsWith('.json')
    ? `module.exports = ${source}`
    : transform(source, { transforms: ['typescript', 'imports'], disableESTransforms: true }).code;
  return compileFunction(code, ['module', 'exports', 'require'], { filename });
}

/** A `require` with modules of its own. `standIns` take the place of packages, by name. */
exports.createLoader = (standIns) => {
  const modules = new Map();
  return function load(path) {
    if (!modules.has(path)) {
      if (!compiled.has(path)) compiled.set(path, compile(path));
      const module = { exports: {} };
      modules.set(path, module);
      const requireHere = (name) =>
        name.startsWith('.')
          ? load(resolve(dirname(path), name))
          : (standIns[name] ?? require(name));
      requireHere.resolve = (name) => resolve(dirname(path), name);
      compiled.get(path)(module, module.exports, requireHere);
    }
    return modules.get(path).exports;
  };
};
