import { sosApi } from '@wardline/domain/alerts/sosApi'

/** Each press that reached the server, however often it was tried. */
export function getPresses(server) {
    const bodies = server.callsTo(sosApi.press).map(({ body }) => body)
    return [...new Map(bodies.map((body) => [body.clientId, body])).values()]
}
