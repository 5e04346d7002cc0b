import { api, isSamePoint, STOP_LIST_TOO_LARGE, STOP_LIST_TOO_LONG } from '@hantar/core';
import { startTestDemo, trip, type TestCustomer, type TestDemo } from '@hantar/testing';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { workbookOf } from './testing/workbook.ts';

let demo: TestDemo;
let customer: TestCustomer;
beforeAll(async () => {
  demo = await startTestDemo();
  customer = await demo.signUp();
});
afterAll(() => demo.close());

const paste = (...lines) => customer.call(api.stopLists.read, { body: { text: lines.join('\n') } });
const rowsOf = async (...lines) => (await paste(...lines)).rows;
const codesOf = (row) => row.problems.map(({ code }) => code);
const fieldsOf = (row) => [
  row.contactName,
  row.contactPhone,
  row.place?.postalCode,
  row.unit,
  row.note,
  ...codesOf(row),
];

const THREE_STOPS = [
  ['Mei Ling', '+6591110001', '819666', '#B1-201', 'Ring twice, then wait'],
  ['Hafiz', '+6562220002', '098585', '#02-33', null],
  ['Devi', '+6583330003', '238839', null, 'Fragile'],
];

describe('the same three stops', () => {
  it.each(
    Object.entries({
      'a spreadsheet': [
        'Remarks\tZip\tCustomer Name\tQty\tH/P\tUnit #\tStreet',
        '"Ring twice,\nthen wait"\t819666\tMei Ling\t2\t9111 0001\tb1-201\t78 Airport Blvd',
        '-\t98585\tHafiz\t1\t62220002.0\t2-33\t1 HarbourFront Walk',
        'Fragile\t238,839\tDevi\t4\t6583330003\tN/A\t68 Orchard Road',
      ],
      'a titled CSV from Windows': [
        '\ufeffHampers for June;;;\r',
        ';;;\r',
        'NAME;Contact;Delivery address;Delivery notes\r',
        'Mei Ling;+65 9111 0001;78 Airport Boulevard #B1-201 S819666;Ring twice, then wait\r',
        ';;;\r',
        'Hafiz;6222-0002;"1 HarbourFront Walk; #02-33";\r',
        'NAME;Contact;Delivery address;Delivery notes\r',
        'Devi;83330003;238839;Fragile\r',
      ],
      'cells with no headings': [
        '1\tMei Ling\t91110001\t78 Airport Boulevard\tB1-201\t819666\tRing twice, then wait',
        '2\tHafiz\t62220002\t1\tHarbourFront Walk\t#02-33\t98585',
        '3\tDevi\t83330003\tPlaza Singapura\t\t\tFragile',
      ],
      'a form’s answers': [
        'Timestamp,Your name,Mobile (for delivery),Full address (incl. unit no.),Anything else we should know?',
        '3/6/2027 10:11:12,Mei Ling,91110001,"78 Airport Blvd, #B1-201","Ring twice, then wait"',
        '3/6/2027 10:12:40,Hafiz,62220002,1 HarbourFront Walk 02-33,',
        '3/6/2027 11:02:05,Devi,83330003,68 Orchard Road,Fragile',
      ],
      'a shop’s export that also names the buyer': [
        'Name,Customer,Phone,Shipping Name,Shipping Zip,Shipping Phone,Unit,Floor,Notes',
        '#1001,Bob,90000001,Mei Ling,819666,91110001,201,B1,"Ring twice, then wait"',
        '#1002,Cy,90000002,Hafiz,098585,62220002,33,2,',
        '#1003,Di,90000003,Devi,238839,83330003,,,Fragile',
        ',Total,,3,,,,,',
      ],
      'a conversation': [
        '03/06/2027, 08:01 - Mei: Mei Ling, S819666 #B1-201, Ring twice, then wait',
        '03/06/2027, 08:01 - Mei: 91110001',
        '03/06/2027, 08:02 - Shop: ok thanks',
        '03/06/2027, 08:05 - Haf: Hafiz 62220002',
        '03/06/2027, 08:05 - Haf: 1 HarbourFront Walk',
        '03/06/2027, 08:06 - Haf: #02-33',
        '03/06/2027, 08:09 - Haf: Devi, 83330003, 238839, Fragile',
        '03/06/2027, 08:10 - Shop: Total: 3 hampers',
      ],
      'numbered lines with tabs': [
        '1. Mei Ling\t91110001\t78 Airport Blvd #B1-201\tRing twice, then wait',
        '2. Hafiz\t62220002\t1 HarbourFront Walk #02-33',
        '3. Devi\t83330003\t68 Orchard Road\tFragile',
      ],
      'labels along each line': [
        'Name: Mei Ling | HP: 91110001 | Address: 78 Airport Blvd #B1-201 | Note: Ring twice, then wait',
        'Name: Hafiz | HP: 62220002 | Address: 1 HarbourFront Walk #02-33',
        'Full name: Devi Delivery address: 68 Orchard Road Mobile no.: 83330003 Special instructions: Fragile',
      ],
      'a Markdown table': [
        '| Name | Phone | Postal code | Unit | Note |',
        '|---|---|---|---|---|',
        '| Mei Ling | 91110001 | 819666 | #B1-201 | Ring twice, then wait |',
        '| Hafiz | 62220002 | 098585 | #02-33 | |',
        '| Devi | 83330003 | 238839 | | Fragile |',
      ],
      'one on each line': [
        'Friday run',
        '1. Mei Ling 91110001 78 Airport Blvd #B1 - 201 Singapore 819666 Ring twice, then wait',
        '2) 1 HarbourFront Walk, #02-33, S(098585) / Hafiz / tel 6222 0002',
        '- Devi，Plaza Singapura，８３３３０００３，Fragile',
      ],
      'blocks with no gaps': [
        'Mei Ling',
        '9111 0001',
        '78 Airport Boulevard',
        '#B1-201',
        '819666',
        'Ring twice, then wait',
        'Hafiz',
        '6222 0002',
        '1 HarbourFront Walk #02-33',
        'Devi',
        '8333 0003',
        '68 Orchard Road',
        'Fragile',
      ],
      'an iPhone chat': [
        '\u200e[3/6/27, 8:01:09\u202fAM] Shop: *Name:* Mei Ling',
        '*Contact no.:* \u202a+65 9111 0001\u202c',
        '',
        '*Address:* Jewel Changi Airport, #B1-201',
        '*Remarks:* Ring twice, then wait',
        '[3/6/27, 8:02:00\u202fAM] Shop: \u200eimage omitted',
        '[3/6/27, 8:05:41\u202fAM] Shop: Name: Hafiz Tel: 62220002 Address: VivoCity #02-33',
        '[3/6/27, 8:09:12\u202fAM] Shop: 68 Orchard Rd',
        'Devi 8333 0003',
        'Fragile',
      ],
      'an Android chat': [
        '03/06/2027, 08:00 - Messages and calls are end-to-end encrypted.',
        '03/06/2027, 08:01 - +65 9000 0000: Mei Ling, 91110001, S819666 #B1-201, Ring twice, then wait',
        'Hafiz, 62220002, S098585 #02-33',
        '03/06/2027, 08:02 - Shop: <Media omitted>',
        '03/06/2027, 08:09 - Shop: Name - Devi',
        'HP - 83330003',
        'Postal code: 238839',
        'Note: Fragile',
      ],
    }),
  )('are read from %s', async (_, lines) => {
    expect((await rowsOf(...lines)).map(fieldsOf)).toEqual(THREE_STOPS);
  });
});

