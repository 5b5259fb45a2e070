export const TOUR_HOSTS = ['matterport', 'realsee', 'iguide', 'cloudpano', 'other'] as const;
export type TourHost = (typeof TOUR_HOSTS)[number];

interface Platform {
  name: string;
  host: TourHost;
  /** Each domain also matches its subdomains. */
  domains: string[];
  /** Returns null for a page of the platform that is not a tour. */
  getTourId(url: URL): string | null;
  /** Returns the public URL when `url` is a dashboard page that requires a sign-in. */
  getPublicUrl?(url: URL): URL | null;
}

function matchPath(url: URL, pattern: RegExp): string | null {
  return pattern.exec(url.pathname)?.[1] ?? null;
}

function matchQuery(url: URL, pathPattern: RegExp, parameterName: string): string | null {
  if (!pathPattern.test(url.pathname)) return null;
  return /^[\w-]+/.exec(url.searchParams.get(parameterName) ?? '')?.[0] ?? null;
}

const PLATFORMS: Platform[] = [
  {
    name: 'Matterport',
    host: 'matterport',
    domains: ['matterport.com', 'matterportvr.cn', 'mpembed.com'],
    getTourId: (url) =>
      matchQuery(url, /^\/(?:vr\/)?show\/?$/, 'm') ??
      matchPath(url, /^(?:\/[a-z]{2})?(?:\/discover)?\/space\/(?:[\w-]*-)?(\w+)\/?$/),
    getPublicUrl: (url) => {
      const modelId = matchPath(url, /^\/models\/(\w+)(?:\/|$)/);
      return modelId ? new URL(`/show/?m=${modelId}`, url) : null;
    },
  },
  {
    name: 'Realsee',
    host: 'realsee',
    domains: ['realsee.ai', 'realsee.cn', 'realsee.com', 'realsee.jp'],
    // A short code has a digit or a capital, which tells it from a page such as /features.
    getTourId: (url) =>
      matchPath(url, /^\/vr\/(\w+\/\w+)\/?$/) ??
      matchPath(url, /^\/(?![a-z]+\/?$)([A-Za-z\d]{8})\/?$/),
  },
  {
    name: 'iGUIDE',
    host: 'iguide',
    domains: ['youriguide.com', 'iguidephotos.com', 'iguideradix.com'],
    // The id is a street address: several words with a number, or at least four words.
    getTourId: (url) => {
      const slug = matchPath(url, /^\/(?:embed\/)?([\w-]+)\/?$/) ?? '';
      const wordCount = slug.split(/[_-]/).length;
      return wordCount >= (/\d/.test(slug) ? 2 : 4) ? slug : null;
    },
  },
  {
    name: 'CloudPano',
    host: 'cloudpano',
    domains: ['cloudpano.com'],
    getTourId: (url) => matchPath(url, /^\/tours\/([\w-]+)\/?$/),
  },
  {
    name: 'Kuula',
    host: 'other',
    domains: ['kuula.co', 'kuu.la'],
    getTourId: (url) =>
      matchPath(url, /^\/(?:share|post)\/(?:\w+\/)?(collection\/\w+)\/?$/) ??
      matchPath(url, /^\/(?:share|post)\/(\w+)\/?$/),
  },
  {
    name: 'Zillow 3D Home',
    host: 'other',
    domains: ['zillow.com'],
    getTourId: (url) => matchPath(url, /^\/view-(?:imx|3d-home)\/([\w-]+)\/?$/),
  },
  {
    name: 'Giraffe360',
    host: 'other',
    domains: ['tour.giraffe360.com'],
    getTourId: (url) => matchPath(url, /^\/([\w-]+)\/?$/),
  },
  {
    name: 'Panoee',
    host: 'other',
    domains: ['tour.panoee.net', 'tour.panoee.com'],
    getTourId: (url) => matchPath(url, /^\/(?:iframe\/)?([\w-]+)(?:\/[\w-]+)?\/?$/),
  },
  {
    name: '3DVista',
    host: 'other',
    domains: ['cloud.3dvista.com'],
    getTourId: (url) => matchPath(url, /^\/hosting\/(\d+\/\d+)(?:\/|$)/),
  },
  {
    name: 'RICOH360',
    host: 'other',
    domains: ['mls.ricoh360.com', 'view.ricoh360.com'],
    getTourId: (url) => matchPath(url, /^\/([\da-f]{8}-[\da-f-]{27})(?:\/|$)/i),
  },
  {
    name: 'Asteroom',
    host: 'other',
    domains: ['asteroom.com'],
    getTourId: (url) => matchQuery(url, /^(?:\/[a-z]{2})?\/pviewer\/?$/, 'token'),
  },
  {
    name: 'Theasys',
    host: 'other',
    domains: ['theasys.io'],
    getTourId: (url) => matchPath(url, /^\/viewer\/([\w-]+)\/?$/),
  },
  {
    name: 'Momento360',
    host: 'other',
    domains: ['momento360.com'],
    getTourId: (url) => matchPath(url, /^\/e\/(uc?\/[\w-]+)\/?$/),
  },
  {
    name: 'Floorfy',
    host: 'other',
    domains: ['floorfy.com'],
    getTourId: (url) => matchPath(url, /^(?:\/[a-z]{2})?\/tour\/(\d+)\/?$/),
  },
];

export const PLATFORM_DOMAINS = PLATFORMS.flatMap((platform) => platform.domains);

const PLATFORMS_BY_DOMAIN = new Map(
  PLATFORMS.flatMap((platform) => platform.domains.map((domain) => [domain, platform] as const)),
);

/** Finds the platform of `hostname` or of its nearest parent domain. */
export function findPlatform(hostname: string): Platform | undefined {
  const dotIndex = hostname.indexOf('.');
  if (dotIndex === -1) return undefined;
  return PLATFORMS_BY_DOMAIN.get(hostname) ?? findPlatform(hostname.slice(dotIndex + 1));
}

export function findPlatformByHost(host: Exclude<TourHost, 'other'>): Platform | undefined {
  return PLATFORMS.find((platform) => platform.host === host);
}
