import { startApiServer } from './apiServer';
import { exportWebApp, serveWebApp } from './webApp';

export default async function startServers(config) {
  exportWebApp();
  const apiServer = await startApiServer({ isSeeded: config.metadata.isSeeded });
  const webServer = await serveWebApp();
  process.env.E2E_API_URL = apiServer.url;
  process.env.E2E_APP_URL = webServer.url;
  return () => {
    webServer.stop();
    apiServer.stop();
  };
}
