import {
    type Endpoint,
    SERVER_TIME_HEADER,
} from '@wardline/domain/api/endpoint'
import type { ClientFrame, ServerFrame } from '@wardline/domain/live/frames'
import { AxiosError } from 'axios'
import type { Network, SocketHandlers } from '../device/network/network'

/** Thrown by an answer, to give an error reply. */
export class ScriptedRefusal extends Error {
    constructor(
        readonly status: number,
        message: string,
        readonly code = 'refused',
        readonly fields?: Record<string, string>,
    ) {
        super(message)
    }
}

function matchParams(endpoint: Endpoint, method: string, pathname: string) {
    const match = new RegExp(
        `^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[0-9a-f-]{36})')}$`,
    ).exec(pathname)
    return match && endpoint.method === method.toUpperCase()
        ? { ...match.groups }
        : null
}

/** A server that says what the test tells it to. Calls and replies are held to their schemas, and anything else is unreachable. */
export function createScriptedNetwork() {
    const answers = new Map<Endpoint, unknown>()
    const calls: {
        endpoint: Endpoint
        params: object
        query: unknown
        body: unknown
    }[] = []
    const sockets = new Set<SocketHandlers>()
    const framesSent: ClientFrame[] = []

    async function reply(
        endpoint: Endpoint,
        call: object,
        signal?: AbortSignal,
    ) {
        const answer = answers.get(endpoint)
        try {
            const content = endpoint.reply.parse(
                typeof answer === 'function'
                    ? await answer(call, signal)
                    : answer,
            )
            return {
                status: 200,
                data:
                    content instanceof Uint8Array
                        ? content.buffer
                        : JSON.stringify(content),
            }
        } catch (error) {
            if (!(error instanceof ScriptedRefusal)) {
                if (!signal?.aborted) console.error(endpoint.path, error)
                throw error
            }
            const { status, code, message, fields } = error
            return {
                status,
                data: JSON.stringify({ error: { code, message, fields } }),
            }
        }
    }

    const network: Network = {
        serverUrl: 'https://wardline.test',
        watch: (onChange) => {
            onChange(true)
            return () => undefined
        },
        send: async (config) => {
            const [pathname, search] = config.url.split('?')
            for (const endpoint of answers.keys()) {
                const params = matchParams(endpoint, config.method, pathname)
                if (!params) continue
                const sent = endpoint.body?.safeParse(
                    typeof config.data === 'string'
                        ? JSON.parse(config.data)
                        : new Uint8Array(config.data),
                )
                if (sent?.error) console.error(endpoint.path, sent.error)
                const call = {
                    params,
                    query: endpoint.query?.parse(
                        Object.fromEntries(new URLSearchParams(search)),
                    ),
                    body: sent?.data,
                }
                calls.push({ endpoint, ...call })
                return {
                    ...(await reply(endpoint, call, config.signal)),
                    statusText: '',
                    config,
                    headers: { [SERVER_TIME_HEADER]: String(Date.now()) },
                }
            }
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK)
        },
        openSocket: (_path, handlers) => {
            sockets.add(handlers)
            void Promise.resolve().then(handlers.onOpen)
            return {
                send: (text) => framesSent.push(JSON.parse(text)),
                close: () => sockets.delete(handlers),
            }
        },
    }

    return {
        network,
        framesSent,
        sockets,
        /** The answer is a reply, or a function of `{ params, query, body }` and the request's signal that gives one. */
        on: (endpoint: Endpoint, answer: unknown) =>
            answers.set(endpoint, answer),
        /** Makes an endpoint unreachable again. */
        off: (endpoint: Endpoint) => answers.delete(endpoint),
        callsTo: (endpoint: Endpoint) =>
            calls.filter((call) => call.endpoint === endpoint),
        emit: (frame: ServerFrame) => {
            for (const socket of [...sockets])
                socket.onText(JSON.stringify(frame))
        },
    }
}
