import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { guessHeader, guessPlaces } from './layout';
import { readStores } from './rows';
import { readTable } from './table';
import { zoneReader } from './zones';

const readZone = zoneReader(['Australia/Perth', 'Australia/Sydney', 'America/New_York', 'America/Sao_Paulo', 'UTC']);

function read(text: string) {
  const { rows, problem } = readTable(text);
  const header = guessHeader(rows);
  const list = readStores(rows, { header, places: guessPlaces(rows, header, readZone) }, readZone);
  return { ...list, problem: problem ?? list.problem };
}

/** Each store as its row number and whatever its row gives. */
function storesIn(text: string) {
  return read(text).stores.map((store) => Object.values(store).filter(Boolean).join('|'));
}

test('any delimiter, line ending, title, blank row, quoting and order of columns gives the same stores', () => {
  const table = [
    ['STORE #', 'Trading name', 'Address', 'Postcode', 'Time Zone', 'E-mail', 'Password'],
    ['0042', 'Perth,\u00a0Hay St', '1 Hay St,\nPerth', '6000', 'australia/perth', 'hay@example.com', 'cold;chain 1'],
    ['0107', 'Town "Hall"', '2 Park St', '2000', 'GMT+10:00 Australia/Sydney', '', ''],
  ];
  const forms = fc.record({
    delimiter: fc.constantFrom('\t', ',', ';'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    start: fc.constantFrom('', '\ufeff'),
    hint: fc.boolean(),
    above: fc.subarray([['Stores'], [''], ['Printed 1 May, 2026; page 1'], ['', '', '']]),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 }),
  });
  fc.assert(
    fc.property(forms, ({ start, hint, above, order, ...format }) => {
      const rows = [...above, ...table.map((row) => order.map((place) => row[place])), ['']];
      const text = start + (hint ? `sep=${format.delimiter}${format.newline}` : '') + Papa.unparse(rows, format);
      assert.deepEqual(storesIn(text), [
        `${above.length + 2}|Perth, Hay St|0042|Australia/Perth|hay@example.com|cold;chain 1`,
        `${above.length + 3}|Town "Hall"|0107|Australia/Sydney`,
      ]);
    }),
    { seed: 20261028, numRuns: 300 },
  );
});

test('a heading that could mean either is told by its cells', () => {
  assert.deepEqual(storesIn('Store\tBranch\n12\tAlbany\n13\tBroome'), ['2|Albany|12', '3|Broome|13']);
  assert.deepEqual(storesIn('Location,Manager name,Store name\nWA,Ann,Albany'), ['2|Albany']);
  assert.deepEqual(storesIn('Name,Zone,No.\nAlbany,North,1'), ['2|Albany']);
  const branded = [...'ABCDEF'].map((town) => `Freshway,${town}`);
  assert.equal(storesIn(['name,branch', ...branded].join('\n'))[0], '2|A');
});

test('a list with no header is read by what its columns hold', () => {
  const list =
    '007,Albany,Supermarket,6330,a@example.com,Australia/Perth\n008,Bondi,Supermarket,2026,,Australia/Sydney';
  const stores = ['1|Albany|007|Australia/Perth|a@example.com', '2|Bondi|008|Australia/Sydney'];
  assert.deepEqual(storesIn(list), stores);
  assert.deepEqual(
    read(`Our stores\n${list}`).leftOut.map(({ name }) => name),
    ['Our stores'],
  );
  assert.deepEqual(storesIn('Albany,Supermarket\nBondi,Express\nCairns,Supermarket').length, 3);
});

test('one column of names keeps its commas', () => {
  assert.deepEqual(storesIn('Albany\nPerth, Hay St\nBroome'), ['1|Albany', '2|Perth, Hay St', '3|Broome']);
  assert.deepEqual(storesIn('Store name\nPerth, Hay St\nPerth, Barrack St'), [
    '2|Perth, Hay St',
    '3|Perth, Barrack St',
  ]);
});

test('each bad row is named by its number in the spreadsheet, with every reason', () => {
  const { stores, leftOut } = read(
    [
      'ID,Name,Address,Timezone,Email,Password',
      '="001",Albany,"1 York St\nAlbany",n/a,Ann Lee <ann@example.com>,-',
      '',
      "'001,Broome,2 Sea St,,,",
      'AU 3,,3 Sea St,AEST,nobody,secret',
      'ID,Name,Address,Timezone,Email,Password',
      ',Northern region,,,,',
      '5,Cairns,5,Sea St,,,,x',
      '6,Total Wine,6 Sea St,,,',
      ',Total: 6 stores,,,,',
    ].join('\n'),
  );
  assert.deepEqual(
    stores.map(({ id, notifyEmail }) => [id, notifyEmail]),
    [
      ['001', 'ann@example.com'],
      ['6', undefined],
    ],
  );
  const expected = [
    /^4 Row 2 has the same ID, 001/,
    /^5 Name is required.*“AU 3”: Store ID.*“nobody”.*Password must be at least 8.*“AEST” is not a time zone/,
    /^6 It repeats the headings/,
    /^7 It has only one cell/,
    /^8 It has more cells than there are headings/,
    /^10 It is a total/,
  ];
  assert.equal(leftOut.length, expected.length);
  leftOut.forEach(({ number, why }, index) => assert.match(`${number} ${why}`, expected[index]));
  assert.doesNotMatch(JSON.stringify(leftOut), /secret/);
});

