import type { Scenarios } from '../scenario';

const TITLES = ['Loft', 'Villa', 'Cabin', 'Office'];
const HOLD_DURATION_MS = 1000;
const DRAG_DISTANCE = 130;

export const scenarios: Scenarios = {
  async reorder({ page, createOwner, signIn, scroll, capture }) {
    const { email, http } = await createOwner();
    for (const title of TITLES) {
      await http.post('/tours', { url: `https://tours.example/${title}`, title, inGallery: true });
    }
    await signIn(email, '/gallery');
    await page.getByLabel('Move Loft').waitFor();
    await scroll(2000);
    await capture('before');

    const row = await page.getByLabel('Move Loft').boundingBox();
    if (!row) throw new Error('The row "Move Loft" is not visible');
    const x = row.x + row.width / 2;
    const y = row.y + row.height / 2;
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.waitForTimeout(HOLD_DURATION_MS);
    await page.mouse.move(x, y + DRAG_DISTANCE, { steps: 20 });
    await capture('dragging');

    await Promise.all([page.waitForResponse('**/gallery/order'), page.mouse.up()]);
    await capture('dropped');
  },
};
