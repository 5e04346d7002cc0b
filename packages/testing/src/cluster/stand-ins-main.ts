// The whole cast in a process of its own, with its `/sandbox` controls and a load balancer. It
// gives the servers' settings at GET /settings, and learns their addresses at POST /servers.
import { createLog, readConfig, systemClock } from '@hantar/server';
import { createHttpApp, Router } from '@hantar/server/testing';
import { CAST, Sandbox, settingsOf, settle } from '@hantar/stand-ins';
import { newMailCertificate } from '../mail-certificate.ts';
import { startBalancer } from './balancer.ts';

const config = readConfig(process.env);
const context = {
  config,
  clock: systemClock,
  log: createLog(config),
  dataDir: config.dataDir,
  isManual: process.env.STAND_INS === 'manual',
  mailCertificate: await newMailCertificate(),
};
const standIns = await Promise.all(CAST.map(async (start) => start(context)));
const balancer = await startBalancer();
const publicUrl = `http://127.0.0.1:${balancer.port}`;

const app = await createHttpApp(context);
const sandbox = new Sandbox(new Router(app, config, async () => null), () => settle(standIns));
for (const standIn of standIns) standIn.mount?.(sandbox);

app.get('/settings', () => ({ ...settingsOf(standIns), PUBLIC_URL: publicUrl }));
app.post<{ Body: string[] }>('/servers', async ({ body }) => {
  balancer.targets.push(...body);
  for (const standIn of standIns) await standIn.connect?.(publicUrl);
  return {};
});

console.log(`The stand-ins are running at ${await app.listen({ host: '127.0.0.1', port: 0 })}`);
