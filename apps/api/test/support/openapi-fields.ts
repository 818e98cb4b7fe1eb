import { readFileSync } from 'node:fs';

// Reads the operations of openapi.json, the fields of their requests, and edge values for each field.

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Headers that the server reads, and that OpenAPI does not list as parameters. */
export const COMMON_HEADER_PATHS = [
  'authorization',
  'content-type',
  'x-forwarded-for',
  'accept-language',
].map((name) => ['header', name]);

const MALFORMED_TEXTS = [
  ...['', ' ', '\u0000', 'a\u0000b', '\ud800', 'a\udc00', '\r\n', '\u202e', '\ufffe', '\u0301'],
  ...["'; --", '\\u0000', '%', '{"a",}', '$1', '__proto__', 'constructor', '🏁', 'x'.repeat(5000)],
];
const EXTREME_NUMBERS = [0, -1, 0.5, 1e-7, 5e-324, 2 ** 31, 2 ** 53, 2 ** 63, 1e308, -1e308];
const MISTYPED_VALUES = [undefined, null, true, 1, 'NaN', [], {}];

const VALUES_BY_FORMAT = {
  uuid: [
    '00000000-0000-0000-0000-000000000000',
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
    '{00000000-0000-0000-0000-000000000000}',
  ],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00+23:59',
    '2000-01-01T00:00:00+23:59',
    '2024-02-29T23:59:59.9999999999-23:59',
    '2025-02-30T00:00:00Z',
    '2025-06-30T23:59:60Z',
    '2025-06-15T09:41Z',
    '9998-12-31T23:59:59.999-23:59',
    '9999-12-31T23:59:59Z',
  ],
};

/** Follows a reference, and takes the non-null branch of a nullable schema. */
function resolveSchema(schema) {
  if (schema.$ref) return document.components.schemas[schema.$ref.split('/').at(-1)];
  return schema.anyOf ? resolveSchema(schema.anyOf[0]) : schema;
}

/** The schema at `path` and those nested in it. The first item stands for a whole array. */
function listFields(path, unresolvedSchema) {
  const schema = resolveSchema(unresolvedSchema);
  const children = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  return [
    { path, schema },
    ...children.flatMap(([key, child]) => listFields([...path, key], child)),
  ];
}

/** A field's `path` starts with where it is sent: `path`, `query`, `header` or `body`. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([urlTemplate, operations]) =>
  Object.entries(operations).map(([method, { operationId, parameters = [], requestBody }]) => ({
    operationId,
    method: method.toUpperCase(),
    urlTemplate,
    fields: [
      ...parameters.flatMap((parameter) =>
        listFields([parameter.in, parameter.name], parameter.schema),
      ),
      ...listFields(['body'], requestBody?.content['application/json'].schema ?? {}),
    ],
  })),
);

/** Each declared bound, and the values `step` below and above it. */
function listAroundBounds(bounds, step) {
  return bounds.filter(Number.isFinite).flatMap((bound) => [bound - step, bound, bound + step]);
}

function listTextValues(schema, validValue) {
  if (schema.enum) return [schema.enum[0], schema.enum.at(-1), 'constructor'];
  const lengths = listAroundBounds([schema.minLength, schema.maxLength], 1);
  return [
    ...(VALUES_BY_FORMAT[schema.format] ?? MALFORMED_TEXTS),
    // U+FDFA expands to 18 characters under Unicode normalisation.
    ...lengths.flatMap((length) => ['?', '🏁', '\ufdfa'].map((unit) => unit.repeat(length))),
    `${validValue}\u0000`,
    `${validValue}\ud800`,
  ];
}

function listValuesOfType(schema, validValue) {
  switch (schema.type) {
    case 'string':
      return listTextValues(schema, validValue);
    case 'integer':
      return [...EXTREME_NUMBERS, ...listAroundBounds([schema.minimum, schema.maximum], 1)];
    case 'number':
      return [...EXTREME_NUMBERS, ...listAroundBounds([schema.minimum, schema.maximum], 1e-7)];
    case 'boolean':
      return [false];
    case 'array':
      return listAroundBounds([schema.minItems, schema.maxItems], 1).map((length) =>
        Array(length).fill(validValue[0]),
      );
    case 'object':
      return [{ ...validValue, 'unknown\u0000': '\ud800' }];
    default:
      return ['\u0000', '\ud800'];
  }
}

/** Boundary and malformed replacements for `validValue`. `undefined` omits the field. */
export function listEdgeValues(schema, validValue) {
  return [...MISTYPED_VALUES, ...listValuesOfType(schema, validValue)];
}