describe('a doubtful row', () => {
  it.each([
    ['Ann, 68 Orchard Road', 'no_phone'],
    ['Ann, 9111 000, 68 Orchard Road', 'bad_phone'],
    ['Ann, +60 12 345 6789, 68 Orchard Road', 'bad_phone'],
    ['Ann, 9111 0001 / 9111 0002, 68 Orchard Road', 'several_phones'],
    ['9111 0001, 68 Orchard Road', 'no_name'],
    ['Ann, 9111 0001', 'no_address'],
    ['Ann, 9111 0001, same as last week', 'address_not_found'],
    ['Ann, 9111 0001, Changi Airport Terminal', 'ambiguous'],
    ['Ann, 9111 0001, 68 Orchard Road 990001', 'unknown_postal_code'],
    ['Ann, 9111 0001, 68 Orchard Road 819666', 'postal_code_mismatch'],
    ['Ann, 9111 0001, 238839, 819666', 'several_addresses'],
  ])('"%s" is kept, and flagged %s', async (line, code) => {
    const [row, ...others] = await rowsOf(line);
    expect([row.source, codesOf(row), others]).toEqual([line, [code], []]);
    expect(row[row.problems[0].field]).toBeNull();
  });

  it('asks which number to call when a table’s cell holds two', async () => {
    const [row] = await rowsOf(
      'Name\tPhone\tAddress',
      'Ann\t9111 0001, 9111 0002\t68 Orchard Road',
    );
    expect(row.problems).toMatchObject([{ code: 'several_phones' }]);
  });

  it('offers both places when the address and the postal code disagree', async () => {
    const [{ candidates }] = await rowsOf('Ann, 9111 0001, 68 Orchard Road 819666');
    expect(candidates.map(({ postalCode }) => postalCode)).toEqual(['238839', '819666']);
  });

  it('offers a message’s sender as the contact, without assuming it', async () => {
    const rows = await rowsOf(
      '03/06/2027, 08:01 - Ann Lee: 238839 hp 91110001',
      '03/06/2027, 08:02 - +65 9111 0002: Ben, 819666',
      '03/06/2027, 08:03 - Cy: 91110003',
    );
    expect(rows).toMatchObject([
      { contactName: null, problems: [{ code: 'no_name', suggestions: ['Ann Lee'] }] },
      { contactPhone: null, problems: [{ code: 'no_phone', suggestions: ['9111 0002'] }] },
      { contactPhone: '+6591110003', place: null },
    ]);
  });

  it('keeps a note of over 500 characters, and flags it', async () => {
    const note = 'Ring. '.repeat(90) + 'Wait';
    const [row] = await rowsOf(`Ann, 9111 0001, 238839, ${note}`);
    expect(row).toMatchObject({ note, problems: [{ code: 'long_note', field: 'note' }] });
  });

  it.each([
    ['pls cancel my order', 'second_thoughts'],
    ['sorry unit is #03-06', 'bad_unit'],
    ['78 Airport Blvd 819666', 'unclear_row'],
  ])('is held when its sender goes on to write “%s”', async (message, code) => {
    const [row] = await rowsOf(
      '03/06/2027, 08:01 - Ann: Ann 91110001 68 Orchard Road #03-04 238839',
      `03/06/2027, 08:02 - Ann: ${message}`,
    );
    expect(codesOf(row)).toEqual([code]);
  });

  it('does not borrow from the row beside it', async () => {
    const rows = await rowsOf('Ann, 9111 0001, same as last week', 'Ben, 68 Orchard Road');
    expect(rows.map(codesOf)).toEqual([['address_not_found'], ['no_phone']]);
  });

  it('does not swallow the rows after a quote that never closes', async () => {
    const rows = await rowsOf(
      'Name,Phone,Postal,Note',
      'Ann,91110001,238839,"Big',
      'Ben,91110002,819666,',
    );
    expect(rows.map((row) => row.contactName)).toEqual(['Ann', 'Ben']);
  });
});

