import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getHostName, isTourPage, parseTourLink } from './parse-tour-link.ts';

const MATTERPORT_URL = 'https://my.matterport.com/show/?m=k3Vd8Qp2Lxa';
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

const cases = parse(readFileSync(new URL('../../../test/cases/tour-links.tsv', import.meta.url)), {
  columns: true,
  delimiter: '\t',
  quote: false,
});
const invalidCases = cases.filter((row) => row.duplicate_group === 'invalid');
const nonTourCases = cases.filter((row) => row.duplicate_group === 'not-a-tour');
const tourCases = cases.filter((row) => !invalidCases.includes(row) && !nonTourCases.includes(row));

function getLink(text) {
  return parseTourLink(text).link;
}

describe('tour-links.tsv', () => {
  it.each([...tourCases, ...nonTourCases])('detects $host in $input', ({ input, host }) => {
    expect(getLink(input).host).toBe(host);
  });

  it.each(tourCases)('gives $input the urlKey of group $duplicate_group only', (row) => {
    const duplicates = tourCases.filter(
      (other) => getLink(other.input).urlKey === getLink(row.input).urlKey,
    );

    expect(duplicates).toEqual(
      tourCases.filter((other) => other.duplicate_group === row.duplicate_group),
    );
  });

  it.each(tourCases)('recognizes $input as a tour page only on a known platform', (row) => {
    expect(isTourPage(getLink(row.input).url)).toBe(!row.duplicate_group.startsWith('ot'));
  });

  it.each(nonTourCases)('does not recognize $input as a tour page', ({ input }) => {
    expect(isTourPage(getLink(input).url)).toBe(false);
  });

  it.each(invalidCases)('rejects $input', ({ input }) => {
    expect(parseTourLink(input).isValid).toBe(false);
  });
});

describe('parseTourLink', () => {
  it.each([
    `${MATTERPORT_URL}&mls=1`,
    'https://realsee.ai/7mQQx2Lp?shareCode=aB3dE5fG&entry=share',
    'https://tours.example/Loft_(2027)',
    'https://tours.example/a?copy=1&region=2&utm_source=mail#/Scene/1',
    'https://tours.example/open?next=https://other.example/a',
  ])('stores %s as given', (url) => {
    expect(getLink(url).url).toBe(url);
  });

  it.each([
    'https://my.matterport.com/models/k3Vd8Qp2Lxa?cta_origin=all_spaces_page',
    'https://my.matterport.com/models/k3Vd8Qp2Lxa/media',
    'my.matterport.com/show/?m=k3Vd8Qp2Lxa',
    `  ${MATTERPORT_URL}\r\n`,
    `\u200b${MATTERPORT_URL}\u200e`,
    `<${MATTERPORT_URL}>`,
    `The loft (${MATTERPORT_URL}), as promised!`,
    `Tour:${MATTERPORT_URL}`,
    `“${MATTERPORT_URL}”`,
    `'${MATTERPORT_URL}'`,
    `[Smith loft](${MATTERPORT_URL})`,
    `请看${MATTERPORT_URL}，谢谢`,
    'St.Mary is at my.matterport.com/show/?m=k3Vd8Qp2Lxa, says ann@studio.example',
    `${MATTERPORT_URL} ${MATTERPORT_URL}`,
    '<IFRAME SRC="//my.matterport.com/show/?m=k3Vd8Qp2Lxa"></IFRAME>',
    `<iframe src="about:blank" data-src="${MATTERPORT_URL}"></iframe>`,
    `<div><iframe src="${MATTERPORT_URL}"></iframe><a href="https://studio.example">By us</a></div>`,
    `<a href="${MATTERPORT_URL}">Smith loft</a>`,
  ])('extracts the public URL from %j', (text) => {
    expect(getLink(text).url).toBe(MATTERPORT_URL);
  });

  it.each(['&amp;', '&amp;amp;', '&#038;'])('decodes the ampersand %s', (ampersand) => {
    expect(getLink(`${MATTERPORT_URL}${ampersand}mls=1`).url).toBe(`${MATTERPORT_URL}&mls=1`);
  });

  it('extracts the URL from a Kuula embed script', () => {
    const snippet =
      '<script src="https://static.kuula.io/embed.js" data-kuula="https://kuula.co/share/collection/7Ab3C?fs=1"></script>';

    expect(getLink(snippet).url).toBe('https://kuula.co/share/collection/7Ab3C?fs=1');
  });

  it('does not take a port for a scheme', () => {
    expect(getLink('tours.example:8443/a').url).toBe('https://tours.example:8443/a');
  });

  it.each(['https://notmatterport.com/show/?m=a', 'https://matterport.com.example/show/?m=a'])(
    'does not detect a platform in the similar hostname of %s',
    (url) => {
      expect(getLink(url).host).toBe('other');
    },
  );

  it('keeps the case of the path in urlKey', () => {
    expect(getLink('https://Tours.Example/Loft/').urlKey).toBe('tours.example/Loft');
  });

  it.each([
    [' ', 'Paste the link to the tour.'],
    ['http://tours.example/a', 'The link must start with https://.'],
    ['ftp://tours.example/a', 'The link must start with https://.'],
    ['<iframe src="javascript:alert(1)"></iframe>', 'The link must start with https://.'],
    ['https://user@tours.example/a', 'Remove the user name and password from the link.'],
    [`https://tours.example/${'a'.repeat(2027)}`, 'The limit is 2,048 characters.'],
    ['a'.repeat(10_001), 'The limit is 2,048 characters.'],
    ['https://tours.example/a and https://tours.example/b', 'Paste one tour at a time.'],
    ['https://', 'That doesn’t look like a link.'],
    ['ann@studio.example', 'That doesn’t look like a link.'],
    ['1250.50', 'That doesn’t look like a link.'],
    ['<iframe src="/tours/1"></iframe>', 'That doesn’t look like a link.'],
  ])('gives the reason for invalid input %#', (text, expectedMessage) => {
    expect(parseTourLink(text).message).toContain(expectedMessage);
  });

  it('accepts a URL of exactly 2,048 characters', () => {
    expect(getLink(`https://tours.example/${'a'.repeat(2026)}`).url).toHaveLength(2048);
  });
});

