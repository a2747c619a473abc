// Watched by `node --watch`: `tsx watch` reads stdin and would take Expo's keys, Ctrl-C included.
import { createRequire } from 'node:module';

import type * as LanNetwork from 'lan-network';

import { runDevelopmentServer } from './developmentServer.js';

// The package's `exports` map has only a `require` condition, so an `import` fails at run time.
const { lanNetwork }: typeof LanNetwork = createRequire(import.meta.url)('lan-network');

// Photo and calendar links must open on a phone too, so they use this computer's LAN address.
const { address } = await lanNetwork();
const publicUrl = `http://${address}:${process.env.PORT ?? 3000}`;
await runDevelopmentServer({
  variables: { PUBLIC_URL: publicUrl, ...process.env },
  shouldSeed: true,
});