describe('a list without gaps', () => {
  const [first, second, third] = [
    '68 Orchard Road 238839',
    '78 Airport Blvd 819666',
    '1 HarbourFront Walk 098585',
  ];
  const pairsOf = (rows) =>
    rows.map((row) => [row.contactName, row.place?.postalCode, ...codesOf(row)]);

  it('keeps a slip in its own row', async () => {
    const rows = await rowsOf('Ann 91110001', first, 'Zeph', second, 'Cy 91110003', third);
    expect(pairsOf(rows)).toEqual([
      ['Ann', '238839'],
      ['Zeph', '819666', 'no_phone'],
      ['Cy', '098585'],
    ]);
  });

  it('makes no whole row of two faulty ones', async () => {
    const rows = await rowsOf(
      'Ann, 91110001, 238839',
      `Zeph, ${second}`,
      'Cy, 91110003',
      'Ben, 91110004, 098585',
    );
    expect(rows.map(codesOf)).toEqual([[], ['no_phone'], ['no_address'], []]);
  });

  it('asks before joining an address from both sides of a contact', async () => {
    const rows = await rowsOf(first, 'Ann 91110001', '109684', 'Ben 91110002', 'Blk 5');
    expect(codesOf(rows[1])).toContain('unclear_row');
  });

  it('gives no bulleted name to the address above it unasked', async () => {
    const rows = await rowsOf(
      `• ${first} 91110001`,
      '• Ben Ong',
      `${second} 91110002`,
      '• Ann Lee',
      `${third} 91110003`,
      '• Mary Tan',
    );
    const ready = rows.filter(({ problems }) => problems.length === 0);
    expect(pairsOf(ready)).not.toContainEqual(['Ben Ong', '238839']);
  });

  it.each([
    ['a signature', ['91110001', first, 'Ben', '91110002', second, 'Regards, Amy']],
    ['two slips', ['Ann', first, 'Ben', '91110002', 'Mary', third, '91110003']],
    ['a slip at each end', ['91110002', 'Ben', first, '91110003', 'Mary', second, 'Ann']],
  ])('shifts no name to the address above because of %s', async (_, lines) => {
    expect(pairsOf(await rowsOf(...lines))).not.toContainEqual(['Ben', '238839']);
  });

  it('does not take the item above for a missing name', async () => {
    const rows = await rowsOf('Ann', '91110001', first, 'Nian Gao', '91110002', second, '2 tarts');
    expect(rows.map(codesOf)).toEqual([[], ['unclear_name']]);
  });

  it('gives an item to the entry below it, where the list opens with an unfamiliar one', async () => {
    const rows = await rowsOf('Kefir', 'Ann 91110001', first, '2 tarts', 'Ben 91110002', second);
    expect(rows.map(({ item, note }) => item ?? note)).toEqual(['Kefir', '2 tarts']);
  });

  it('asks when it can be divided in two ways, and takes the answer', async () => {
    const text = [first, 'Ann 91110001', second, 'Ben 91110002', third].join('\n');
    const asked = await paste(text);
    expect(asked.openings).toEqual(['name', 'address']);
    expect(asked.rows.filter(({ problems }) => problems.length === 0)).toEqual([]);

    const { rows } = await customer.call(api.stopLists.read, {
      body: { text, opensWith: 'address' },
    });
    expect(pairsOf(rows)).toEqual([
      ['Ann', '238839'],
      ['Ben', '819666'],
      [null, '098585', 'no_name', 'no_phone'],
    ]);
  });
});

