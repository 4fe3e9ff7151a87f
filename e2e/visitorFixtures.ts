import type { Page } from '@playwright/test';
import type { VisitPrivate, VisitPublic } from '@storelog/domain/visits';
import { succeeded } from '../server/testing/client';
import { button, expect, field, openTab, shown, test as base, TODAY, VISITOR } from './fixtures';

interface Office {
  visits: () => Promise<VisitPublic[]>;
  /** Waits for the store's only visit to arrive, and reads it as head office. */
  onlyVisit: () => Promise<{ public: VisitPublic; private: VisitPrivate }>;
  addVisit: (name: string, inAt: number) => Promise<void>;
}

export const test = base.extend<{ office: Office }>({
  office: async ({ chain, fremantle }, use) => {
    const visits = () => succeeded(chain.call('GET', `/visits?date=${TODAY}`, { token: fremantle.token }));
    await use({
      visits,
      onlyVisit: async () => {
        await expect.poll(visits).toHaveLength(1);
        const [{ id }] = await visits();
        return succeeded(chain.call('GET', `/admin/visits/${id}`, { token: chain.admin.token }));
      },
      addVisit: async (name, inAt) => {
        const body = {
          public: { id: crypto.randomUUID(), name, company: VISITOR.company, visitorType: 'supplier', inAt },
          private: { phone: VISITOR.phone, email: VISITOR.email, signatureSvg: 'M1 1l9 9M9 1l-8 8' },
        };
        await succeeded(chain.call('POST', '/visits', { token: fremantle.token, body }));
      },
    });
  },
});

/** Once the tablet has heard of that many people on site. */
export async function startSignIn(tablet: Page, onSite = 0) {
  await openTab(tablet, 'Visitors');
  await expect(tablet.getByRole('button', { name: /^Check out/ })).toHaveCount(onSite);
  await button(tablet, 'Sign in').tap();
}

export async function typeDetails(tablet: Page, phone = VISITOR.phone) {
  await field(tablet, 'Name').fill(VISITOR.name);
  await field(tablet, 'Company').fill(VISITOR.company);
  await field(tablet, 'Phone').fill(phone);
  await field(tablet, 'Email').fill(VISITOR.email);
}

export async function fillDetails(tablet: Page, type = 'Supplier', phone?: string) {
  await typeDetails(tablet, phone);
  await field(tablet, 'Visitor type').tap();
  await tablet.getByText(type, { exact: true }).last().tap();
  await button(tablet, 'Continue').tap();
  await expect(shown(tablet, 'Step 2 of 3')).toBeVisible();
}

export async function reachSignature(tablet: Page) {
  await startSignIn(tablet);
  await fillDetails(tablet);
  await button(tablet, 'Continue').tap();
  await expect(shown(tablet, 'Step 3 of 3')).toBeVisible();
}
