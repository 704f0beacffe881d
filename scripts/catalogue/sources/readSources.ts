import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { SourceReader, Sources } from '../model';
import { fileProblem } from '../reading/files';
import { readDemand } from './demand';
import { readEsco } from './esco';
import { readFunded } from './funded';
import { readOak } from './oak';
import { readOfqual } from './ofqual';
import { readOns } from './ons';
import { readPay } from './pay';
import { readStandards } from './standards';

/** By folder name. Where two sources describe the same thing, the earlier one is believed. */
const READERS = {
  ofqual: readOfqual,
  'dfe-funded': readFunded,
  'skills-england': readStandards,
  esco: readEsco,
  'ons-soc2020': readOns,
  'ons-ashe': readPay,
  'occupations-in-demand': readDemand,
  'oak-curriculum': readOak,
} satisfies Record<string, SourceReader>;
export type SourceName = keyof typeof READERS;
const SOURCE_NAMES = Object.keys(READERS) as SourceName[];

export interface Skipped {
  source: SourceName;
  reason: string;
  count: number;
}

/** Reads one source from the folder that holds its files, and refuses it if nothing in it can be used. */
export async function readSource(source: SourceName, folder: string) {
  const counts = new Map<string, number>();
  const read: Partial<Sources> = await READERS[source](folder, (reason) =>
    counts.set(reason, (counts.get(reason) ?? 0) + 1),
  );
  if (
    ![read.qualifications, read.occupations, read.curricula, read.pay, read.demand].some(
      (records) => records?.length,
    )
  ) {
    throw fileProblem(
      folder,
      `nothing here can be used (${[...counts.keys()].join('; ') || 'no records found'}).`,
    );
  }
  return { ...read, skipped: [...counts].map(([reason, count]): Skipped => ({ source, reason, count })) };
}

/** Reads whichever of the sources the folder holds. */
export async function readSources(folder: string, onSource?: (name: SourceName) => void) {
  const present = SOURCE_NAMES.filter((name) => existsSync(join(folder, name)));
  if (present.length === 0) {
    throw fileProblem(
      folder,
      `no source was found. It needs at least one of these folders: ${SOURCE_NAMES.join(', ')}.`,
    );
  }
  const parts = [];
  for (const name of present) {
    onSource?.(name);
    parts.push(await readSource(name, join(folder, name)));
  }
  const sources: Sources = {
    qualifications: parts.flatMap((part) => part.qualifications ?? []),
    occupations: parts.flatMap(({ occupations = [], credits }) =>
      occupations.map((each) => ({ ...each, credits })),
    ),
    skills: parts.flatMap((part) => part.skills ?? []),
    curricula: parts.flatMap((part) => part.curricula ?? []),
    pay: parts.flatMap((part) => part.pay ?? []),
    demand: parts.flatMap((part) => part.demand ?? []),
    standards: parts.flatMap((part) => part.standards ?? []),
    credits: parts.flatMap((part) => part.credits ?? []),
  };
  const absent = SOURCE_NAMES.filter((name) => !present.includes(name));
  return { sources, skipped: parts.flatMap((part) => part.skipped), absent };
}
