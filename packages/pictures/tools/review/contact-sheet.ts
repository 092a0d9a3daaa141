import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { escapeXml } from '../compile';
import { palette } from '../palette';

export interface Cell {
  label: string;
  markup: string;
}

const COLUMNS = 8;
const PER_SHEET = 48;
const CELL = { width: 152, height: 194 };
const TILE_COLOUR = '#e6f2e8';

const placed = (markup: string, x: number, y: number, size: number): string =>
  markup.replace('<svg', `<svg x="${x}" y="${y}" width="${size}" height="${size}"`);

function cellMarkup({ label, markup }: Cell, index: number): string {
  const x = (index % COLUMNS) * CELL.width;
  const y = Math.floor(index / COLUMNS) * CELL.height;
  const lines = (label.match(/.{1,12}(?:-|$)|.{13}/g) ?? []).map(
    (line, row, all) =>
      `<text x="50" y="${180 - 7 * all.length + 14 * row}">${escapeXml(line)}</text>`
  );
  return `<g transform="translate(${x} ${y})">
    <rect x="2" y="2" width="${CELL.width - 4}" height="${CELL.height - 4}" rx="10" fill="${TILE_COLOUR}"/>
    ${placed(markup, 6, 5, 140)}${placed(markup, 6, 148, 40)}${lines.join('')}
  </g>`;
}

function sheetMarkup(cells: readonly Cell[]): string {
  const width = COLUMNS * CELL.width;
  const height = Math.ceil(cells.length / COLUMNS) * CELL.height;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    font-family="sans-serif" font-size="14" fill="${palette.ink}">${cells.map(cellMarkup).join('')}</svg>`;
}

/** Replaces `<name>-1.png`, `<name>-2.png` and so on, and gives their paths. */
export function writeSheets(
  folder: string,
  name: string,
  cells: readonly Cell[]
): Promise<string[]> {
  mkdirSync(folder, { recursive: true });
  for (const old of readdirSync(folder)) {
    if (old.replace(/-\d+\.png$/, '') === name) rmSync(path.join(folder, old));
  }
  const pages = Array.from({ length: Math.ceil(cells.length / PER_SHEET) }, async (_, page) => {
    const file = path.join(folder, `${name}-${page + 1}.png`);
    const markup = sheetMarkup(cells.slice(page * PER_SHEET, (page + 1) * PER_SHEET));
    await sharp(Buffer.from(markup)).flatten({ background: palette.white }).toFile(file);
    return file;
  });
  return Promise.all(pages);
}
