import {
    buildPath,
    type CallArguments,
    type CallParts,
    type Endpoint,
    PHONE_TIME_HEADER,
    type ReplyOf,
    SERVER_TIME_HEADER,
} from '@wardline/domain/api/endpoint'
import { probesApi } from '@wardline/domain/api/probesApi'
import { errorReply } from '@wardline/domain/api/problems'
import { readTolerantly } from '@wardline/domain/api/tolerantReader'
import { PHOTO_TYPE, photosApi } from '@wardline/domain/photos/api'
import { reportsApi } from '@wardline/domain/reports/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import axios, { type AxiosResponse } from 'axios'
import type { Devices } from '../device/devices'
import { translator } from '../i18n/translator'
import type { ConnectivityStore } from '../stores/connectivityStore'
import type { SessionStore } from '../stores/sessionStore'
import type { UpdateStore } from '../stores/updateStore'
import { ApiError } from './apiError'
import type { ErrorLog } from './errorLog/errorLog'
import { createPhotoTransfers, type PhotoTransfers } from './photoTransfers'
import type { ServerClock } from './serverClock'

const DEFAULT_TIMEOUT = 15 * SECOND
const PHOTO_TIMEOUT = { min: MINUTE, max: 8 * MINUTE }

/** Rejects with an `ApiError`, and with nothing else. Every failure goes to the error log. */
export type ApiCall = <E extends Endpoint>(
    endpoint: E,
    ...call: CallArguments<E>
) => Promise<ReplyOf<E>>

/** For a stored call, whose endpoint is known only at run time. */
export type UntypedApiCall = (
    endpoint: Endpoint,
    parts: CallParts,
) => Promise<unknown>

export interface Api {
    readonly call: ApiCall
    /** The same, giving up after this many milliseconds. */
    readonly withTimeout: (timeout: number) => ApiCall
    /** Leaves a connection open for the next call. It never rejects, and only that call says whether the server can be reached. */
    readonly openConnection: (timeout: number) => Promise<unknown>
    readonly photoTransfers: Pick<PhotoTransfers, 'pause' | 'resume'>
}

interface RequestOptions {
    readonly token: string | null
    readonly timeout?: number
    readonly signal?: AbortSignal
}

interface ApiDeps {
    readonly devices: Pick<Devices, 'network' | 'clock'>
    readonly clock: ServerClock
    readonly sessionStore: SessionStore
    readonly connectivity: ConnectivityStore
    readonly updates: UpdateStore
    readonly errorLog: ErrorLog
}

function isPhotoDownload(endpoint: Endpoint): boolean {
    return endpoint === photosApi.read
}

/** A report that lacks a part would mislead, and an administrator's form would save the gap. */
function mustBeComplete(endpoint: Endpoint): boolean {
    return (
        endpoint.access === 'admin' ||
        Object.values<Endpoint>(reportsApi).includes(endpoint)
    )
}

