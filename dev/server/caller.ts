import {
    addressOf,
    type CallArguments,
    type CallParts,
    type Endpoint,
    type ReplyOf,
} from '@wardline/domain/api/endpoint'
import { errorReply, type ErrorReply } from '@wardline/domain/api/problems'
import { PHOTO_TYPE } from '@wardline/domain/photos/api'

export class Refused extends Error {
    readonly status: number
    readonly code: string
    readonly fields: Record<string, string> | undefined

    constructor(status: number, { error }: ErrorReply) {
        super(error.message)
        this.status = status
        this.code = error.code
        this.fields = error.fields
    }
}

export type Caller = <E extends Endpoint>(
    endpoint: E,
    ...call: CallArguments<E>
) => Promise<ReplyOf<E>>

/** Calls the API over HTTP, and holds each reply to its schema. An error reply rejects as `Refused`. */
export function callerOf(
    url: string,
    token?: string,
    extraHeaders: Record<string, string> = {},
): Caller {
    return async <E extends Endpoint>(
        endpoint: E,
        ...[call]: CallArguments<E>
    ) => {
        const parts = (call ?? {}) as CallParts
        const headers = new Headers(extraHeaders)
        if (token) headers.set('authorization', `Bearer ${token}`)
        const photo =
            parts.body instanceof Uint8Array
                ? Buffer.from(parts.body)
                : undefined
        if (parts.body !== undefined)
            headers.set('content-type', photo ? PHOTO_TYPE : 'application/json')

        const reply = await fetch(url + addressOf(endpoint, parts), {
            method: endpoint.method,
            headers,
            body: photo ?? JSON.stringify(parts.body),
        })
        if (!reply.ok)
            throw new Refused(
                reply.status,
                errorReply.parse(await reply.json()),
            )
        const content =
            reply.headers.get('content-type') === PHOTO_TYPE
                ? new Uint8Array(await reply.arrayBuffer())
                : await reply.json()
        return endpoint.reply.parse(content) as ReplyOf<E>
    }
}
