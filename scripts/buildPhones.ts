import { expoExport } from './expo';

// Hermes has no compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

expoExport('dist/phones', [
  '--platform=ios',
  '--platform=android',
  ...(hasCompiler ? [] : ['--no-bytecode']),
]);
