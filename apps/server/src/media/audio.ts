const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;

const SIGNATURES: [type: string, start: RegExp][] = [
  ['audio/wav', /^RIFF.{4}WAVE/s],
  ['audio/mpeg', /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/],
  ['audio/mp4', /^.{4}ftypM4A /s],
  ['audio/ogg', /^OggS.{24}(OpusHead|.vorbis)/s],
  ['audio/flac', /^fLaC/],
];

function view(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Judged by the bytes, since a sender's Content-Type may be missing or false. */
export function audioType(bytes: Uint8Array): string | undefined {
  const head = view(bytes).toString('latin1', 0, 36);
  return SIGNATURES.find(([, start]) => start.test(head))?.[0];
}

export function wavHasSamples(bytes: Uint8Array): boolean {
  const wav = view(bytes);
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES < wav.length) {
    const size = wav.readUInt32LE(offset + 4);
    if (wav.toString('latin1', offset, offset + 4) === 'data') return size > 0;
    offset += CHUNK_HEADER_BYTES + size + (size % 2);
  }
  return false;
}
