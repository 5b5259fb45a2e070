import { buildTour, buildUnsettledRenewal } from '../../../test/api/tour-factory';
import { createRenewalNotice } from './renewal-notice';

function buildCharge(tourOverrides, amount, renewal = null) {
  const tour = buildTour({ termEndDate: '2027-01-15', termMonths: 12, ...tourOverrides });
  return { id: tour.id, tour, renewal, price: amount && { amount, currency: 'USD' } };
}

const createNotice = (charges) =>
  createRenewalNotice({
    charges,
    clientName: 'Oakline Realty',
    studioName: 'North Lens',
    today: '2027-01-10',
  });

it('lists each tour with its link, end date and price, then the total', () => {
  const notice = createNotice([
    buildCharge({ title: 'Villa', url: 'https://a.example/1', termEndDate: '2027-01-07' }, '86.40'),
    buildCharge({ title: 'Smith loft', url: 'https://a.example/2' }, '120.00'),
  ]);

  expect(notice).toEqual({
    subject: 'Hosting renewal for 2 virtual tours',
    body: `Hello Oakline Realty,

The hosting for your virtual tours is due for renewal:

Villa
https://a.example/1
Term ended on January 7, 2027
Renewal for 12 months: $86.40

Smith loft
https://a.example/2
Term ends on January 15, 2027
Renewal for 12 months: $120.00

Total: $206.40

Please reply to confirm the renewal, or let us know if you no longer need any of these tours.

Thank you,
North Lens`,
  });
});

it('marks the total as partial when a price is missing', () => {
  const { body } = createNotice([buildCharge({}, '120.00'), buildCharge({}, null)]);

  expect(body).toContain('price to be confirmed\n\nTotal so far: $120.00');
});

it('describes a past renewal by its own dates', () => {
  const { body } = createNotice([buildCharge({}, '120.00', buildUnsettledRenewal())]);

  expect(body).toContain('Renewed from December 1, 2026 to December 1, 2027');
});
