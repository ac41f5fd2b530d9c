import path from 'node:path';
import ts from 'typescript';

import { textsOf } from '../dev/inspect/texts';

// Fails if the catalogues hold a key that the app cannot reach.

const ROOT = path.resolve(__dirname, '..');
const CATALOGUES = path.join(ROOT, 'src/i18n/catalogues');

const { config } = ts.readConfigFile(path.join(ROOT, 'tsconfig.json'), ts.sys.readFile);
const shipped = ts.parseJsonConfigFileContent(
  { ...config, include: ['*.ts', 'src'] },
  ts.sys,
  ROOT,
);
const program = ts.createProgram(shipped.fileNames, shipped.options);
const checker = program.getTypeChecker();

/** Every string that a template can come to, by the types of what it holds. */
function expand({ head, templateSpans }: ts.TemplateExpression): string[] {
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
function keysReadAsProperty(node: ts.PropertyAccessExpression): string[] {
  const declaration = checker.getSymbolAtLocation(node)?.declarations?.[0];
  const file = declaration && path.parse(declaration.getSourceFile().fileName);
  return file?.dir.startsWith(CATALOGUES) ? [`${file.name}.${node.name.text}`] : [];
}

function keysNamedBy(node: ts.Node): string[] {
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isTemplateExpression(node)) return expand(node);
  const inRoot =
    ts.isPropertyAccessExpression(node) && path.dirname(node.getSourceFile().fileName) === ROOT;
  return inRoot ? keysReadAsProperty(node) : [];
}

const unused = new Set(textsOf('en').map(({ key }) => key));

function visit(node: ts.Node): void {
  for (const key of keysNamedBy(node)) unused.delete(key);
  ts.forEachChild(node, visit);
}

for (const file of program.getSourceFiles())
  if (shipped.fileNames.includes(file.fileName)) visit(file);

for (const key of unused) console.error(`Nothing uses the text ${key}.`);
if (unused.size > 0) process.exitCode = 1;
