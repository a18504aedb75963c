// ESLint's no-restricted-syntax entries for wording written into a screen.
const WORDS = "/[A-Za-z]|[\\u3040-\\u9fff]/";
const PROSE = "/^[A-Z][a-z]* [a-z]|[a-z]{2} [a-z]{2}|[\\u3040-\\u9fff]/";
const SAID =
  "/^(label|title|text|how|note|yes|other|cancel|action|message|placeholder|aria-label|accessibility(Hint|Label))$/";
const WORDING = [
  `JSXText[value=${WORDS}]`,
  `Literal[value=${PROSE}]`,
  `TemplateElement[value.raw=${PROSE}]`,
  ...[
    `JSXAttribute[name.name=${SAID}]`,
    `JSXAttribute[name.name=${SAID}] > JSXExpressionContainer`,
    `Property[key.name=${SAID}]`,
    "JSXElement > JSXExpressionContainer",
    "CallExpression[callee.name='showToast']",
  ].flatMap((parent) => [
    `${parent} > Literal[value=${WORDS}]`,
    `${parent} > ConditionalExpression > Literal[value=${WORDS}]`,
    `${parent} > TemplateLiteral > TemplateElement[value.raw=${WORDS}]`,
  ]),
];

const WORDING_RULES = WORDING.map((selector) => ({
  selector,
  message: "Wording belongs in content/, in every language.",
}));

module.exports = { WORDING_RULES };
