import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gunzipSync } from 'node:zlib';

export interface Source {
  name: string;
  /** One sentence a line. */
  lines(): string[];
}

export interface Corpus {
  sources: Source[];
  /** Each word's readings, most usual first. */
  readings: ReadonlyMap<string, readonly string[]>;
}

const TRAINING = '.txt.gz';

function linesOf(path: string): string[] {
  return gunzipSync(readFileSync(path)).toString('utf8').split('\n');
}

function readReadings(path: string): Map<string, string[]> {
  const readings = new Map<string, string[]>();
  const rows = existsSync(path) ? linesOf(path).map(line => line.split('\t')) : [];
  for (const [word, reading] of rows.sort((a, b) => Number(a[3] ?? 0) - Number(b[3] ?? 0))) {
    if (word && reading) readings.set(word, [...(readings.get(word) ?? []), reading]);
  }
  return readings;
}

/** Only compressed files are training text. Evaluation text is plain, so it is never read. */
export function readCorpus(folder: string): Corpus {
  const files = readdirSync(folder)
    .filter(file => file.endsWith(TRAINING))
    .sort();
  if (files.length === 0) throw new Error(`${folder} holds no ${TRAINING} files.`);
  return {
    sources: files.map(file => ({
      name: basename(file, TRAINING),
      lines: () => linesOf(join(folder, file)),
    })),
    readings: readReadings(join(folder, 'readings.tsv.gz')),
  };
}

/** One source from a folder of plain text files, named after the folder. */
export function readTopics(folder: string): Source {
  return {
    name: basename(folder),
    lines: () =>
      readdirSync(folder)
        .filter(file => file.endsWith('.txt'))
        .sort()
        .flatMap(file => readFileSync(join(folder, file), 'utf8').trim().split('\n')),
  };
}
