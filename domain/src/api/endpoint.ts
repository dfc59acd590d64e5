import type { z } from 'zod'
import type { Role } from '../accounts/schemas.ts'

/** Who may call: anyone, any valid token, or members of an organisation by role. */
export type Access = 'public' | 'signedIn' | MemberAccess
/** `patrolWork` goes by the role that the caller held at the write's capture. */
export type MemberAccess =
    'member' | 'patroller' | 'patrolWork' | 'desk' | 'admin'

export const ROLES_WITH_ACCESS: Record<MemberAccess, readonly Role[]> = {
    member: ['patroller', 'operator', 'admin'],
    patroller: ['patroller'],
    patrolWork: ['patroller'],
    desk: ['operator', 'admin'],
    admin: ['admin'],
}

/** The caller's own clock when it sent the request, from which capture times are corrected. */
export const PHONE_TIME_HEADER = 'x-phone-time'
/** The server's clock, on every API reply. A reply without it came from something else. */
export const SERVER_TIME_HEADER = 'x-wardline-time'

export interface Endpoint {
    readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
    readonly path: `/${string}`
    readonly summary: string
    readonly access: Access
    readonly params?: z.ZodType
    readonly query?: z.ZodType
    readonly body?: z.ZodType
    readonly reply: z.ZodType
}

type PartName = 'params' | 'query' | 'body'

/** What a caller sends. */
export type CallOf<E extends Endpoint> = {
    [Part in keyof E & PartName]: z.input<E[Part]>
}
/** What the server's handler receives, once it is validated. */
export type ParsedCallOf<E extends Endpoint> = {
    [Part in keyof E & PartName]: z.output<E[Part]>
}
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>

/** A call's argument list, which may be empty where the endpoint needs nothing. */
export type CallArguments<E extends Endpoint> =
    Record<keyof CallOf<E>, undefined> extends CallOf<E>
        ? [call?: CallOf<E>]
        : [call: CallOf<E>]

export interface CallParts {
    readonly params?: Record<string, string>
    readonly query?: Record<
        string,
        string | number | boolean | null | undefined
    >
    readonly body?: unknown
}

/** Declares a route once, for the server, the app and the OpenAPI document. */
export function endpoint<const E extends Endpoint>(definition: E): E {
    return definition
}

export function buildPath(
    { path }: Pick<Endpoint, 'path'>,
    { params = {}, query = {} }: CallParts,
): string {
    const filled = path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(params[name] ?? ''),
    )
    const search = new URLSearchParams()
    for (const [name, value] of Object.entries(query)) {
        if (value !== undefined && value !== null)
            search.set(name, String(value))
    }
    const encoded = search.toString()
    return encoded ? `${filled}?${encoded}` : filled
}
