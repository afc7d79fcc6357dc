// Breaks the anchor decision in one small way at a time, and fails if its tests do not notice.
// The tests run inside this process, since starting Jest for each mutant would take a quarter of an hour.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, resolve } from 'node:path';

import { expect } from 'expect';
import ts from 'typescript';

import { mutantsOf } from './mutants';

const ROOT = resolve(__dirname, '../..');
const RULES = ['usable', 'evidence', 'rewind', 'decide'].map((name) => `src/lib/anchor/${name}.ts`);
const TESTS = ['drag', 'alarms'].map((name) => `__tests__/lib/anchor/${name}.test.ts`);

const NULL_IS_ZERO = 'JavaScript reads null as 0 here. Only the type checker needs the difference.';

/** Mutants that behave exactly as the original does, each with the reason. */
const EQUIVALENT: Record<string, string> = {
  'fix.accuracyM ?? GOOD_ACCURACY_M -> fix.accuracyM': NULL_IS_ZERO,
  'fix.accuracyM ?? 0 -> fix.accuracyM': NULL_IS_ZERO,
  'quietUntil(watch) ?? now -> quietUntil(watch)': NULL_IS_ZERO,
  'run !== null && trusted !== null -> run !== null': 'The first fix is always trusted, so no run exists without one.',
};

const requirePackage = createRequire(__filename);
const compiled = new Map<string, string>();

function compile(source: string): string {
  const compilerOptions = { module: ts.ModuleKind.CommonJS, target: ts.ScriptTarget.ES2022 };
  const code = compiled.get(source) ?? ts.transpileModule(source, { compilerOptions }).outputText;
  compiled.set(source, code);
  return code;
}

type Body = (...row: unknown[]) => void;
const runNow = Object.assign((_name: string, body: Body) => body(), {
  each: (rows: unknown[]) => (_name: string, body: Body) => rows.forEach((row) => body(...[row].flat())),
});

/** Throws at the first test that fails. */
function runTests(replaced: Record<string, string>) {
  const loaded = new Map<string, object>();
  function load(path: string): object {
    const known = loaded.get(path);
    if (known) return known;
    const exports = {};
    loaded.set(path, exports);
    const require = (name: string) =>
      name.startsWith('.') ? load(resolve(dirname(path), `${name}.ts`)) : requirePackage(name);
    const code = compile(replaced[path] ?? readFileSync(path, 'utf8'));
    new Function('exports', 'require', 'describe', 'test', 'expect', code)(exports, require, runNow, runNow, expect);
    return exports;
  }
  for (const test of TESTS) load(resolve(ROOT, test));
}

function survives(path: string, source: string): boolean {
  try {
    runTests({ [path]: source });
    return true;
  } catch {
    return false;
  }
}

runTests({});
const count = { killed: 0, equivalent: 0, survived: 0 };
for (const rule of RULES) {
  const path = resolve(ROOT, rule);
  for (const { line, before, after, source } of mutantsOf(readFileSync(path, 'utf8'))) {
    const change = `${before} -> ${after}`;
    const outcome = !survives(path, source) ? 'killed' : change in EQUIVALENT ? 'equivalent' : 'survived';
    count[outcome]++;
    if (outcome !== 'killed') console.log(`${outcome} ${rule}:${line}\n  ${change}\n  ${EQUIVALENT[change] ?? ''}`);
  }
}
console.log(`${count.killed} mutants killed, ${count.equivalent} equivalent, ${count.survived} survived`);
if (count.survived > 0) process.exitCode = 1;
