import type { VisitPublic } from '@storelog/domain/visits';
import { VISITOR_TYPE_NAMES, visitorName } from '@storelog/domain/wording';
import { correctionCell, timeCell, yesNoCell, type CsvLayout } from '../http/csvExport';
import { visitsOn } from './visits';

/** Made from the public part alone, so it cannot hold contact details or a signature. */
export const VISITS_CSV: CsvLayout<VisitPublic> = {
  name: 'visits',
  recordsOn: visitsOn,
  columns: {
    Date: (visit) => visit.localDate,
    Name: visitorName,
    Company: (visit) => visit.company,
    'Visitor type': (visit) => VISITOR_TYPE_NAMES[visit.visitorType],
    'Time in': (visit, store) => timeCell(store, visit.inAt),
    'Time out': (visit, store) => timeCell(store, visit.outAt),
    'Card expired': (visit) => yesNoCell(visit.cardExpired),
    'Received at': (visit, store) => timeCell(store, visit.receivedAt),
    'Clock correction (minutes)': (visit) => correctionCell(visit.clockCorrectionMs),
  },
};
