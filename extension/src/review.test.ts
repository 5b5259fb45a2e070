import { expect, it } from 'vitest';
import { createReview, DEFAULT_SELECTION } from './review';

function getStatuses(outcomes, selection = {}) {
  const countOutcome = (name) => outcomes.filter((outcome) => outcome === name).length;
  const tours = outcomes.map((_, index) => ({ urlKey: `key${index}`, url: `url${index}` }));
  const preview = {
    rows: outcomes.map((outcome, index) => ({ outcome, url: `url${index}`, hostName: 'Kuula' })),
    counts: { new: countOutcome('new'), overLimit: countOutcome('over_limit') },
  };
  const review = createReview(tours, preview, { ...DEFAULT_SELECTION, ...selection });
  return review.rows.map((row) => row.status);
}

it('selects new tours and not those already in the studio', () => {
  expect(getStatuses(['new', 'existing', 'updated'])).toEqual(['selected', 'existing', 'existing']);
});

it('selects only the ticked tours after Select none', () => {
  const selection = { isSelectedByDefault: false, overridesByKey: { key1: true } };

  expect(getStatuses(['new', 'new'], selection)).toEqual(['unselected', 'selected']);
});

it("marks the tours beyond the plan's limit", () => {
  expect(getStatuses(['new', 'over_limit'])).toEqual(['selected', 'over_limit']);
});

it('makes every tour selectable while the plan has capacity left', () => {
  const selection = { overridesByKey: { key0: false } };

  expect(getStatuses(['new', 'over_limit'], selection)).toEqual(['unselected', 'unselected']);
});

it('gives the freed capacity to the tour that the user picks', () => {
  const selection = { overridesByKey: { key0: false, key2: true } };

  expect(getStatuses(['new', 'over_limit', 'over_limit'], selection)).toEqual([
    'over_limit',
    'over_limit',
    'selected',
  ]);
});

it('selects nothing when the plan is full', () => {
  expect(getStatuses(['over_limit'], { overridesByKey: { key0: true } })).toEqual(['over_limit']);
});
