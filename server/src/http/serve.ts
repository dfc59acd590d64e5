import {
    type Access,
    type Endpoint,
    type ParsedCallOf,
    PHONE_TIME_HEADER,
    type ReplyOf,
} from '@wardline/domain/api/endpoint'
import { instant } from '@wardline/domain/api/fields'
import { errorReply } from '@wardline/domain/api/problems'
import {
    type Arrival,
    type Capture,
    getPlausibleArrival,
    toServerTime,
} from '@wardline/domain/time/capture'
import type {
    FastifyInstance,
    FastifyReply,
    FastifyRequest,
    RouteOptions,
} from 'fastify'
import { authorise, requireRoleAt } from '../access/roles.ts'
import type { Identity } from '../db/tables/tokens.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { type Lane, type LaneName, runInLane } from './lanes.ts'
import { getOperationId } from './openApi.ts'
import { throttleBodies } from './throttle.ts'

declare module 'fastify' {
    interface FastifyInstance {
        context: Context
        lanes: Record<LaneName, Lane>
    }
    interface FastifyContextConfig {
        endpoint?: Endpoint
    }
}

interface Callers extends Record<Access, Identity | Member | null> {
    public: null
    signedIn: Identity
    member: Member
    patroller: Member
    patrolWork: Member
    desk: Member
    admin: Member
}

export type Call<E extends Endpoint> = ParsedCallOf<E> & {
    readonly caller: Callers[E['access']]
    readonly arrival: Arrival
    /** With the connections of the route's lane. */
    readonly context: Context
    readonly request: FastifyRequest
    readonly reply: FastifyReply
}

type Authorised = Pick<Call<Endpoint>, 'caller' | 'arrival'>

export function getArrival(request: FastifyRequest): Arrival {
    const header = request.headers[PHONE_TIME_HEADER]
    return {
        receivedAt: request.server.context.clock.now(),
        phoneTime: header
            ? (instant.safeParse(Number(header)).data ?? null)
            : null,
    }
}

export function getToken(request: FastifyRequest): string | undefined {
    return /^bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
}

/** An endpoint's path and schemas in Fastify's terms. A route built on this alone must authorise its caller itself. */
export function toRouteOptions(
    endpoint: Endpoint,
): Omit<RouteOptions, 'handler'> {
    const { method, path, summary, access, params, query, body, reply } =
        endpoint
    return {
        method,
        url: path,
        config: { endpoint },
        schema: {
            operationId: getOperationId(endpoint),
            summary,
            tags: [access],
            security: access === 'public' ? [] : [{ token: [] }],
            response: { 200: reply, default: errorReply },
            ...(params && { params }),
            ...(query && { querystring: query }),
            ...(body && { body }),
        },
    }
}

/** A queued write is judged by the phone's clock, and by its author's role, as they were at its capture. */
function asCaptured(
    { access, body: schema }: Endpoint,
    request: FastifyRequest,
): Authorised {
    const { caller, arrival: sent } =
        request.getDecorator<Authorised>('authorised')
    const { capture } = ((schema && request.body) ?? {}) as {
        capture?: Capture
    }
    const arrival = capture ? getPlausibleArrival(capture, sent) : sent
    if (access !== 'patrolWork' && access !== 'member')
        return { caller, arrival }
    const at = capture ? toServerTime(capture.at, arrival) : Infinity
    return { caller: requireRoleAt(caller as Member, access, at), arrival }
}

function getOrgId(request: FastifyRequest): string | undefined {
    const { caller } = request.getDecorator<Authorised>('authorised')
    return caller && 'orgId' in caller ? caller.orgId : undefined
}

interface Limits extends Pick<RouteOptions, 'bodyLimit'> {
    readonly lane?: LaneName
    /** For a route that hundreds of phones may call at once. It throttles their bodies. */
    readonly bytesPerSecond?: number
}

/** For a step of the response to an emergency. Its handler must use the call's `context`, and be brief. */
export const EMERGENCY: Limits = { lane: 'emergency' }

/** Serves an endpoint. The caller is authorised before the body is read. */
export function serve<E extends Endpoint>(
    app: FastifyInstance,
    endpoint: E,
    handler: (call: Call<E>) => Promise<ReplyOf<E>> | ReplyOf<E>,
    { lane: laneName = 'ordinary', bytesPerSecond, ...limits }: Limits = {},
): void {
    const lane = app.lanes[laneName]
    const throttle = bytesPerSecond && throttleBodies(bytesPerSecond)
    app.route({
        ...toRouteOptions(endpoint),
        ...limits,
        ...(throttle && {
            preParsing: async (request) => {
                await throttle(getOrgId(request) ?? '', request)
            },
        }),
        onRequest: async (request) => {
            const arrival = getArrival(request)
            const caller = await authorise(
                lane.lookUpToken,
                getToken(request),
                endpoint.access,
            )
            request.setDecorator<Authorised>('authorised', { caller, arrival })
        },
        handler: async (request, reply) => {
            const { params, query, body } = request
            const call = {
                params,
                query,
                body,
                request,
                reply,
                ...asCaptured(endpoint, request),
            }
            return runInLane(lane, getOrgId(request), reply, (context) =>
                handler({ ...call, context } as unknown as Call<E>),
            )
        },
    })
}
