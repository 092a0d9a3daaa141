import { buildInline } from './build/inline';
import { generatedFolder, readSources } from './sources';

buildInline(readSources(), generatedFolder);
