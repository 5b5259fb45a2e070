import { buildTour } from '../../../test/api/tour-factory';
import { getNextUndatedTours } from './undated-tours';

const CONTEXT = { today: '2027-01-10', hasPaidFeatures: true };

function getNextTitles(tours, tourId) {
  return getNextUndatedTours(tours, tourId, CONTEXT).map((tour) => tour.title);
}

it('continues after the current tour and wraps around, so that a skipped tour comes last', () => {
  const tours = ['C', 'A', 'B'].map((title) => buildTour({ id: title, title }));

  expect(getNextTitles(tours, 'B')).toEqual(['C', 'A']);
});

it('leaves out dated, archived and read-only tours', () => {
  const tours = [
    buildTour({ id: 'current' }),
    buildTour({ termEndDate: '2027-03-01' }),
    buildTour({ isArchived: true }),
    buildTour({ isReadOnly: true }),
  ];

  expect(getNextTitles(tours, 'current')).toEqual([]);
});
