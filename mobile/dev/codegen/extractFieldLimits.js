const LIMIT_KEYWORDS = [
  'minimum',
  'exclusiveMinimum',
  'maximum',
  'exclusiveMaximum',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'x-limitsByMetric',
];

const findReferencedNames = node => {
  if (node === null || typeof node !== 'object') {
    return [];
  }
  return node.$ref
    ? [node.$ref.split('/').pop()]
    : Object.values(node).flatMap(findReferencedNames);
};

const findRequestSchemaNames = ({ paths, components, 'x-socket-events': socketEvents }) => {
  const operations = Object.values(paths).flatMap(Object.values);
  const requestBodies = operations.map(({ requestBody }) => requestBody);
  const names = new Set(findReferencedNames([requestBodies, socketEvents]));
  // Iteration over a Set visits the items added meanwhile, which yields nested schemas.
  for (const name of names) {
    findReferencedNames(components.schemas[name]).forEach(nestedName => names.add(nestedName));
  }
  return [...names].sort();
};

const getPropertyLimits = property => {
  const schema = { ...property, ...property.anyOf?.find(({ type }) => type !== 'null') };
  const limits = LIMIT_KEYWORDS.filter(keyword => keyword in schema).map(keyword => [
    keyword,
    schema[keyword],
  ]);
  return { ...Object.fromEntries(limits), ...(schema.type === 'integer' && { isInteger: true }) };
};

const buildObjectWithoutEmptyValues = entries =>
  Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));

const getSchemaLimits = ({ properties = {} }) =>
  buildObjectWithoutEmptyValues(
    Object.entries(properties).map(([field, property]) => [field, getPropertyLimits(property)]),
  );

/** Returns `{SchemaName: {field: limits}}` for the request schemas of an OpenAPI document. */
export const extractFieldLimits = openApi =>
  buildObjectWithoutEmptyValues(
    findRequestSchemaNames(openApi).map(name => [
      name,
      getSchemaLimits(openApi.components.schemas[name]),
    ]),
  );
