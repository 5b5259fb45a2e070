// Pages of our own, in layouts that hosts' dashboards and portfolios commonly use.
import { once } from 'node:events';
import { createServer } from 'node:http';

const STREETS = ['Alder Street', 'Harbour View', 'Birch Avenue', 'Quarry Lane', 'Linden Court'];
const TABLE_PAGE_SIZE = 25;

function createTours(tourCount, firstNumber, getUrl) {
  return Array.from({ length: tourCount }, (_, index) => {
    const number = firstNumber + index;
    const id = `Tour${String(number).padStart(7, '0')}`;
    return { id, title: `${number} ${STREETS[number % STREETS.length]}`, url: getUrl(id, number) };
  });
}

const getMatterportUrl = (id) => `https://my.matterport.com/show/?m=${id}`;
const getCloudPanoUrl = (id) => `https://app.cloudpano.com/tours/${id}`;
const getKuulaUrl = (id) => `https://kuula.co/share/collection/${id}`;

export const DASHBOARD_TOURS = createTours(150, 1, getMatterportUrl);
export const TABLE_TOURS = createTours(
  100,
  201,
  (_id, number) => `https://youriguide.com/${number}_alder_st_sampleton_on/`,
);
export const PORTFOLIO_TOURS = createTours(50, 401, (id, number) =>
  number % 4 === 0 ? getCloudPanoUrl(id) : getKuulaUrl(id),
);

const UNRELATED_URL = 'https://bank.example/statement?account=12345';
export const MARKUP_TITLE = '<img src=x onerror=alert(1)> & Co';

/** A virtualised list in its own scroller: it reuses twelve rows, and loads 50 tours at a time. */
function renderDashboard() {
  return `<h1>All spaces</h1>
    <a href="https://my.matterport.com/folders/uu8wSdfuhbA">Archive</a>
    <div id="scroller" style="height:480px;overflow:auto"><div id="list" style="position:relative"></div></div>
    <script>
      const tours = ${JSON.stringify(DASHBOARD_TOURS)};
      let loadedCount = 50;
      let isLoading = false;
      list.innerHTML = '<div style="position:absolute;height:48px"><span></span><div><span></span><a>Öffnen</a></div></div>'.repeat(12);
      function render() {
        list.style.height = loadedCount * 48 + 'px';
        const firstIndex = Math.min(Math.floor(scroller.scrollTop / 48), loadedCount - 12);
        [...list.children].forEach((row, offset) => {
          const tour = tours[firstIndex + offset];
          row.style.top = (firstIndex + offset) * 48 + 'px';
          row.firstChild.textContent = tour.title;
          row.lastChild.firstChild.textContent = (firstIndex + offset) * 7 + ' views';
          row.lastChild.lastChild.href = 'https://my.matterport.com/models/' + tour.id + '?cta_origin=list';
        });
        if (firstIndex + 12 === loadedCount && loadedCount < tours.length && !isLoading) {
          isLoading = true;
          setTimeout(() => { loadedCount += 50; isLoading = false; render(); }, 400);
        }
      }
      scroller.onscroll = render;
      render();
    </script>`;
}

/** A server-rendered table over several pages, with two links to each tour. */
function renderTable(query) {
  const pageNumber = Number(query.get('page') ?? 1);
  const endIndex = pageNumber * TABLE_PAGE_SIZE;
  const rows = TABLE_TOURS.slice(endIndex - TABLE_PAGE_SIZE, endIndex).map(
    ({
      title,
      url,
    }) => `<tr><td>${title}</td><td>Published</td><td><input readonly value="${url}"></td>
      <td><a href="${url.replace('//', '//unbranded.')}">Unbranded</a></td></tr>`,
  );
  return `<h1>My listings</h1><table>${rows.join('')}</table>
    ${endIndex < TABLE_TOURS.length ? `<a href="/table?page=${pageNumber + 1}">Next</a>` : ''}
    <a href="https://youriguide.com/terms/">Terms</a>`;
}

/** A portfolio that mixes embed scripts, iframes, web components and plain text. */
function renderPortfolio() {
  const renderers = [
    ({ id, title }) => `<section><h2>${title}</h2>
      <div><script async data-short="${id}" src="https://app.cloudpano.com/public/shareScript.js"></script></div></section>`,
    ({ title, url }) =>
      `<figure><iframe loading="lazy" src="${url}"></iframe><figcaption>${title}</figcaption></figure>`,
    ({ title, url }) =>
      `<tour-card><template shadowrootmode="open"><h3>${title}</h3><a href="${url}">View tour</a></template></tour-card>`,
    ({ title, url }) => `<p>${title}: ${url}.</p>`,
  ];
  return `<h1>Our work</h1>${PORTFOLIO_TOURS.map((tour, index) => renderers[(index + 1) % 4](tour)).join('')}`;
}

function renderLinks(tours) {
  const escapeHtml = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return tours.map(({ title, url }) => `<p><a href="${url}">${escapeHtml(title)}</a></p>`).join('');
}

const PAGES = {
  '/dashboard': renderDashboard,
  '/table': renderTable,
  '/portfolio': renderPortfolio,
  '/list': (query) => renderLinks(createTours(Number(query.get('count')), 1, getMatterportUrl)),
  '/self-hosted': () => renderLinks(createTours(3, 1, (id) => `https://tours.example/${id}`)),
  '/markup': () => renderLinks([{ title: MARKUP_TITLE, url: getMatterportUrl('Markup00001') }]),
};

export async function startFixtureServer() {
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(`<!doctype html><title>Fixture</title><a href="${UNRELATED_URL}">My bank</a>
      ${PAGES[pathname]?.(searchParams) ?? ''}`);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
