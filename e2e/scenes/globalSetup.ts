import { startApiServer } from '../support/apiServer';

/** Starts the server with the sample community, which all scenes share. Returns the teardown. */
export default async function setUpScenes(): Promise<() => Promise<void>> {
  const server = await startApiServer(true);
  process.env.E2E_SEEDED_API_URL = server.url;
  return server.stop;
}
