import { expoExport } from './expo';

// The Hermes compiler ships for x64 only on Linux.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

expoExport(['ios', 'android'], 'dist/phones', ...(hasCompiler ? [] : ['--no-bytecode']));
