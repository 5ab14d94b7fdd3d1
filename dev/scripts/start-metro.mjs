// Starts Metro for a phone's debug build and the browser preview.
import { readFileSync } from 'node:fs';
import Metro from 'metro';
import serveStatic from 'serve-static';

const STATIC_DIRECTORIES = [
  'assets',
  'assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  'node_modules/canvaskit-wasm/bin/full',
];
const apiUrl = `http://localhost:${process.env.PORT ?? 8000}`;

function servePreviewPage(request, response, next) {
  if (!request.headers.accept?.includes('text/html')) {
    return next();
  }
  response.setHeader('Content-Type', 'text/html');
  response.end(readFileSync('dev/preview.html', 'utf8').replace('{{apiUrl}}', apiUrl));
}

// A debug build requests /status before it loads its bundle.
function servePackagerStatus(request, response, next) {
  return request.url === '/status' ? response.end('packager-status:running') : next();
}

const config = await Metro.loadConfig({ config: 'dev/metro.config.js' });
await Metro.runServer(config, {
  host: '127.0.0.1',
  unstable_priorityMiddleware: [
    ...STATIC_DIRECTORIES.map(directory => serveStatic(directory, { redirect: false })),
    servePackagerStatus,
    servePreviewPage,
  ],
});
console.log(`Preview: http://localhost:${config.server.port}`);
