import { createRequire } from 'node:module';
import path from 'node:path';

import { screen, within } from '@testing-library/react-native';

import { getToday } from '@/lib/dates';

import { DEMO_EMAILS } from '../../dev/screenshots/demo-emails';
import { press } from '../render-app';
import { setUpServer } from './harness';

const { Client } = createRequire(path.resolve(__dirname, '../../server/package.json'))('pg');

// Each query states its rule in SQL, sharing no code with the app or the server.
const COMMON_TABLES = `
  WITH today AS (SELECT $2::date AS day),
  studio_tours AS (
    SELECT tours.*, day FROM tours JOIN users USING (studio_id), today WHERE users.email = $1
  )`;

const TO_INVOICE_CHARGES = `
  SELECT renewal_price AS price, currency FROM studio_tours
  WHERE NOT is_archived AND term_end_date <= day + 30 AND invoice_status IN ('none', 'to_invoice')`;

const FORECAST_CHARGES = `
  SELECT renewal_price AS price, currency
  FROM studio_tours, generate_series(0, CASE WHEN term_months IS NULL THEN 0 ELSE 120 END) AS term,
    LATERAL (SELECT term_end_date + term * coalesce(term_months, 0) * interval '1 month' AS due) AS renewal
  WHERE NOT is_archived
    AND due < date_trunc('month', day::timestamp) + interval '12 months'
    AND (term = 0 OR due >= date_trunc('month', day::timestamp) + interval '1 month')`;

const UNPAID_CHARGES = `
  SELECT renewals.price, renewals.currency FROM renewals JOIN studio_tours ON tour_id = studio_tours.id
  WHERE renewals.invoice_status = 'invoiced'
  UNION ALL
  SELECT renewal_price, currency FROM studio_tours
  WHERE invoice_status = 'invoiced' AND (
    invoice_term = 'next' OR (
      (is_archived OR term_end_date IS NULL OR term_end_date > day + 30)
      AND id NOT IN (SELECT tour_id FROM renewals WHERE invoice_status = 'invoiced')
    )
  )`;

const server = setUpServer({ hasDemo: true });

/** Returns the total of each currency as the app should show it. */
async function queryTotals(chargesSql) {
  const database = new Client(server.databaseUrl);
  await database.connect();
  const { rows } = await database
    .query(
      `${COMMON_TABLES} SELECT currency, sum(price) AS total FROM (${chargesSql}) AS charges
       GROUP BY currency HAVING sum(price) > 0`,
      [DEMO_EMAILS.pro, getToday()],
    )
    .finally(() => database.end());
  expect(rows).not.toEqual([]);
  return rows
    .map(({ currency, total }) =>
      Number(total).toLocaleString('en-US', { style: 'currency', currency }).replace(/\.0+$/, ''),
    )
    .sort();
}

function getAmounts(texts) {
  return texts
    .flatMap((text) =>
      [text.props.children]
        .flat()
        .join('')
        .match(/[$€£¥][\d,.]+/g),
    )
    .sort();
}

async function findSummaryAmounts(name) {
  const button = await screen.findByRole('button', { name });
  return getAmounts(within(button).getAllByText(/[$€£¥]/));
}

beforeEach(async () => server.renderApp({ user: await server.createUser(DEMO_EMAILS.pro) }));

it.each([
  [/To invoice now/, TO_INVOICE_CHARGES],
  [/Next 12 months/, FORECAST_CHARGES],
  [/awaiting payment/, UNPAID_CHARGES],
])('the summary figure %s equals the sum in SQL', async (name, chargesSql) => {
  const expected = await queryTotals(chargesSql);

  expect(await findSummaryAmounts(name)).toEqual(expected);
});

it('the forecast screen shows a total that equals the sum in SQL', async () => {
  const expected = await queryTotals(FORECAST_CHARGES);

  await press(/Next 12 months/);

  await screen.findByRole('heading', { name: 'Renewals' });
  expect(screen.getByText(expected.find((total) => total.startsWith('$')))).toBeOnTheScreen();
});
