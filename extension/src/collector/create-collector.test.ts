import { afterEach, expect, it, vi } from 'vitest';
import { createCollector } from './create-collector';

const FILTER = { platformDomains: ['matterport.com'], pickedHostnames: [] };
const TOUR_URL = 'https://my.matterport.com/show/?m=k3Vd8Qp2Lxa';
const OTHER_TOUR_URL = 'https://my.matterport.com/show/?m=Tq7Hn4Zc9Wb';

let collector;
afterEach(() => collector.stop());

function startCollector(html) {
  document.body.innerHTML = html;
  const onLinks = vi.fn();
  collector = createCollector(onLinks);
  return { onLinks, initialLinks: collector.start(FILTER) };
}

const flushMutations = () => new Promise((resolve) => setTimeout(resolve));

it('passes on only links to known hosts', () => {
  const { initialLinks } = startCollector(`
    <a href="${TOUR_URL}">Loft</a>
    <a href="https://bank.example/account">Bank</a>
    <a href="https://notmatterport.com/my.matterport.com/show/?m=a">Look-alike</a>`);

  expect(initialLinks.map((link) => link.text)).toEqual([TOUR_URL]);
});

it('reports a row that is added later', async () => {
  const { onLinks } = startCollector('');

  document.body.insertAdjacentHTML('beforeend', `<a href="${TOUR_URL}">Loft</a>`);
  await flushMutations();

  expect(onLinks).toHaveBeenCalledExactlyOnceWith([
    { text: TOUR_URL, hostname: 'my.matterport.com', titleCandidates: ['Loft'] },
  ]);
});

it('reports a row that a virtualised list reuses for another tour', async () => {
  const { onLinks } = startCollector(`<a href="${TOUR_URL}">Loft</a>`);

  Object.assign(document.querySelector('a'), { href: OTHER_TOUR_URL, textContent: 'Cabin' });
  await flushMutations();

  expect(onLinks.mock.calls).toMatchObject([
    [[{ text: OTHER_TOUR_URL, titleCandidates: ['Cabin'] }]],
  ]);
});

it('does not report a later link to an unknown host', async () => {
  const { onLinks } = startCollector('');

  document.body.innerHTML = '<a href="https://bank.example/account">Bank</a>';
  await flushMutations();

  expect(onLinks).not.toHaveBeenCalled();
});

it('reports nothing after it is stopped', async () => {
  const { onLinks } = startCollector('');

  collector.stop();
  document.body.innerHTML = `<a href="${TOUR_URL}">Loft</a>`;
  await flushMutations();

  expect(onLinks).not.toHaveBeenCalled();
});

it('lists unknown hosts, most links first', () => {
  startCollector(`
    <a href="https://bank.example/account">Bank</a>
    <a href="https://tours.example/1">One</a><a href="https://tours.example/2">Two</a>
    <a href="${TOUR_URL}">Loft</a>`);

  expect(collector.getStatus().unknownHosts).toEqual([
    { hostname: 'tours.example', linkCount: 2, exampleUrl: 'https://tours.example/1' },
    { hostname: 'bank.example', linkCount: 1, exampleUrl: 'https://bank.example/account' },
  ]);
});

it('passes on the links of a picked host that have already left the page', () => {
  startCollector('<a href="https://tours.example/1">One</a>');
  document.body.innerHTML = '';

  const links = collector.start({ ...FILTER, pickedHostnames: ['tours.example'] });

  expect(links.map((link) => link.text)).toEqual(['https://tours.example/1']);
});
