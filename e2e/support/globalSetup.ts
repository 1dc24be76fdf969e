export { ensureWebBuild as default } from '../../scripts/web/build';
