export type { Clock } from './platform/clock.ts';
export { readConfig, type Config, type Environment } from './platform/config.ts';
export type { Database, Db } from './platform/database/database.ts';
export { openDatabase } from './platform/database/open.ts';
export { createLog, type Log } from './platform/log.ts';
export { ensureMarker, setMarker } from './platform/markers.ts';
export { StartupError } from './platform/startup-error.ts';
export { createServer, type Server, type ServerParts } from './server.ts';