describe('other platforms', () => {
  it.each([
    ['https://mls.kuu.la/share/collection/7Ab3C', 'Kuula'],
    ['https://www.zillow.com/view-imx/11111111-2222-4333-8444-555555555555', 'Zillow 3D Home'],
    ['https://tour.giraffe360.com/4f1c9a7be2d04c55', 'Giraffe360'],
    ['https://tour.panoee.net/64ab12cd34ef', 'Panoee'],
    ['https://cloud.3dvista.com/hosting/7001234/5/index.htm', '3DVista'],
    ['https://mls.ricoh360.com/11111111-2222-4333-8444-555555555555', 'RICOH360'],
    ['https://www.asteroom.com/pviewer?token=aB3-dE5', 'Asteroom'],
    ['https://www.theasys.io/viewer/aB3dE5fG', 'Theasys'],
    ['https://momento360.com/e/u/4f1c9a7be2d04c55', 'Momento360'],
    ['https://floorfy.com/tour/123456', 'Floorfy'],
  ])('recognizes %s as a %s tour with host other', (url, hostName) => {
    expect([getLink(url).host, getHostName(url, 'other'), isTourPage(url)]).toEqual([
      'other',
      hostName,
      true,
    ]);
  });

  it.each([
    'https://my.matterport.com/models',
    'https://my.matterport.com/show/',
    'https://realsee.ai/features',
    'https://youriguide.com/terms_of_use',
    'https://app.cloudpano.com/public/shareScript.js',
    'https://kuula.co/profile/ann',
    'https://www.zillow.com/homedetails/12-alder/1_zpid/',
    'https://floorfy.com/pricing',
  ])('does not recognize %s as a tour page', (url) => {
    expect(isTourPage(url)).toBe(false);
  });
});

describe('getHostName', () => {
  it('returns the domain for an unknown platform', () => {
    expect(getHostName('https://www.tours.example/a', 'other')).toBe('tours.example');
  });

  it('returns the host that the user selected for a custom domain', () => {
    expect(getHostName('https://tours.example/a', 'iguide')).toBe('iGUIDE');
  });
});

describe('properties', () => {
  const segment = fc.stringMatching(/^[A-Za-z0-9]{1,12}$/);
  const tourUrl = fc.oneof(
    segment.map((id) => `https://my.matterport.com/show/?m=${id}`),
    fc.tuple(segment, segment).map(([path, id]) => `https://tours.example/${path}?id=${id}`),
  );

  it('returns an https URL or a message for any text', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string().map((suffix) => `https://${suffix}`),
      fc.webUrl({ withQueryParameters: true, withFragments: true }),
    );
    fc.assert(
      fc.property(text, (input) => {
        const result = parseTourLink(input);
        return result.isValid ? result.link.url.startsWith('https://') : result.message !== '';
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('extracts the same link from a sentence and an iframe', () => {
    fc.assert(
      fc.property(tourUrl, fc.lorem(), (url, words) => {
        expect(getLink(`${words} ${url}. ${words}`)).toEqual(getLink(url));
        expect(getLink(`<iframe title="${words}" src="${url}">`)).toEqual(getLink(url));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores tracking parameters in urlKey', () => {
    fc.assert(
      fc.property(tourUrl, segment, (url, value) => {
        expect(getLink(`${url}&utm_medium=${value}&gclid=1`).urlKey).toBe(getLink(url).urlKey);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives different tours different keys', () => {
    fc.assert(
      fc.property(tourUrl, tourUrl, (first, second) => {
        expect(getLink(first).urlKey === getLink(second).urlKey).toBe(first === second);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