describe('a phrase that could be taken for another', () => {
  it.each([
    ['(65) 9111 0001, Ann, 238839', { contactPhone: '+6591110001' }],
    ['Ann S658422 9111 0001', { contactPhone: '+6591110001' }],
    ['Ann, 91110001, Cargo Loading Area, 78 Airport Blvd', { note: 'Cargo Loading Area' }],
    ['Studio One, 91110001, 238839', { contactName: 'Studio One' }],
    ['91110001 238839 Zeph 2x otah', { contactName: 'Zeph', item: '2x otah' }],
    ['Ann, 91110001, 238839\nTotal 1 parcel', { note: null }],
    [
      'Ann, 91110001, 5 Prince Of Wales Road, 266900',
      { item: null, address: expect.stringMatching(/^5 Prince Of Wales Road/) },
    ],
  ])('is read rightly in %j', async (text, fields) => {
    expect(await rowsOf(text)).toMatchObject([fields]);
  });

  it('is questioned as a name where the other entries have their item', async () => {
    const others = ['Ann\nTarts', 'Ben\n2 cakes', 'Mary\nHamper'].map(
      (rest, at) => `9111000${at} 238839\n${rest}\n`,
    );
    const rows = await rowsOf(...others, '91110009 819666\nYusheng');
    expect(rows.map(codesOf)).toEqual([[], [], [], ['unclear_name']]);
  });

  it.each([
    ['a known product', ['Siti Kueh Lapis 91110001 238839'], 'Siti'],
    ['an unknown product', ['Raj Kumar Yuzu Madeleines 91110001 238839'], 'Raj Kumar'],
    ['a building', ['Ivy Fernlea 68 Orchard Road 91110001'], 'Ivy'],
    ['a building before a comma', ['Ivy Fernlea, 68 Orchard Road 91110001'], 'Ivy'],
    ['a building named for its road', ['Ivy Orchard, 68 Orchard Road, 91110001'], 'Ivy'],
    ['what another ordered', ['Ann Kefir 91110001 238839', 'Ben Kefir 91110002 819666'], 'Ann'],
    [
      'a word where another has a product',
      ['Kefir Ann Lee 91110001 238839', 'Sourdough Loaf Ben Ong 91110002 819666'],
      'Ann Lee',
    ],
  ])('is questioned where a name runs on into %s', async (_, lines, name) => {
    const [{ problems }] = await rowsOf(...lines);
    expect(problems).toMatchObject([{ code: 'unclear_name', field: 'contactName' }]);
    expect(problems[0].suggestions[0]).toBe(name);
  });

  it('passes for an unfamiliar name where the list suggests nothing else', async () => {
    const names = ['Oluwaseun Adeyemi', 'Funmi Adeyemi', 'Zeph', 'Lee Kah Wai, Desmond'];
    const rows = await rowsOf(...names.map((name, at) => `${name} / 9111000${at} / 238839`));
    expect(rows.map((row) => [row.contactName, ...codesOf(row)])).toEqual(
      names.map((name) => [name]),
    );
  });
});

