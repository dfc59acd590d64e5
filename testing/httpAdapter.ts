import { once } from 'node:events'
import { type ClientRequest, type IncomingMessage, request } from 'node:http'
import { buffer } from 'node:stream/consumers'
import type { AxiosAdapter, AxiosResponse } from 'axios'

export interface HttpAdapter {
    readonly send: AxiosAdapter
    readonly inFlight: () => number
    /** Ends every request that is under way. */
    readonly cut: () => void
}

/** Real HTTP for the app's API client under Jest, where axios has only its phone build. */
export function createHttpAdapter(): HttpAdapter {
    const open = new Set<ClientRequest>()
    return {
        inFlight: () => open.size,
        cut: () => {
            for (const outgoing of open) outgoing.destroy()
        },
        send: async (config) => {
            const outgoing = request([config.baseURL, config.url].join(''), {
                method: config.method,
                headers: config.headers.toJSON(true),
                agent: false,
                signal: config.signal as AbortSignal | undefined,
            })
            const limit = setTimeout(() => outgoing.destroy(), config.timeout)
            const body = config.data as string | ArrayBuffer | undefined
            open.add(outgoing)
            try {
                outgoing.end(
                    typeof body === 'object' ? Buffer.from(body) : body,
                )
                const [reply] = (await once(outgoing, 'response')) as [
                    IncomingMessage,
                ]
                const bytes = await buffer(reply)
                return {
                    config,
                    status: reply.statusCode ?? 0,
                    statusText: '',
                    headers: reply.headers as AxiosResponse['headers'],
                    data:
                        config.responseType === 'arraybuffer'
                            ? new Uint8Array(bytes).buffer
                            : bytes.toString(),
                }
            } finally {
                clearTimeout(limit)
                open.delete(outgoing)
            }
        },
    }
}
