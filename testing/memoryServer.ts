import { once } from 'node:events'
import {
    createServer,
    type IncomingMessage,
    type ServerResponse,
} from 'node:http'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'
import {
    type Endpoint,
    SERVER_TIME_HEADER,
} from '@wardline/domain/api/endpoint'
import { PHOTO_TYPE } from '@wardline/domain/photos/api'
import type { Clock } from '@wardline/domain/time/units'

/**
 * A status to answer with, or: `hang` never answers, `loseReply` stores the record and then drops the
 * connection, and `wifiPage` answers 200 with a sign-in page.
 */
export type Fault = number | 'hang' | 'loseReply' | 'wifiPage'

export interface ReceivedRequest {
    readonly endpoint: Endpoint
    readonly params: Record<string, string>
    readonly query: Record<string, string>
    /** The JSON that was sent, or for a photo `{ bytes }`. */
    readonly body: Record<string, unknown>
    readonly token: string | undefined
    readonly at: number
}

export interface MemoryServer {
    readonly url: string
    /** Every request to a known endpoint, whatever came of it. */
    readonly requests: ReceivedRequest[]
    /** What was stored, in order: one for each `clientId` or photo. */
    readonly records: ReceivedRequest[]
    /** Serves an endpoint. `isNew` is false for a write that is already stored. */
    readonly on: (
        endpoint: Endpoint,
        reply: (request: ReceivedRequest, isNew: boolean) => unknown,
    ) => void
    /** Picks a fault for each request from now on. With no fault, it is served. */
    readonly injectFaults: (
        pickFault: (request: ReceivedRequest) => Fault | undefined,
    ) => void
    readonly clearFaults: () => void
    /** How many requests it is leaving unanswered. */
    readonly countHanging: () => number
    readonly close: () => Promise<void>
}

function matchRoute(
    { method, path }: Endpoint,
    request: IncomingMessage,
    pathname: string,
): Record<string, string> | null {
    const pattern = path.replace(/:(\w+)/g, '(?<$1>[^/]+)')
    const match = new RegExp(`^${pattern}$`).exec(pathname)
    return match && method === request.method ? { ...match.groups } : null
}

/** A stand-in for the outbox's tests. It stores and dedupes, and knows no rule of the product but the schemas. */
export async function openMemoryServer(clock: Clock): Promise<MemoryServer> {
    const replies = new Map<Endpoint, Parameters<MemoryServer['on']>[1]>()
    const requests: ReceivedRequest[] = []
    const records: ReceivedRequest[] = []
    const known = new Set<unknown>()
    const unanswered = new Set<ServerResponse>()
    let pickFault: Parameters<MemoryServer['injectFaults']>[0] | null = null

    function answer(
        response: ServerResponse,
        status: number,
        content: unknown,
    ): void {
        const isPhoto = content instanceof Uint8Array
        response.writeHead(status, {
            [SERVER_TIME_HEADER]: clock.now(),
            'content-type': isPhoto ? PHOTO_TYPE : 'application/json',
        })
        response.end(isPhoto ? content : JSON.stringify(content))
    }

    function refuse(
        response: ServerResponse,
        status: number,
        message = `The server answered ${status}.`,
    ): void {
        answer(response, status, { error: { code: 'refused', message } })
    }

    function store(received: ReceivedRequest): boolean {
        const { endpoint, body, params } = received
        if (endpoint.method === 'GET') return false
        const key = body.clientId ?? params.photoId ?? received
        if (known.has(key)) return false
        known.add(key)
        records.push(received)
        return true
    }

    function serve(received: ReceivedRequest, response: ServerResponse): void {
        const fault = pickFault?.(received)
        if (typeof fault === 'number') refuse(response, fault)
        else if (fault === 'wifiPage')
            response
                .writeHead(200, { 'content-type': 'text/html' })
                .end('<h1>Sign in to Depot Guest</h1>')
        else if (fault === 'hang') {
            unanswered.add(response)
            response.on('close', () => unanswered.delete(response))
        } else {
            const reply = replies.get(received.endpoint)
            const content = reply?.(received, store(received))
            if (fault === 'loseReply') response.destroy()
            else answer(response, 200, content)
        }
    }

    function route(
        request: IncomingMessage,
        response: ServerResponse,
        bytes: Buffer,
    ): void {
        const [pathname = '', search] = (request.url ?? '').split('?')
        for (const endpoint of replies.keys()) {
            const params = matchRoute(endpoint, request, pathname)
            if (!params) continue
            const isJson =
                request.headers['content-type'] === 'application/json'
            const received: ReceivedRequest = {
                endpoint,
                params,
                query: Object.fromEntries(new URLSearchParams(search)),
                body: isJson
                    ? (JSON.parse(bytes.toString()) as ReceivedRequest['body'])
                    : { bytes },
                token: request.headers.authorization?.replace('Bearer ', ''),
                at: clock.now(),
            }
            requests.push(received)
            const fault =
                isJson && endpoint.body?.safeParse(received.body).error
            if (fault) refuse(response, 400, fault.message)
            else serve(received, response)
            return
        }
        refuse(response, 404)
    }

    const server = createServer((request, response) => {
        buffer(request).then(
            (bytes) => {
                route(request, response, bytes)
            },
            () => response.destroy(),
        )
    })
    await once(server.listen(0, '127.0.0.1'), 'listening')

    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        requests,
        records,
        on: (endpoint, reply) => {
            replies.set(endpoint, reply)
        },
        injectFaults: (pick) => {
            pickFault = pick
        },
        clearFaults: () => {
            pickFault = null
        },
        countHanging: () => unanswered.size,
        close: async () => {
            server.close().closeAllConnections()
            await once(server, 'close')
        },
    }
}
