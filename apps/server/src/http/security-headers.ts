import type { FastifyHelmetOptions } from '@fastify/helmet';

/** Helmet's defaults, but for these. */
export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    directives: {
      frameSrc: ["'self'", 'https://www.youtube-nocookie.com'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'", 'data:'],
      // React Native for Web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // HTTPS is the proxy's job, and a trial on plain HTTP must still load.
      upgradeInsecureRequests: null,
    },
  },
  // YouTube's player refuses to start when it is not told which site embeds it.
  referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
};
