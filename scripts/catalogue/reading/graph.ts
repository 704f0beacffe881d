import { append } from '@stepwell/domain/core/lists';
import { Parser } from 'n3';
import { memoized } from '../collections';
import { tidy } from '../text/tidy';
import { parseFile } from './files';

/** One subject of an RDF graph. Properties and types go by the last part of their address. */
export interface GraphNode {
  name: string;
  text: (property: string) => string;
  linked: (property: string) => GraphNode[];
}

const localName = (address: string) =>
  address.slice(Math.max(address.lastIndexOf('/'), address.lastIndexOf('#')) + 1);
const vocabularyName = memoized(localName);

/** Reads a Turtle file, and gives a way to list its nodes of one type. One subject is always the same node. */
export function readGraph(file: string): (type: string) => GraphNode[] {
  const subjects = new Map<string, Map<string, string[]>>();
  for (const { subject, predicate, object } of parseFile(file, 'Turtle', (text) =>
    new Parser().parse(text),
  )) {
    const properties = subjects.get(subject.value) ?? new Map<string, string[]>();
    subjects.set(subject.value, properties);
    append(properties, vocabularyName(predicate.value), object.value);
  }

  const valuesOf = (address: string, property: string) => subjects.get(address)?.get(property) ?? [];
  const nodeAt = memoized((address: string): GraphNode => ({
    name: localName(address),
    text: (property) => tidy(valuesOf(address, property)[0] ?? ''),
    linked: (property) => valuesOf(address, property).map(nodeAt),
  }));
  return (type) =>
    [...subjects.keys()]
      .filter((address) => valuesOf(address, 'type').map(vocabularyName).includes(type))
      .map(nodeAt);
}