export function createApi({
    devices,
    clock,
    sessionStore,
    connectivity,
    updates,
    errorLog,
}: ApiDeps): Api {
    const http = axios.create({
        baseURL: devices.network.serverUrl,
        adapter: devices.network.send,
        validateStatus: null,
        transitional: { silentJSONParsing: false },
    })

    const photoTransfers = createPhotoTransfers()
    // Each photo gets twice as long as the last one took, so a slow link gets its time and a dead request does not.
    const photoTimeouts = new Map<Endpoint, number>([
        [photosApi.upload, PHOTO_TIMEOUT.min],
        [photosApi.read, PHOTO_TIMEOUT.min],
    ])

    function adjustPhotoTimeout(
        endpoint: Endpoint,
        duration: number,
        succeeded: boolean,
    ): void {
        const current = photoTimeouts.get(endpoint)
        if (current === undefined) return
        const next = Math.max(
            2 * duration,
            succeeded ? PHOTO_TIMEOUT.min : current,
        )
        photoTimeouts.set(endpoint, Math.min(next, PHOTO_TIMEOUT.max))
    }

    function send(
        endpoint: Endpoint,
        parts: CallParts,
        { token, timeout, signal }: RequestOptions,
    ): Promise<AxiosResponse<unknown>> {
        // axios sends a view's whole buffer, so the bytes get one of their own.
        const photo =
            parts.body instanceof Uint8Array
                ? new Uint8Array(parts.body).buffer
                : undefined
        return http.request({
            method: endpoint.method,
            url: buildPath(endpoint, parts),
            data: photo ?? parts.body,
            responseType: isPhotoDownload(endpoint) ? 'arraybuffer' : 'json',
            timeout: timeout ?? photoTimeouts.get(endpoint) ?? DEFAULT_TIMEOUT,
            signal,
            headers: {
                Authorization: token && `Bearer ${token}`,
                'Accept-Language': translator.language,
                'Content-Type':
                    parts.body !== undefined &&
                    (photo ? PHOTO_TYPE : 'application/json'),
                [PHONE_TIME_HEADER]: devices.clock.now(),
            },
        })
    }

    function parseReply(
        endpoint: Endpoint,
        reply: AxiosResponse<unknown>,
    ): unknown {
        if (isPhotoDownload(endpoint))
            return new Uint8Array(reply.data as ArrayBuffer)
        const { data, complete } = readTolerantly(endpoint.reply, reply.data, {
            mayOmit: !mustBeComplete(endpoint),
        })
        if (!complete) updates.setState({ outdated: true })
        if (data !== undefined) return data
        // A write has been stored whatever its reply holds, so it must not be reported as failed.
        if (endpoint.method !== 'GET') return reply.data
        throw new ApiError(reply.status, {
            error: {
                code: 'appOutdated',
                message: translator.t('update.unreadable'),
            },
        })
    }

    async function request(
        endpoint: Endpoint,
        parts: CallParts,
        options: RequestOptions,
    ): Promise<unknown> {
        const { token, signal } = options
        const sentAt = devices.clock.now()
        let cause: unknown
        const reply = await send(endpoint, parts, options).catch(
            (error: unknown) => {
                // An abort says nothing about the connection.
                if (signal?.aborted) throw error
                cause = error
                return null
            },
        )
        const serverTime = Number(reply?.headers[SERVER_TIME_HEADER])
        // A Wi-Fi sign-in page answers 200 too.
        const isFromServer = reply !== null && Number.isFinite(serverTime)
        const duration = devices.clock.now() - sentAt
        adjustPhotoTimeout(endpoint, duration, isFromServer)
        connectivity.setState({ reachable: isFromServer })
        if (!isFromServer) throw new ApiError(null, undefined, cause)

        // A photo may come from the HTTP cache, and any reply may have waited while the app was suspended. Its time is then old.
        if (!isPhotoDownload(endpoint) && duration <= DEFAULT_TIMEOUT)
            clock.sync(serverTime)
        if (
            reply.status === 401 &&
            token !== null &&
            token === sessionStore.getState().token
        )
            sessionStore.setState({ expired: true })
        if (reply.status >= 300)
            throw new ApiError(
                reply.status,
                errorReply.safeParse(reply.data).data,
            )
        return parseReply(endpoint, reply)
    }

    function withTimeout(timeout?: number): ApiCall {
        return async <E extends Endpoint>(
            endpoint: E,
            ...[call]: CallArguments<E>
        ) => {
            try {
                const parts = (call ?? {}) as CallParts
                // Read now, since someone else may have signed in by the time that a photo has its turn.
                const token =
                    endpoint.access === 'public'
                        ? null
                        : sessionStore.getState().token
                const start = (signal?: AbortSignal): Promise<unknown> =>
                    request(endpoint, parts, { token, timeout, signal })
                const reply = photoTimeouts.has(endpoint)
                    ? photoTransfers.run(start)
                    : start()
                return (await reply) as ReplyOf<E>
            } catch (error) {
                errorLog.recordRequest(endpoint, error)
                // A store listener may have thrown. The loops that retry an SOS and poll for alerts must survive that.
                throw error instanceof ApiError
                    ? error
                    : new ApiError(null, undefined, error)
            }
        }
    }

    return {
        call: withTimeout(),
        withTimeout,
        openConnection: (timeout) =>
            send(probesApi.health, {}, { token: null, timeout }).catch(
                (error: unknown) => {
                    errorLog.recordRequest(probesApi.health, error)
                },
            ),
        photoTransfers,
    }
}
