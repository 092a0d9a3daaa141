import 'intl-pluralrules';
import { launch } from './src/native';

launch(host => host);
