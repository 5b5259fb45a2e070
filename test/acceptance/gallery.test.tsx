import { waitFor } from '@testing-library/react-native';

import { press } from '../render-app';
import { setUpServer } from './harness';

const server = setUpServer();

it('9. Public gallery', async () => {
  const owner = await server.createOwner({ plan: 'free' });
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    await owner.post('/tours', { url: `https://tours.example/${name}`, title: `Tour ${name}` });
  }
  await server.renderApp({ user: owner, route: ['Tabs', { screen: 'Gallery' }] });

  await press('Choose tours');
  for (const name of ['A', 'C', 'E']) await press(`Tour ${name}`, 'checkbox');
  await press('Done');
  await press('Move Tour E');
  await press('Move to top');
  await press('Published', 'switch');

  const { slug } = await owner.get('/studio');
  await waitFor(async () => {
    const html = await server.http.get(`/g/${slug}`);
    expect(html.match(/Tour [A-E]\b/g)).toEqual(['Tour E', 'Tour A', 'Tour C']);
  });
});
