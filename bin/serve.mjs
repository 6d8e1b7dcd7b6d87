#!/usr/bin/env node
// Serves the built web app on loopback. Records belong to the address, so keep the port the same.
import {createServer} from 'node:http';
import {fileURLToPath} from 'node:url';
import sirv from 'sirv';

const folder =
  process.argv[2] ?? fileURLToPath(new URL('../dist/web', import.meta.url));
const port = Number(process.env.PORT ?? 4173);

createServer(sirv(folder, {dev: true}))
  .on('error', ({message}) => {
    console.error(`Cannot serve: ${message}. Set PORT to use another port.`);
    process.exit(1);
  })
  .listen(port, '127.0.0.1', () =>
    console.log(`Daily Devotion is at http://127.0.0.1:${port}`),
  );
