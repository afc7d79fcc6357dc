import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { runScenario } from './runScenario';

const causeOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

async function replay(file: string | undefined) {
  if (!file) throw new Error('Usage: npm run -s replay -- scenarios.json');
  // npm runs scripts in the package's folder, and the path was typed in the caller's.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const scenarios: unknown = JSON.parse(new TextDecoder().decode(readFileSync(path)));
  if (!Array.isArray(scenarios)) throw new Error('The file must hold a JSON array of scenarios');

  const results = [];
  for (const [index, scenario] of scenarios.entries()) {
    results.push(
      await runScenario(scenario, dirname(path)).catch((error: unknown) => {
        throw new Error(`Scenario ${index + 1}: ${causeOf(error)}`);
      }),
    );
  }
  console.log(JSON.stringify(results));
}

replay(process.argv[2]).catch((error: unknown) => {
  console.error(`Cannot replay ${process.argv[2] ?? ''}. ${causeOf(error)}`);
  process.exitCode = 1;
});
