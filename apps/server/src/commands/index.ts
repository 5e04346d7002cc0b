export { checkCommand } from './check/command.ts';
export { initFolder } from './init/index.ts';
