// Run as a process of its own, so that the test can choose the device's zone.
import { weekKeyOf } from '../calendar';
import cases from '../fixtures/due-times.json';
import { slotsOn } from '../schedule';
import { sampleFridge, sampleStore } from './samples';

console.log(
  JSON.stringify({
    deviceZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    dueAts: cases.map(
      (row) => slotsOn(sampleStore(row.timeZone), [sampleFridge([row.checkTime])], row.localDate)[0].dueAt,
    ),
    weekKeys: ['2027-01-03', '2027-01-04'].map((date) => weekKeyOf(date)),
  }),
);
