import fc from 'fast-check';

const DATES = ['2000-01-01', '2027-02-28', '2028-02-29', '2099-12-31'];
const TEXTS = ['a', 'Z9_-', 'i'.repeat(200), '00:00', '23:59', '#1a2b3c', 'https://example.test/', ...DATES];

function textOf({ pattern, allOf = [], minLength = 0, maxLength = 300 }) {
  const patterns = [pattern, ...allOf.map((part) => part.pattern)].filter(Boolean);
  if (patterns.length > 0) {
    const fits = (text) => text.length <= maxLength && patterns.every((one) => new RegExp(one).test(text));
    return fc.constantFrom(...TEXTS.filter(fits));
  }
  const unit = fc.constantFrom(...'abcdefgé£');
  return fc.oneof(
    { weight: 4, arbitrary: fc.string({ unit, minLength, maxLength }) },
    fc.constantFrom('s'.repeat(minLength), 'l'.repeat(maxLength)),
  );
}

function numberOf({ type, minimum = -1000, exclusiveMinimum, maximum = 1000 }) {
  const min = Math.max(exclusiveMinimum === undefined ? minimum : exclusiveMinimum + 1, -1000);
  const max = Math.min(maximum, 100_000);
  return type === 'integer'
    ? fc.integer({ min, max })
    : fc.integer({ min: Math.ceil(min * 4), max: Math.floor(max * 4) }).map((quarters) => quarters / 4);
}

function listOf({ prefixItems, items, minItems = 0, maxItems }) {
  if (prefixItems) return fc.tuple(...prefixItems.map(arbitraryOf));
  const item = arbitraryOf(items);
  const short = fc.array(item, {
    minLength: minItems,
    maxLength: Math.min(minItems + 2, maxItems ?? Infinity),
  });
  if (!maxItems) return short;
  return fc.oneof(
    { weight: 9, arbitrary: short },
    fc.array(item, { minLength: maxItems, maxLength: maxItems }),
  );
}

function objectOf({ properties, required = [], propertyNames, additionalProperties }) {
  const fields = properties ?? Object.fromEntries(required.map((name) => [name, additionalProperties]));
  if (propertyNames && required.length === 0) {
    const [names, values] = [propertyNames, additionalProperties].map(arbitraryOf);
    return fc.dictionary(names.filter(Boolean), values, { maxKeys: 2, noNullPrototype: true });
  }
  const model = Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, arbitraryOf(field)]));
  return fc.record(model, { requiredKeys: required, noNullPrototype: true });
}

/** Values that fit a JSON Schema made by zod, its limits included. Refinements are not in such a schema. */
export function arbitraryOf(shape) {
  if ('const' in shape) return fc.constant(shape.const);
  if (shape.enum) return fc.constantFrom(...shape.enum);
  const choices = shape.anyOf ?? shape.oneOf ?? shape.type?.map?.((type) => ({ ...shape, type }));
  if (choices) return fc.oneof(...choices.map(arbitraryOf));
  const byType = { string: textOf, number: numberOf, integer: numberOf, array: listOf, object: objectOf };
  return byType[shape.type]?.(shape) ?? (shape.type === 'boolean' ? fc.boolean() : fc.constant(null));
}
