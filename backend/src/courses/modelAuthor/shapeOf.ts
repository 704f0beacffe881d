import { diagramSchema, type Diagram } from '@stepwell/domain/diagrams/diagram';
import { z } from 'zod';

type Node = z.core.JSONSchema.JSONSchema;

/** A model seldom reaches a higher limit, so only lower ones are worth their tokens. */
const LIMITS_SHOWN_UNDER = 200;
const TABLE_ROWS = 'A table’s rows are written "one | two", with the headings first.';
const namedShapes = z.registry<{ id: string }>().add(diagramSchema, { id: 'Diagram' });

const nodesIn = (value: unknown) => [value].flat().filter((each): each is Node => each instanceof Object);

function range(least = 0, most = Infinity): string {
  return most < LIMITS_SHOWN_UNDER ? `${least}..${most}` : '';
}

function fieldsOf({ properties = {}, required = [] }: Node): string[] {
  // An optional id refers to something that only a built-in course has.
  const offered = Object.entries(properties).filter(
    ([name, field]) => required.includes(name) || !nodesIn(field)[0]?.pattern,
  );
  return offered.map(
    ([name, field]) => `${name}${required.includes(name) ? '' : '?'}:${nodesIn(field).map(typeOf).join()}`,
  );
}

/** The fields that every member has are written once. */
function unionOf(members: Node[]): string {
  if (members.length === 1 || !members.every(({ properties }) => properties))
    return members.map(typeOf).join('|');
  const fields = members.map(fieldsOf);
  const shared = (fields[0] ?? []).filter((field) => fields.every((own) => own.includes(field)));
  const rest = fields.map((own) => `{${own.filter((field) => !shared.includes(field)).join()}}`).join('|');
  return shared.length > 0 ? `{${shared.join()}}&(${rest})` : rest;
}

function typeOf(node: Node): string {
  const { $ref, type, prefixItems, oneOf = node.anyOf } = node;
  const values = node.enum ?? ('const' in node ? [node.const] : null);
  if ($ref) return $ref.slice($ref.lastIndexOf('/') + 1);
  if (values) return values.map((value) => JSON.stringify(value)).join('|');
  if (oneOf) return `(${unionOf(oneOf)})`;
  if (prefixItems) return `[${nodesIn(prefixItems).map(typeOf).join()}]`;
  if (type === 'array')
    return `Array<${nodesIn(node.items).map(typeOf).join()}>${range(node.minItems, node.maxItems)}`;
  if (node.propertyNames)
    return `Record<${nodesIn([node.propertyNames, node.additionalProperties]).map(typeOf).join()}>`;
  if (type === 'object') return `{${fieldsOf(node).join()}}`;
  const most = node.maxLength ?? node.maximum ?? Infinity;
  return [type ?? 'unknown'].flat().join('|') + (most < LIMITS_SHOWN_UNDER ? `≤${most}` : '');
}

/**
 * The very schema that a reply is parsed with, written as a type, which is far shorter than JSON Schema.
 * Only the `diagrams` that are named are spelt out.
 */
export function shapeOf(schema: z.ZodType, diagrams: Diagram['kind'][] = []): string {
  const root = z.toJSONSchema(schema, { io: 'input', metadata: namedShapes });
  const isShown = diagramSchema.options.map(({ shape }) => diagrams.includes(shape.kind.value));
  const kinds = root.$defs?.Diagram?.oneOf?.filter((_, place) => isShown[place]) ?? [];
  return typeOf(root) + (kinds.length > 0 ? `\nDiagram=${unionOf(kinds)}\n${TABLE_ROWS}` : '');
}
