import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";

/** The web build loads nothing from another host, and needs WebAssembly, workers and the camera. */
export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    // The defaults would upgrade every request to HTTPS, which the demo does not have.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF, 'blob:'],
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:', 'blob:'],
      fontSrc: [SELF, 'data:'],
      mediaSrc: [SELF, 'blob:'],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
};
