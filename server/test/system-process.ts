// Runs in a child process, outside Jest's module system, until its parent disconnects.
import { startTestSystem } from './system';

const system = await startTestSystem();
const { terminalId } = await system.createStore({ balance: '100.00' });
process.on('disconnect', system.stop);
process.send({ url: system.url, terminalId });
