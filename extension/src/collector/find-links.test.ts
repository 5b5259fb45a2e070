import { describe, expect, it } from 'vitest';
import { findLinks } from './find-links';

const DOMAINS = ['matterport.com', 'cloudpano.com'];
const TOUR_URL = 'https://my.matterport.com/show/?m=k3Vd8Qp2Lxa';
const OTHER_TOUR_URL = 'https://my.matterport.com/show/?m=Tq7Hn4Zc9Wb';

function scanHtml(html) {
  document.body.innerHTML = html;
  return findLinks(document.body, DOMAINS).links;
}

const findTexts = (html) => scanHtml(html).map((link) => link.text);
const findTitles = (html) => scanHtml(html).map((link) => link.titleCandidates[0]);

describe('link forms', () => {
  it.each([
    ['an anchor', `<a href="${TOUR_URL}">Loft</a>`],
    ['an iframe', `<iframe src="${TOUR_URL}"></iframe>`],
    ['a lazy iframe', `<iframe data-src="${TOUR_URL}"></iframe>`],
    ['a copy button', `<button data-clipboard-text="${TOUR_URL}">Copy</button>`],
    ['an embed script with a URL', `<script data-tour="${TOUR_URL}"></script>`],
    ['a sentence', `<p>Here is the loft: ${TOUR_URL}.</p>`],
    ['text without a scheme', '<p>my.matterport.com/show/?m=k3Vd8Qp2Lxa</p>'],
    ['text split by a line break hint', `<p>${TOUR_URL.replace('k3Vd', 'k3Vd<wbr>')}</p>`],
    ['text split by a framework', `<p>${TOUR_URL.replace('m=', 'm=<!-- -->')}</p>`],
    ['a share field', `<input readonly value="${TOUR_URL}">`],
    ['an embed code field', `<textarea><iframe src='${TOUR_URL}'></iframe></textarea>`],
    ['an http embed', `<iframe src="${TOUR_URL.replace('https', 'http')}"></iframe>`],
    ['a scheme-relative embed', `<iframe src="${TOUR_URL.replace('https:', '')}"></iframe>`],
  ])('finds the URL in %s', (_form, html) => {
    expect([...new Set(findTexts(html))]).toEqual([TOUR_URL]);
  });

  it('returns the tag of an embed script that holds only an id', () => {
    const tag = '<script data-short="_Qw3rT7" src="https://app.cloudpano.com/share.js"></script>';

    expect(findTexts(tag)).toEqual([tag]);
  });

  it('looks inside an open shadow root', () => {
    document.body.innerHTML = '<tour-card></tour-card>';
    const shadowRoot = document.querySelector('tour-card').attachShadow({ mode: 'open' });
    shadowRoot.innerHTML = `<a href="${TOUR_URL}">Smith loft</a>`;

    const { links } = findLinks(document.body, DOMAINS);

    expect(links).toMatchObject([{ text: TOUR_URL, titleCandidates: ['Smith loft'] }]);
  });

  it.each([
    ['a URL shortened with an ellipsis', '<p>https://my.matterport.com/show/?m=k3V…</p>'],
    ['a URL shortened with dots', '<p>https://my.matterport.com/show/?m=k3V...</p>'],
    ['credentials', '<a href="https://user:secret@my.matterport.com/show/?m=a">Loft</a>'],
    ['another scheme', '<a href="javascript:void(0)">Loft</a>'],
    ['a lazy image', '<img data-src="https://cdn.matterport.com/a.jpg">'],
    ['script source', `<script type="text/plain">load("${TOUR_URL}")</script>`],
    ['a password field', `<input type="password" value="${TOUR_URL}">`],
    ["another site's script", '<script data-key="k" src="https://stats.example/a.js"></script>'],
  ])('ignores %s', (_form, html) => {
    expect(findTexts(html)).toEqual([]);
  });
});

describe('nearest title', () => {
  it.each([
    ['anchor text', (title, url) => `<a href="${url}">${title}</a>`],
    [
      'a heading inside the anchor',
      (title, url) => `<a href="${url}"><span>New</span><h3>${title}</h3></a>`,
    ],
    [
      "a card's heading",
      (title, url) => `<div><div><a href="${url}">View 3D tour</a></div><h3>${title}</h3></div>`,
    ],
    [
      'a row without semantic tags',
      (title, url) =>
        `<div><span>${title}</span><div><span>12 views</span><a href="${url}">Open</a></div></div>`,
    ],
    [
      'the heading before an embed',
      (title, url) => `<h2>${title}</h2><p>A bright home.</p><iframe src="${url}"></iframe>`,
    ],
    [
      'the caption after an embed',
      (title, url) =>
        `<figure><iframe src="${url}"></iframe><figcaption>${title}</figcaption></figure>`,
    ],
    ["an iframe's title", (title, url) => `<iframe title="${title}" src="${url}"></iframe>`],
    ["an image's alt text", (title, url) => `<a href="${url}"><img alt="${title}"></a>`],
    ['the text before a URL', (title, url) => `<p>${title} – ${url}</p>`],
    ['the text after a URL', (title, url) => `<p>${url} – ${title}</p>`],
    [
      'the text beside a URL anchor',
      (title, url) => `<li>${title}: <a href="${url}">${url}</a></li>`,
    ],
  ])('comes from %s', (_source, render) => {
    const html = render('Smith loft', TOUR_URL) + render('Café Müller', OTHER_TOUR_URL);

    expect([...new Set(findTitles(html))]).toEqual(['Smith loft', 'Café Müller']);
  });

  it("comes from a table row's first cell with words", () => {
    const html = `<table><tr><td>17</td><td>Smith loft</td><td><input value="${TOUR_URL}"></td></tr></table>`;

    expect(findTitles(html)).toEqual(['Smith loft']);
  });

  it('is not taken from a neighbouring card', () => {
    const html = `<ul><li><h3>Smith loft</h3><a href="${TOUR_URL}">Open</a></li>
      <li><a href="${OTHER_TOUR_URL}">Open</a></li></ul>`;

    expect(findTitles(html)).toEqual(['Smith loft', undefined]);
  });

  it('is cut to 120 characters', () => {
    expect(findTitles(`<a href="${TOUR_URL}">${'a'.repeat(200)}</a>`)).toEqual(['a'.repeat(120)]);
  });
});
