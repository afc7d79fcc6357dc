import ts from 'typescript';

export type Mutant = { line: number; before: string; after: string; source: string };

const OPERATOR_SWAPS: Record<string, string[]> = {
  '<': ['<=', '>='],
  '<=': ['<', '>'],
  '>': ['>=', '<='],
  '>=': ['>', '<'],
  '===': ['!=='],
  '!==': ['==='],
  '&&': ['||'],
  '||': ['&&'],
  '+': ['-'],
  '-': ['+'],
  '*': ['/'],
};
const WORD_SWAPS: Record<string, string> = {
  true: 'false',
  false: 'true',
  'Math.min': 'Math.max',
  'Math.max': 'Math.min',
  'Math.abs': 'Number',
};

/** What could stand in the place of one node. */
function replacements(node: ts.Node): string[] {
  const text = node.getText();
  if (ts.isNumericLiteral(node)) return [`(${text} + 1)`, `(${text} - 1)`];
  if (ts.isBinaryExpression(node)) {
    const [left, operator, right] = [node.left.getText(), node.operatorToken.getText(), node.right.getText()];
    const swapped = (OPERATOR_SWAPS[operator] ?? []).map((other) => `((${left}) ${other} (${right}))`);
    return ['&&', '||', '??'].includes(operator) ? [...swapped, left, right] : swapped;
  }
  if (ts.isConditionalExpression(node)) return [node.whenTrue.getText(), node.whenFalse.getText()];
  if (ts.isIfStatement(node)) return [';', node.thenStatement.getText()];
  if (ts.isPrefixUnaryExpression(node)) return [node.operand.getText()];
  // Leaves out one update of `{ ...state, update }`.
  const updates = ts.isObjectLiteralExpression(node.parent) && node.parent.properties.some(ts.isSpreadAssignment);
  if (updates && !ts.isSpreadAssignment(node)) return ['...{}'];
  return Object.hasOwn(WORD_SWAPS, text) ? [WORD_SWAPS[text] ?? text] : [];
}

export function mutantsOf(source: string): Mutant[] {
  const file = ts.createSourceFile('rule.ts', source, ts.ScriptTarget.Latest, true);
  const mutants: Mutant[] = [];
  const oneLine = (text: string) => text.replace(/\s+/g, ' ');
  file.forEachChild(function visit(node) {
    if (ts.isTypeNode(node)) return;
    for (const after of replacements(node)) {
      mutants.push({
        line: file.getLineAndCharacterOfPosition(node.getStart()).line + 1,
        before: oneLine(node.getText()),
        after: oneLine(after),
        source: source.slice(0, node.getStart()) + after + source.slice(node.getEnd()),
      });
    }
    node.forEachChild(visit);
  });
  return mutants;
}
