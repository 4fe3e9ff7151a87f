import { VISITOR_TYPE_NAMES, visitorName } from '@storelog/domain/wording';
import { correctionCell, timeCell, yesNoCell, type CsvLayout } from './csvExport';
import { visitsWithCards, type VisitWithCard } from '../visits/read';

/** Made from the public part and the card's status alone, so it cannot hold contact details or a signature. */
export const VISITS_CSV: CsvLayout<VisitWithCard> = {
  name: 'visits',
  recordsOn: (queries, { store }, dates) => visitsWithCards(queries, store.id, dates),
  timeOf: (visit) => visit.inAt,
  columns: {
    Date: (visit) => visit.localDate,
    Name: visitorName,
    Company: (visit) => visit.company,
    'Visitor type': (visit) => VISITOR_TYPE_NAMES[visit.visitorType],
    'Time in': (visit, zone) => timeCell(zone, visit.inAt),
    'Time out': (visit, zone) => timeCell(zone, visit.outAt),
    'Card expired': (visit) => yesNoCell(visit.cardExpired),
    'Received at': (visit, zone) => timeCell(zone, visit.receivedAt),
    'Clock correction (minutes)': (visit) => correctionCell(visit.clockCorrectionMs),
    Card: (visit) => visit.card,
  },
};
