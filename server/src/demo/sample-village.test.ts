import { listCustomers } from '@core/api/customers';
import { getDashboard, listAlerts } from '@core/api/dashboard';
import { createReading } from '@core/api/readings';
import { getHealth } from '@core/api/system';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openTestServer } from '../testing/test-server';
import { signIn } from '../testing/village';
import { sampleHouseholds } from './sample-households';
import { MANAGER_EMAIL, OFFICER_EMAIL, playSampleVillage } from './sample-village';

test.each([
  ['before the run on the 1st', '2027-03-01T00:01:00+07:00'],
  ['on a leap day', '2028-02-29T22:00:00+07:00'],
])(
  'the sample village made %s has a bit of everything, and customers who suit its pictures',
  async (_, when) => {
    const { app } = await openTestServer();
    const households = sampleHouseholds();
    await playSampleVillage(app, households, new Date(when));
    const [manager, officer] = [await signIn(app, MANAGER_EMAIL), await signIn(app, OFFICER_EMAIL)];

    const dashboard = await manager.call(getDashboard);
    expect(dashboard).toMatchObject({ period: when.slice(0, 7), activeCustomers: 40, unreadInbox: 1 });
    expect(Math.min(dashboard.billedTotal, dashboard.paidTotal, dashboard.arrearsTotal)).toBeGreaterThan(0);
    expect(
      (await manager.call(listAlerts)).items.filter(({ kind }) => kind === 'reading_review'),
    ).toHaveLength(1);
    const { items } = await manager.call(listCustomers);
    expect(items.filter(({ name }) => !name.includes('(contoh)'))).toEqual([]);

    const takenAt = (await officer.call(getHealth)).now;
    const billed = {};
    for (const { picture, customerNo } of households.filter(({ story }) => story === 'to_try')) {
      const customerId = items.find((customer) => customer.customerNo === customerNo).id;
      const body = {
        id: randomUUID(),
        customerId,
        value: parseInt(picture, 10),
        source: 'manual',
        note: 'Contoh',
        takenAt,
      };
      billed[picture] = await officer.call(createReading, { body });
      expect(billed[picture].state, picture).toBe('confirmed');
    }
    expect(billed['00176.jpg']).toMatchObject({ previousValue: 161, usageM3: 15, balance: 40_000 });
  },
  180_000,
);