describe('the words around a stop', () => {
  it('give its reference, item and window, and none is taken for a name, unit or postal code', async () => {
    const { rows, headings } = await paste(
      'Saturday orders',
      'INV 240115',
      '2 pandan cakes',
      'Zeph 91110001',
      '68 Orchard Road 238839',
      '10-12',
    );
    expect(headings).toEqual(['Saturday orders']);
    expect(rows).toMatchObject([
      {
        contactName: 'Zeph',
        unit: null,
        reference: 'INV 240115',
        item: '2 pandan cakes',
        window: { from: '10:00', to: '12:00' },
        problems: [],
      },
    ]);
  });

  it('may be sentences, whose small talk is shown as not used', async () => {
    const [row] = await rowsOf(
      'Good morning! Send to my mum at 68 Orchard Road #03-04. Her name is Mdm Goh and her number is 91110001',
    );
    expect(fieldsOf(row)).toEqual(['Mdm Goh', '+6591110001', '238839', '#03-04', 'my mum']);
    expect(row.unused).toContain('Good morning');
  });

  it('are asked about when they could be a unit or hours', async () => {
    const [row] = await rowsOf('Ann, 91110001, 68 Orchard Road, 10-12');
    expect(row).toMatchObject({
      window: null,
      problems: [
        { code: 'bad_unit', suggestions: ['#10-12'] },
        { code: 'bad_window', suggestions: ['10-12'] },
      ],
    });
  });

  it('give no window when the time is a part of an instruction', async () => {
    const [row] = await rowsOf('Ann, 91110001, 238839, not home before 3pm');
    expect(row).toMatchObject({ window: null, note: 'not home before 3pm' });
  });

  it('leave out a chat’s clock, in Chinese too', async () => {
    const [row] = await rowsOf('[2027/6/3 上午8:01:09] Ann: Ann Lee 91110001 68 Orchard Road');
    expect(fieldsOf(row)).toEqual(['Ann Lee', '+6591110001', '238839', null, null]);
  });
});

