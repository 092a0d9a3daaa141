import { launch } from './launch';

launch(host => host);
