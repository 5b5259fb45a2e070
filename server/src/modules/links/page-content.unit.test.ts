import { expect, it } from 'vitest';
import { createPage } from '../../../test/page-results.ts';
import { getOwnTitle } from './page-content.ts';

const MATTERPORT_URL = 'https://my.matterport.com/show/?m=k3Vd8Qp2Lxa';

it.each([
  ['Smith loft - Matterport 3D Showcase', MATTERPORT_URL, 'Smith loft'],
  ['Explore Smith loft in 3D', MATTERPORT_URL, 'Smith loft'],
  ['Smith loft | Kuula', 'https://kuula.co/share/7Ab3C', 'Smith loft'],
  ['Smith loft - Unit 404', 'https://tours.example/a', 'Smith loft - Unit 404'],
  ['404 Alder Street', 'https://tours.example/a', '404 Alder Street'],
  ['Matterport 3D Showcase', MATTERPORT_URL, null],
  ['Page not found | CloudPano', 'https://app.cloudpano.com/tours/a', null],
  ['404 - Not Found', 'https://tours.example/a', null],
  ['Loading...', 'https://tours.example/a', null],
])('reads the title %j of %s as %j', (title, finalUrl, expectedTitle) => {
  const page = createPage({ finalUrl, metadata: { title, imageUrl: null } });

  expect(getOwnTitle(page)).toBe(expectedTitle);
});