describe('a table', () => {
  const SHOP = [
    'Name,Financial Status,Fulfillment Status,Lineitem quantity,Lineitem name,Billing Name,Billing Address1,Billing Zip,Billing Phone,Shipping Name,Shipping Street,Shipping Address1,Shipping Address2,Shipping Zip,Shipping Phone,Location',
    '#1001,paid,,1,Tarts,Ann Lee,68 Orchard Road,238839,91110001,Ann Lee,"68 Orchard Road, 10-12",68 Orchard Road,10-12,238839,,Back Kitchen',
    '#1001,,,2,Lapis,,,,,,,,,,,',
    '#1002,paid,,1,Tarts,Ben Ong,68 Orchard Road #09-09,238839,91110002,Devi,78 Airport Blvd,78 Airport Blvd,,819666,,',
    '#1003,refunded,,1,Tarts,,,,,Cy,,,,098585,91110003,',
    '#1003,,,1,Lapis,,,,,,,,,,,',
    '#1004,paid,fulfilled,1,Tarts,,,,,Di,,,,098585,91110004,',
  ];

  it('gives one stop for an order of several items', async () => {
    const [row] = await rowsOf(...SHOP);
    expect(fieldsOf(row)).toEqual(['Ann Lee', '+6591110001', '238839', '#10-12', null]);
    expect(row).toMatchObject({
      reference: '#1001',
      item: 'Tarts, 2 x Lapis',
      place: { line: '68 Orchard Road' },
    });
  });

  it('gives a gift nothing of its buyer’s, and only suggests their phone', async () => {
    const [, gift] = await rowsOf(...SHOP);
    expect(fieldsOf(gift)).toEqual(['Devi', null, '819666', null, null, 'no_phone']);
    expect(gift.problems[0].suggestions).toEqual(['9111 0002']);
  });

  it('sets closed orders aside, in view', async () => {
    const { rows, headings, setAside } = await paste(...SHOP);
    expect(rows).toHaveLength(2);
    expect(headings.slice(1)).toEqual(['#1003 Cy: refunded', '#1004 Di: fulfilled']);
    expect(setAside.map(({ row }) => row.item)).toEqual(['Tarts, Lapis', 'Tarts']);
  });

  it('keeps the columns that describe a door or a time', async () => {
    const [row] = await rowsOf(
      'Name,Phone,Postal,Company,Tower,Level,Deliver by',
      'Ann,91110001,238839,Acme,2,9,3pm',
    );
    expect(row).toMatchObject({
      unit: 'Level 9',
      note: 'Acme, Tower 2',
      window: { to: '15:00' },
      problems: [],
    });
  });

  it('takes no window from the time at which an order was made', async () => {
    const rows = await rowsOf(
      'createTime;shippingName;shippingPhone;shippingPostCode',
      '05 Jan 2027 10:11;Ann;6591110001;238839',
    );
    expect(rows).toMatchObject([{ window: null, problems: [] }]);
  });

  it('questions an item that has slid into the column of names', async () => {
    const rows = await rowsOf(
      '238839 | 91110001 | Ann | Tarts | 2-4pm',
      '819666 | 91110002 | Ben | 2 cakes | 2-4pm',
      '098585 | 91110003 | Baju Kurung | 10-12',
    );
    expect(rows.map(codesOf)).toEqual([[], [], ['unclear_name']]);
  });

  it('questions a unit and a window that a spreadsheet turned into dates', async () => {
    const [row] = await rowsOf('Name,Phone,Postal,Unit,Time', 'Ann,91110001,238839,12-May,10-Dec');
    expect(codesOf(row)).toEqual(['bad_unit', 'bad_window']);
  });

  it('takes the customer’s choice for a column, in any list with those headings', async () => {
    const { tables } = await paste('Name,Phone,Postal,Kod', 'Ann,91110001,238839,71');
    expect(tables[0].columns.map(({ role }) => role)).toEqual([
      'name',
      'phone',
      'postalCode',
      'unused',
    ]);
    const body = {
      text: 'name;phone;postal;kod\nBen;91110002;819666;72',
      columns: { [tables[0].key]: { 3: 'reference' } },
    };
    expect((await customer.call(api.stopLists.read, { body })).rows[0].reference).toBe('72');
  });

  it('is the same when padded with thousands of empty columns', async () => {
    const { rows, tables } = await paste(
      ...['Name,Phone,Postal', 'Ann,91110001,238839'].map((row) => row + ','.repeat(16_000)),
    );
    expect(rows.map(fieldsOf)).toEqual([['Ann', '+6591110001', '238839', null, null]]);
    expect(tables[0].columns).toHaveLength(3);
  });
});

