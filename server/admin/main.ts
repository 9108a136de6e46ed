import { loadEnvFile } from '../env-file';
import { runProgram } from './program';

// An unhandled 'error' event would print a stack trace. The failed write reports the same error.
process.stdout.on('error', () => undefined);

loadEnvFile();
process.exitCode = await runProgram(process.argv.slice(2), process);
