import { mailStatus } from '../emails';
import type { RouteTable } from './definition';

export const EMAIL_ROUTES = {
  'GET /admin/mail': { summary: 'Whether email is getting through', access: 'admin', answer: mailStatus },
} satisfies RouteTable;