describe('a file', () => {
  const upload = (bytes, sheet?) =>
    customer.call(api.stopLists.read, {
      body: { file: Buffer.from(bytes).toString('base64'), name: 'orders', sheet },
    });
  const HEADINGS = ['Name', 'Phone', 'Postal code'];
  const workbook = workbookOf({
    Prices: [['Tarts', 28]],
    Saturday: [['Hampers'], [], HEADINGS, ['陈美玲', 91110001, 98585]],
    Sunday: [HEADINGS, ['Ben', 91110002, 819666]],
  });

  it('of text is read as if pasted', async () => {
    const text = 'Name,Phone,Postal\r\n陈美玲,91110001,238839';
    expect(await upload(`\ufeff${text}`)).toEqual(await paste(text));
  });

  it('that is a workbook gives its first sheet with stops, or the one asked for', async () => {
    const list = await upload(workbook);
    expect(list.rows.map(fieldsOf)).toEqual([['陈美玲', '+6591110001', '098585', null, null]]);
    expect(list.workbook).toEqual({ sheets: ['Prices', 'Saturday', 'Sunday'], sheet: 'Saturday' });
    expect((await upload(workbook, 'Sunday')).rows[0].contactName).toBe('Ben');
  });

  it.each([
    ['is empty', () => ''],
    ['is over 1 MB', () => 'a'.repeat(1_000_001)],
    ['is not UTF-8', () => Buffer.from('Zoë,91110001,238839', 'latin1')],
    ['is a PDF file', () => Buffer.from('%PDF-1.7\n%\xe2\xe3', 'latin1')],
    ['has a password', () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex')],
    ['is damaged', () => workbook.subarray(0, 300)],
    ['unpacks to over 10 MB', () => workbookOf({ Big: [['a'.repeat(11_000_000)]] })],
    [
      'far below or beside',
      () =>
        workbookOf({ Far: Object.assign([HEADINGS], { 9000: Object.assign([], { 9000: 'x' }) }) }),
    ],
  ])('is refused with the cause: %s', async (cause, bytes) => {
    await expect(upload(bytes())).rejects.toMatchObject({
      field: 'file',
      message: expect.stringContaining(cause),
    });
  });
});

describe('a pasted list', () => {
  it('gives back its titles and headings, which are not stops', async () => {
    const { headings } = await paste('Hampers,,', 'Name,Phone,Postal', 'Ann,91110001,238839');
    expect(headings).toEqual(['Hampers,,', 'Name,Phone,Postal']);
  });

  it('leaves the numbers in a note alone', async () => {
    const note = 'If out call 9111 0009, gate code 123456';
    const [row] = await rowsOf('Ann', '9111 0001', '68 Orchard Road #03-04', note);
    expect(fieldsOf(row)).toEqual(['Ann', '+6591110001', '238839', '#03-04', note]);
  });

  it('finds where a name ends and a street begins, with nothing between them', async () => {
    const [row] = await rowsOf('Dr Ong 68 Orchard Road 91110001');
    expect(fieldsOf(row)).toEqual(['Dr Ong', '+6591110001', '238839', null, null]);
  });

  it('keeps names and notes as they were written', async () => {
    const [row] = await rowsOf('陈美玲 👩‍🍳, 9111 0001, 238839, keep under 4 °C');
    expect(row).toMatchObject({ contactName: '陈美玲 👩‍🍳', note: 'keep under 4 °C' });
  });

  it('marks an address that the map lacks as approximate, and keeps its text', async () => {
    const [row] = await rowsOf('Ann, 9111 0001, Blk 808 Yishun St 81 #11-22 760808');
    expect(row).toMatchObject({
      unit: '#11-22',
      place: { line: '808 Yishun Street 81', postalCode: '760808', approximate: true },
      problems: [],
    });
  });

  it.each([
    'Ann 91110001 109684',
    'Ann, 91110001, #04-05 S(109684)',
    'Name,Phone,Address,Postal\nAnn,91110001,109684,109684',
  ])('gives more than a number as the address of %j, through to the order', async (text) => {
    const [{ place, contactName, contactPhone }] = await rowsOf(text);
    const order = await customer.bookPaid({
      stops: [trip().stops[0], { ...place, contactName, contactPhone }],
    });
    expect(order.stops[1].line).toBe('Singapore 109684, near Telok Blangah');
  });

  it('puts one building at one point, however it is written', async () => {
    const [a, b] = await rowsOf('Ann, 9111 0001, Plaza Singapura', 'Ben, 9111 0002, 238839');
    expect(isSamePoint(a.place, b.place)).toBe(true);
  });

  it('loses no line of any text', async () => {
    const part = fc.constantFrom(
      'Ann',
      '9111 0001',
      '238839',
      '#01-02',
      '5',
      'Blk 3 Some Rd',
      'Note:',
      '"',
      ',',
      '\t',
      ' ',
      '\n',
      '\n\n',
    );
    await fc.assert(
      fc.asyncProperty(fc.array(part, { maxLength: 30 }), async (parts) => {
        const text = `Ben, 91110002, ${parts.join('')}`;
        const { rows, headings } = await paste(text);
        const lettersOf = (texts) => texts.join('').match(/\w/g).sort();
        expect(lettersOf([...headings, ...rows.map((row) => row.source)])).toEqual(
          lettersOf([text]),
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('may have 200 rows and no more', async () => {
    const lines = Array.from({ length: 201 }, (_, at) => `Ann, ${91110000 + at}, ${560000 + at}`);
    expect(await rowsOf(...lines.slice(1))).toHaveLength(200);
    await expect(paste(...lines)).rejects.toMatchObject({
      code: 'too_large',
      message: STOP_LIST_TOO_LONG,
    });
  });

  it('is refused for a cell that no spreadsheet could hold', async () => {
    await expect(paste('Name,Phone,Address', `Ann,91110001,${'a'.repeat(32_768)}`)).rejects.toThrow(
      'has a cell longer',
    );
  });

  it('is refused when it is empty, over 100 KB or from a visitor', async () => {
    await expect(paste(' ')).rejects.toThrow('Paste a list of stops.');
    await expect(paste('Name,Phone,Address')).rejects.toThrow('no stops');
    await expect(paste('陈'.repeat(34_000))).rejects.toThrow(STOP_LIST_TOO_LARGE);
    await expect(demo.call(api.stopLists.read, { body: { text: '238839' } })).rejects.toMatchObject(
      { code: 'signed_out' },
    );
  });
});
