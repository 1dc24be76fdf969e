import { ensureWebBuild } from './web/build';

void ensureWebBuild();
