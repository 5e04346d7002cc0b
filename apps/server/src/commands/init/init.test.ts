import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { readConfig } from '../../platform/config.ts';
import { applySettingsFile } from '../settings-file.ts';
import { initFolder } from './index.ts';

const SUPPLIED = {
  DATABASE_URL: 'postgres://db.example/hantar',
  PUBLIC_URL: 'https://send.example/',
  TRUSTED_PROXIES: 'None',
  GEO_PACK: 'map',
  SMTP_HOST: 'mail.example',
  MAIL_FROM: 'care@tan.example',
  PROCESSOR_URL: 'https://bridge.example',
  PROCESSOR_KEY: 'key',
};

let folder: string;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'hantar-init-'));
  initFolder(folder);
  return () => rmSync(folder, { recursive: true });
});

const read = (name) => readFileSync(join(folder, name), 'utf8');
const edit = (name, from, to) => writeFileSync(join(folder, name), read(name).replace(from, to));

function fillIn() {
  edit('rate-card.json', '""', '"launch"');
  edit('operator.yaml', 'legalName:', '$& Tan & Sons Pte. Ltd.');
  edit('operator.yaml', 'email:', '$& Care@Tan.example ');
  edit('operator.yaml', /: \|\n/g, '$&  ## Heading\n\n  Text: #1.\n');
}

function start(changes = {}) {
  const files = {
    RATE_CARD: join(folder, 'rate-card.json'),
    OPERATOR_FILE: join(folder, 'operator.yaml'),
  };
  const environment = { ...SUPPLIED, ...files, ...changes };
  applySettingsFile(environment, join(folder, 'hantar.env'));
  return readConfig(environment);
}

test('the secrets are fresh and private, and a second run overwrites nothing', () => {
  const first = read('hantar.env');
  expect(statSync(join(folder, 'hantar.env')).mode & 0o777).toBe(0o600);
  expect(initFolder(folder)).not.toContain('Wrote');
  expect(read('hantar.env')).toBe(first);

  rmSync(join(folder, 'hantar.env'));
  initFolder(folder);
  expect(new Set((first + read('hantar.env')).match(/=[\w-]{43}$/gm)).size).toBe(10);
});

test('production refuses both files until they are filled in, and then has nothing of the samples', () => {
  expect(start).toThrow(
    /RATE_CARD.*prices are your own.*OPERATOR_FILE.*legal name.*terms.*privacy.*email/s,
  );
  fillIn();
  const { mode, operator, trustedProxies, publicUrl } = start();
  expect([mode, trustedProxies, publicUrl]).toEqual(['production', [], 'https://send.example']);
  expect(operator).toEqual({
    legalName: 'Tan & Sons Pte. Ltd.',
    contacts: { email: 'care@tan.example' },
    includes: [],
    excludes: [],
    merchandise: [],
    retentionDays: {},
    terms: '## Heading\n\nText: #1.',
    privacy: '## Heading\n\nText: #1.',
  });
});

describe('filled in', () => {
  beforeEach(fillIn);

  test('the files read the same when Windows has saved them, examples and all', () => {
    edit('operator.yaml', /^#(?= {2})/gm, '');
    edit('operator.yaml', 'phone:', '$& +6561234567');
    edit('operator.yaml', 'photos:', '$& 90');
    const config = start();
    expect(config.operator).toMatchObject({
      contacts: { phone: '+6561234567' },
      merchandise: [{ id: 'tote-bag', costPoints: 500, stock: 200 }],
      retentionDays: { photos: 90 },
    });
    for (const name of ['hantar.env', 'operator.yaml', 'rate-card.json']) {
      writeFileSync(join(folder, name), `\uFEFF${read(name).replaceAll('\n', '\r\n')}`);
    }
    expect(start()).toEqual(config);
  });

  test.each(['~', 'null', '""', '\t'])(
    '%j is a blank, and is never shown to customers',
    (blank) => {
      const { operator } = start();
      edit('operator.yaml', /(phone|photos|includes):/g, `$& ${blank}`);
      expect(start().operator).toEqual(operator);
    },
  );

  test.each([
    ['\n\n', '\n  \n'],
    ['\n', '\t\n'],
    ['=', ' =\t'],
    ['NODE_ENV', 'A stray note\nNODE_ENV'],
  ])('no setting is lost or changed when %j is typed as %j', (from, to) => {
    const config = start();
    edit('hantar.env', new RegExp(from, 'g'), to);
    expect(start()).toEqual(config);
  });

  test('a comment after a number or a quoted text is only a comment', () => {
    edit('operator.yaml', 'photos:', '$& 90 # 3 months');
    edit('operator.yaml', 'address:', '$& "1 Tan Road #05-01" #2027 lease');
    expect(start().operator).toMatchObject({
      contacts: { address: '1 Tan Road #05-01' },
      retentionDays: { photos: 90 },
    });
  });

  test('settings saved as UTF-16 are refused, and do not start the demo', () => {
    writeFileSync(join(folder, 'hantar.env'), `\uFEFF${read('hantar.env')}`, 'utf16le');
    expect(start).toThrow(/utf-8/);
  });

  test.each([
    ['photos:', '$& 0', /whole number.*photos/s],
    ['photos:', '$& 3 months', /whole number.*photos/s],
    ['photos:', 'fotos: 30', /fotos/],
    ['& Sons', '& Son’s', /ASCII/],
    ['address:', '$& 1 Tan Road #05-01', /line \d+.*quotes/is],
    ['address:', '$& 1 Tan Road # 05-01', /lose "# 05-01"/],
    ['address:', '$& #b1-01 Tan Road', /lose "#b1-01 Tan Road"/],
  ])('%s changed to "%s" is refused with its cause', (from, to, cause) => {
    edit('operator.yaml', from, to);
    expect(start).toThrow(cause);
  });

  test.each([
    [{ TRUSTED_PROXIES: '' }, 'load balancers in front, or the word none'],
    [{ PROCESSOR_URL: '' }, 'needs a way to be paid'],
    [{ BANK_URL: 'https://bank.example' }, 'BANK_URL also needs: BANK_KEY, PAYNOW_UEN.'],
    [{ SMS_WEBHOOK_URL: 'https://sms.example' }, 'also needs: SMS_WEBHOOK_KEY'],
  ])('%j is refused with its cause', (changes, cause) => {
    expect(() => start(changes)).toThrow(cause);
  });

  test.each(['PUBLIC_URL', 'PROCESSOR_URL', 'PROCESSOR_SHEET_URL', 'BANK_URL'])(
    '%s may be http on this machine only',
    (name) => {
      const startAt = (url) => () =>
        start({ BANK_KEY: 'key', PAYNOW_UEN: '000000000X', [name]: url });
      for (const url of [
        'http://far.example',
        'HTTP://far.example',
        'http://127.0.0.1.far.example',
      ]) {
        expect(startAt(url)).toThrow(`${name}: Use https`);
      }
      expect(startAt('http://localhost:8080')).not.toThrow();
    },
  );
});
