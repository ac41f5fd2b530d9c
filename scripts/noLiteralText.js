/** Props and properties whose value is shown or read out. */
const SHOWN =
  /^(children|text|body|message|caption|detail|description|subtitle|heading|placeholder|alt|unit|error|aria-(label|valuetext)|label|title|hint|\w+(Label|Title|Hint))$/;

/** The app's name, and abbreviations that plotters show alike in every language. */
const UNTRANSLATED =
  /\b(Alidade|SOG|COG|HDG|BRG|DTW|TTG|ETA|XTE|T?CPA|GPS|AIS|MMSI|SART|EPIRB|MOB|NMEA|GPX|GRIB|UTC|TCP|UDP|MAYDAY)\b/g;

/** The fixed pieces of text that an expression can come to. */
function literalTexts(node) {
  switch (node?.type) {
    case 'JSXText':
    case 'Literal':
      return typeof node.value === 'string' ? [node.value] : [];
    case 'TemplateLiteral':
      return [
        ...node.quasis.map(({ value }) => value.cooked),
        ...node.expressions.flatMap(literalTexts),
      ];
    case 'JSXExpressionContainer':
    case 'TSAsExpression':
      return literalTexts(node.expression);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(literalTexts);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(literalTexts);
    case 'BinaryExpression':
      return node.operator === '+' ? [node.left, node.right].flatMap(literalTexts) : [];
    default:
      return [];
  }
}

/** An ESLint rule: words reach a view only through the catalogues. */
module.exports = {
  meta: {
    type: 'problem',
    schema: [],
    messages: { literal: 'Put "{{text}}" in the catalogues and show it with t().' },
  },
  create(context) {
    function check(node) {
      const text = literalTexts(node).find((each) => /\p{L}/u.test(each.replace(UNTRANSLATED, '')));
      if (text) context.report({ node, messageId: 'literal', data: { text: text.trim() } });
    }
    return {
      'JSXElement, JSXFragment': ({ children }) => children.forEach(check),
      JSXAttribute({ name, value }) {
        if (SHOWN.test(name.name)) check(value);
      },
      Property({ key, value }) {
        if (SHOWN.test(key.name)) check(value.type === 'AssignmentPattern' ? value.right : value);
      },
    };
  },
};
