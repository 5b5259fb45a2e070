import { screen, within } from '@testing-library/react-native';

/** Returns the title of each rendered tour row, from the top. */
export function getRowTitles() {
  return screen
    .queryAllByTestId('tour-row')
    .map((row) => ({ row, index: getCellIndex(row) }))
    .sort((a, b) => a.index - b.index)
    .map(({ row }) => row.props.accessibilityLabel.split(', ')[0]);
}

// FlashList recycles its cells, so their order in the tree is not their order on screen.
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Waits for a client's card in one stage of the To invoice view, and returns its queries. */
export async function findChargeCard(stage, clientName) {
  return within(await screen.findByTestId(`${stage} ${clientName}`));
}
