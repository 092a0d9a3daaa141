import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [320, 240];
const FRAMES_A_SECOND = 5;

const eye = (x: number) => `
  <ellipse cx="${x}" cy="-9" rx="15" ry="10" fill="#9c6f55" filter="url(#soft)"/>
  <path d="M${x - 11} -8q11 -10 22 0q-11 7 -22 0" fill="#eee" stroke="#2a1a14" stroke-width="1.5"/>
  <circle cx="${x}" cy="-9" r="4.6" fill="#24160f"/>
  <path d="M${x - 14} -20q14 -8 28 0" fill="none" stroke="#2e1d14" stroke-width="4"/>`;

/** A shaded face whose features slide `turn` pixels across it, as they do when a head turns. */
const faceDrawing = (turn: number) => `
<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <filter id="soft" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="2.5"/></filter>
  <radialGradient id="skin"><stop stop-color="#ecc3a4"/><stop offset="1" stop-color="#b9886a"/></radialGradient>
  <rect width="100%" height="100%" fill="#d5dade"/>
  <g transform="translate(${WIDTH / 2 + turn / 2} 112)">
    <ellipse cy="140" rx="110" ry="58" fill="#34495e"/>
    <ellipse cy="-18" rx="58" ry="66" fill="#2e1d14"/>
    <rect x="-24" y="40" width="48" height="56" rx="18" fill="#a87a5e"/>
    <ellipse cy="2" rx="58" ry="15" fill="#b9886a"/>
    <ellipse rx="50" ry="68" fill="url(#skin)"/>
    <path d="M-52 -22q4 -54 52 -54t52 54q-16 -28 -52 -28t-52 28" fill="#2e1d14"/>
    <g transform="translate(${turn / 2} 0)">
      ${eye(-21)}${eye(21)}
      <path d="M-5 -4l-6 24q11 8 22 0l-6 -24" fill="none" stroke="#96684e" stroke-width="3" filter="url(#soft)"/>
      <path d="M-9 20l6 2m6 0l6 -2" stroke="#553324" stroke-width="3" stroke-linecap="round"/>
      <path d="M-18 39q18 -9 36 0q-18 14 -36 0" fill="#a8554f"/>
      <path d="M-18 39q18 3 36 0" fill="none" stroke="#4f2220" stroke-width="1.5"/>
    </g>
  </g>
</svg>`;

async function frameOf(turn: number) {
  const light = await sharp(Buffer.from(faceDrawing(turn)))
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  return Buffer.concat([Buffer.from('FRAME\n'), light, noColour]);
}

/** Writes a video for Chromium's fake camera, which plays it in a loop: a head turning to and fro. */
export async function writeFaceVideo(path: string) {
  const count = 4 * FRAMES_A_SECOND;
  const turns = Array.from({ length: count }, (_, at) => 8 * Math.sin((2 * Math.PI * at) / count));
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`;
  await writeFile(path, [header, ...(await Promise.all(turns.map(frameOf)))]);
}
