import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import sirv from 'sirv'

/** Serves a folder as plain files, with no rewrites, on a free loopback port. `live` sees files that change later. */
export async function serveFolder(folder: string, { live = false } = {}) {
  const server = createServer(sirv(folder, { dev: live })).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  return {
    url: `http://127.0.0.1:${port}/`,
    close: () => server.close().closeAllConnections()
  }
}
