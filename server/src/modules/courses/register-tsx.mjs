// A worker thread does not inherit the TypeScript loader, which it needs when run from source.
import { register } from 'tsx/esm/api';

register();
