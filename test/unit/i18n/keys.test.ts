import path from 'node:path';
import ts from 'typescript';

import { textsOf } from '../../../dev/inspect/texts';

const ROOT = path.resolve(__dirname, '../../..');
const CATALOGUES = path.join(ROOT, 'src/i18n/catalogues');
const MISUSES = path.join(__dirname, 'misuses.ts');

const { config } = ts.readConfigFile(path.join(ROOT, 'tsconfig.json'), ts.sys.readFile);
const shipped = ts.parseJsonConfigFileContent(
  { ...config, include: ['*.ts', 'src'] },
  ts.sys,
  ROOT,
);
const program = ts.createProgram([...shipped.fileNames, MISUSES], shipped.options);
const checker = program.getTypeChecker();

/** Every string that a template can come to, by the types of what it holds. */
function expand({ head, templateSpans }) {
  return templateSpans.reduce(
    (starts, { expression, literal }) => {
      const declared = checker.getTypeAtLocation(expression);
      const type = checker.getBaseConstraintOfType(declared) ?? declared;
      const values = (type.isUnion() ? type.types : [type]).filter((each) => each.isLiteral());
      return starts.flatMap((start) => values.map(({ value }) => start + value + literal.text));
    },
    [head.text],
  );
}

/** The app's config reads its texts as properties, since `t` does not run there. */
function keysReadAsProperty(node) {
  const declaration = checker.getSymbolAtLocation(node)?.declarations?.[0];
  const file = declaration && path.parse(declaration.getSourceFile().fileName);
  return file?.dir.startsWith(CATALOGUES) ? [`${file.name}.${node.name.text}`] : [];
}

function keysNamedBy(node) {
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isTemplateExpression(node)) return expand(node);
  const inRoot =
    ts.isPropertyAccessExpression(node) && path.dirname(node.getSourceFile().fileName) === ROOT;
  return inRoot ? keysReadAsProperty(node) : [];
}

test('the app can reach every key', () => {
  const unused = new Set(textsOf('en').map(({ key }) => key));
  function visit(node) {
    for (const key of keysNamedBy(node)) unused.delete(key);
    ts.forEachChild(node, visit);
  }
  for (const file of shipped.fileNames) visit(program.getSourceFile(file));
  expect([...unused]).toEqual([]);
});

test('a wrong key or placeholder fails the type check', () => {
  const complaints = program.getSemanticDiagnostics(program.getSourceFile(MISUSES));
  expect(complaints.map(({ messageText }) => messageText)).toEqual([]);
});
