import { loadGeo } from '@hantar/geo';
import { httpGateways } from '../../money/gateways/http.ts';
import { systemClock, type Clock } from '../../platform/clock.ts';
import { readConfig, type Config, type Environment } from '../../platform/config.ts';
import { createLog } from '../../platform/log.ts';
import { tryClock, tryDatabase } from './database.ts';
import { conformanceTrials, tryBank, tryProcessor } from './gateways.ts';
import { tryMail, trySms } from './messages.ts';
import { reasonOf, type Trial } from './trial.ts';

export interface CheckOptions {
  mailTo?: string;
  /** In E.164. */
  smsTo?: string;
  /** Also makes test payments and refunds, which only a bridge's test mode allows. */
  conformance?: boolean;
}

export interface Finding {
  subject: string;
  verdict: 'ok' | 'warn' | 'mend';
  text: string;
}

function trialsOf(config: Config, options: CheckOptions, clock: Clock): Record<string, Trial> {
  const gateways = httpGateways(config, createLog({ ...config, logLevel: 'silent' }));
  return {
    Settings: async () => `${config.operator.legalName}, with rates ${config.rateCard.version}.`,
    Database: () => tryDatabase(config),
    Clock: () => tryClock(config, clock),
    Map: async () => `Pack ${(await loadGeo(config.geoPack)).info.id} opens.`,
    Mail: () => tryMail(config, options.mailTo),
    SMS: () => trySms(config, options.smsTo),
    Cards: () => tryProcessor(gateways.processor, config),
    PayNow: () => tryBank(gateways.bank, config),
    ...(options.conformance && conformanceTrials(gateways, config, clock.now())),
  };
}

/** Tries all that production would rely on, whatever `NODE_ENV` says. */
export async function* checkInstallation(
  environment: Environment,
  options: CheckOptions,
  clock = systemClock,
): AsyncGenerator<Finding> {
  let config: Config;
  try {
    config = readConfig({ ...environment, NODE_ENV: 'production' });
  } catch (error) {
    yield { subject: 'Settings', verdict: 'mend', text: reasonOf(error) };
    return;
  }
  for (const [subject, trial] of Object.entries(trialsOf(config, options, clock))) {
    yield await trial().then(
      (found): Finding =>
        typeof found === 'string'
          ? { subject, verdict: 'ok', text: found }
          : { subject, verdict: 'warn', text: found.warning },
      (error: unknown): Finding => ({ subject, verdict: 'mend', text: reasonOf(error) }),
    );
  }
}
