import {
    type Access,
    type Endpoint,
    type ParsedCallOf,
    PHONE_TIME_HEADER,
    type ReplyOf,
} from '@wardline/domain/api/endpoint'
import { instant } from '@wardline/domain/api/fields'
import type { Arrival } from '@wardline/domain/time/capture'
import type {
    FastifyInstance,
    FastifyReply,
    FastifyRequest,
    RouteOptions,
} from 'fastify'
import {
    admit,
    type Bearer,
    type Member,
    type TokenLookUp,
} from '../auth/admit.ts'
import { bearerOf, bearersInGroups } from '../tokens/operations.ts'
import type { Context } from './context.ts'
import { pacedAt } from './pacing.ts'

declare module 'fastify' {
    interface FastifyInstance {
        context: Context
    }
    interface FastifyContextConfig {
        endpoint?: Endpoint
    }
}

interface Callers extends Record<Access, Bearer | Member | null> {
    public: null
    signedIn: Bearer
    member: Member
    patroller: Member
    desk: Member
    admin: Member
}

export type Call<E extends Endpoint> = ParsedCallOf<E> & {
    readonly caller: Callers[E['access']]
    readonly arrival: Arrival
    readonly request: FastifyRequest
    readonly reply: FastifyReply
}

type Admitted = Pick<Call<Endpoint>, 'caller' | 'arrival'>

export function arrivalOf(request: FastifyRequest): Arrival {
    const stated = request.headers[PHONE_TIME_HEADER]
    return {
        receivedAt: request.server.context.clock.now(),
        phoneTime: stated
            ? (instant.safeParse(Number(stated)).data ?? null)
            : null,
    }
}

export function tokenOf(request: FastifyRequest): string | undefined {
    return /^bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
}

/** An endpoint's address and schemas in Fastify's terms. A route built on this alone must admit its caller itself. */
export function describeRoute(
    endpoint: Endpoint,
): Omit<RouteOptions, 'handler'> {
    const { method, path, summary, access, params, query, body, reply } =
        endpoint
    return {
        method,
        url: path,
        config: { endpoint },
        schema: {
            summary,
            tags: [access],
            security: access === 'public' ? [] : [{ token: [] }],
            response: { 200: reply },
            ...(params && { params }),
            ...(query && { querystring: query }),
            ...(body && { body }),
        },
    }
}

interface Limits extends Pick<RouteOptions, 'bodyLimit'> {
    /** For a route that hundreds of phones may call at once. It paces their bodies, and looks their tokens up in groups. */
    readonly bytesASecond?: number
}

/** Serves an endpoint. The caller is admitted before the body is read. */
export function serve<E extends Endpoint>(
    app: FastifyInstance,
    endpoint: E,
    answer: (call: Call<E>) => Promise<ReplyOf<E>> | ReplyOf<E>,
    { bytesASecond, ...limits }: Limits = {},
): void {
    const { db, clock } = app.context
    const lookUp: TokenLookUp = bytesASecond
        ? bearersInGroups(app.context)
        : (token) => bearerOf(db, token, clock.now())
    app.route({
        ...describeRoute(endpoint),
        ...limits,
        ...(bytesASecond && { preParsing: pacedAt(bytesASecond) }),
        onRequest: async (request) => {
            const arrival = arrivalOf(request)
            const caller = await admit(
                lookUp,
                tokenOf(request),
                endpoint.access,
            )
            request.setDecorator<Admitted>('admitted', { caller, arrival })
        },
        handler: async (request, reply) => {
            const { params, query, body } = request
            const call = {
                params,
                query,
                body,
                request,
                reply,
                ...request.getDecorator<Admitted>('admitted'),
            }
            return answer(call as unknown as Call<E>)
        },
    })
}