test('a zone is read in any spelling that says which it is, and never from an offset alone', () => {
  const spellings = {
    'Australia/Sydney': [
      '(GMT+10:00) Australia/Sydney',
      'AUSTRALIA / SYDNEY',
      'Australia\\Sydney',
      'Australia/Sydney (AEST)',
      'AEST - Australia/Sydney',
      'Sydney',
      '(UTC+10:00) Canberra, Melbourne, Sydney',
    ],
    'America/New_York': ['america/new york', 'GMT-05:00 America/New_York', 'New York (UTC−5)'],
    'America/Sao_Paulo': ['São Paulo'],
    'Australia/Canberra': ['Australia/Canberra'],
    UTC: ['utc'],
    null: ['GMT+10:00', 'UTC+8', '+10', 'EST', 'GMT', 'Australia/Sidney', 'Perth, Scotland'],
  };
  for (const [zone, cells] of Object.entries(spellings))
    for (const cell of cells) assert.equal(String(readZone(cell)), zone, cell);
});

test('a stray quotation mark is refused by its row, and does not swallow the rows after it', () => {
  assert.match(read('Name,Town\nAlbany,x\n"Broome,y\nCairns,z').problem!, /^Row 3 has a quotation mark/);
});

test('a pasted cell that only starts with a quotation mark is read as it stands', () => {
  const list = 'Name\tAddress\n"Big" Albany\t"Rear of 5 High St\nBroome\t"1 Sea St\n""Dock"" 2"\nCairns\tx';
  assert.deepEqual(storesIn(list), ['2|"Big" Albany', '3|Broome', '4|Cairns']);
});

test('ditto marks in pasted cells do not swallow the rows between them', () => {
  const list = 'Name\tState\nAlbany\tWA\nBroome\t"\nCarnarvon\t"\nDerby\tWA';
  assert.deepEqual(storesIn(list), ['2|Albany', '3|Broome', '4|Carnarvon', '5|Derby']);
  assert.deepEqual(storesIn('ID\tName\n"0042\t"\tAlbany'), ['2|Albany|0042']);
});

test('ditto marks side by side, or after a comma and a space, stay in their own cells', () => {
  const rows = [
    ['State', 'Town', 'Area', 'Name'],
    ['WA', 'Perth', 'West', 'Hay St'],
    ['"', '"', 'East', 'Forrest Pl'],
    ['"', 'Albany', '"', 'York St'],
  ].map((cells, index) => [String(index), ...cells]);
  for (const between of ['\t', ', ', ' | ']) {
    const read = readTable(rows.map((cells) => cells.join(between)).join('\n'));
    assert.deepEqual(
      read.rows.map(({ cells }) => cells),
      rows,
    );
  }
  assert.deepEqual(storesIn('Name, State\nBroome, "\nCarnarvon, "\nDerby, WA'), ['2|Broome', '3|Carnarvon', '4|Derby']);
  assert.deepEqual(storesIn('ID\tName\n"\t0042"\tAlbany'), ['2|Albany|0042']);
});

test('spaces around a cell in quotation marks make no difference, in the last row either', () => {
  for (const delimiter of ',;|') {
    const list = `ID, Name, Password\n1, "Perth, "" Hay"" St" , "cold chain" \n2,Albany,"cold store" `;
    assert.deepEqual(storesIn(list.replaceAll(',', delimiter)), [
      `2|Perth${delimiter} " Hay" St|1|cold chain`,
      '3|Albany|2|cold store',
    ]);
  }
});

test('5,000 stores are read, and one more is refused by the limit', () => {
  const listOf = (count: number) => `Name\n${Array.from({ length: count }, (_, n) => `Store ${n}\n`).join('')}Total`;
  assert.equal(read(listOf(5000)).stores.length, 5000);
  for (const count of [5001, 9000]) assert.match(read(listOf(count)).problem!, /at most 5,000 stores/);
  assert.match(read('x'.repeat(5_000_001)).problem!, /at most 5,000,000 characters/);
});
