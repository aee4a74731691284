import { startPreviewServer } from '../../../dev/previewServer';

/** Serves dist/web, unless PREVIEW_URL already names a running server. */
export default async function startServer() {
  if (process.env.PREVIEW_URL) return;
  const server = await startPreviewServer('dist/web');
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
