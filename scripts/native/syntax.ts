// Parses the app's Kotlin and Swift. This finds syntax errors only: neither is compiled or type-checked.
import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import { Language, Parser, type Node } from 'web-tree-sitter';

const FOLDERS = ['modules', 'targets'];
const GRAMMARS = { '.kt': 'kotlin', '.swift': 'swift' };

function faults(node: Node): Node[] {
  if (!node.hasError) return [];
  const deeper = node.children.flatMap((child) => (child ? faults(child) : []));
  return deeper.length > 0 ? deeper : [node];
}

async function main() {
  await Parser.init();
  const all = FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file)),
  );
  for (const [extension, grammar] of Object.entries(GRAMMARS)) {
    const parser = new Parser();
    parser.setLanguage(await Language.load(require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`)));
    const files = all.filter((file) => extname(file) === extension);
    if (files.length === 0) throw new Error(`No ${grammar} files were found.`);
    for (const file of files) {
      const tree = parser.parse(readFileSync(file, 'utf8'));
      if (!tree) throw new Error(`${file} could not be parsed.`);
      for (const { startPosition } of faults(tree.rootNode)) {
        console.error(`${file}:${startPosition.row + 1}:${startPosition.column + 1} syntax error`);
        process.exitCode = 1;
      }
    }
    console.log(`Parsed ${files.length} ${grammar} files.`);
  }
}

void main();
