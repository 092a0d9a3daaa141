import { buildBitmaps } from './build/bitmaps';
import { generatedFolder, readSources } from './sources';

await buildBitmaps(readSources(), generatedFolder);
