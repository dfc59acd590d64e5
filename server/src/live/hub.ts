import type { ServerFrame } from '@wardline/domain/live/frames'
import type { TokenLookup } from '../access/roles.ts'
import { toAlert, toPatrollerAlert } from '../alerts/mappers.ts'
import type { StoredAlert } from '../db/tables/alerts.ts'
import type { ConnectionTimings } from '../platform/connectionTimings.ts'
import type { Context } from '../platform/context.ts'
import type { Audience, LiveEvent } from '../platform/events.ts'
import { HttpError } from '../platform/httpError.ts'
import { createPresenceRecorder } from '../presence/operations.ts'
import { createGroupedTokenLookup, hashToken } from '../tokens/operations.ts'
import { type ClientSocket, encodeFrame } from './clientSocket.ts'
import type { ListenHandlers } from './listener.ts'
import { MAX_CONCURRENT_SNAPSHOTS, type SnapshotReader } from './snapshots.ts'
import { isDesk, type Subscriber, SubscriberIndex } from './subscriberIndex.ts'

export const MAX_SOCKETS_PER_USER = 20

/** Forwards events from PostgreSQL to this process's sockets, and sends snapshots to cover any that it missed. */
export class Hub implements ListenHandlers {
    readonly recordPresence: () => Promise<void>
    readonly #context: Context
    readonly #timings: ConnectionTimings
    // When a process dies, all its phones say hello at once. With a query each, the desks would wait behind them.
    readonly #findIdentity: TokenLookup
    readonly #readSnapshot: SnapshotReader
    readonly #index = new SubscriberIndex()
    readonly #subscribers = new Map<ClientSocket, Subscriber>()
    #listening = false
    #listenLostTimer: NodeJS.Timeout | undefined

    constructor(
        context: Context,
        timings: ConnectionTimings,
        readSnapshot: SnapshotReader,
    ) {
        this.#context = context
        this.#timings = timings
        this.#findIdentity = createGroupedTokenLookup(context)
        this.#readSnapshot = readSnapshot
        this.recordPresence = createPresenceRecorder(context, () =>
            this.#index.listDeskSockets(),
        )
    }

    get isListening(): boolean {
        return this.#listening
    }

    /** Answers a hello with a snapshot, or closes the socket. */
    async subscribe(client: ClientSocket, token: string): Promise<void> {
        const member = (await this.#findIdentity(token))?.member
        if (!member) throw new HttpError(401, 'signInNeeded')
        if (this.#index.listByUser(member.id).length >= MAX_SOCKETS_PER_USER)
            throw new HttpError(429, 'tooManySockets', {
                max: MAX_SOCKETS_PER_USER,
            })
        if (!this.#listening) client.close('tryAgain')
        if (!client.isOpen) return
        const tokenHash = hashToken(token).toString('hex')
        const subscriber = { client, member, token, tokenHash }
        this.#subscribers.set(client, subscriber)
        this.#index.add(subscriber)
        await this.#sendSnapshot(subscriber)
    }

    unsubscribe(client: ClientSocket): void {
        const subscriber = this.#subscribers.get(client)
        if (!subscriber) return
        this.#subscribers.delete(client)
        this.#index.remove(subscriber)
        if (isDesk(subscriber))
            void this.#closeOnError(client, this.recordPresence())
    }

    setAway(client: ClientSocket, isAway = false): void {
        if (client.isAway === isAway) return
        client.isAway = isAway
        const subscriber = this.#subscribers.get(client)
        if (subscriber && isDesk(subscriber))
            void this.#closeOnError(client, this.recordPresence())
    }

    recheckToken(client: ClientSocket): void {
        const subscriber = this.#subscribers.get(client)
        if (subscriber)
            void this.#closeOnError(client, this.#checkToken(subscriber))
    }

    onEvent(event: LiveEvent): void {
        if ('alert' in event) this.#sendAlert(event.alert)
        else if ('frame' in event) this.#send(event.audience, event.frame)
        else
            for (const { client } of this.#index.listRevoked(event.revoked))
                client.close('signedOut')
    }

    onListening(): void {
        this.#listening = true
        clearTimeout(this.#listenLostTimer)
        const subscribers = this.#index.listAll()
        for (const desk of subscribers.filter(isDesk))
            void this.#sendSnapshot(desk)
        // Thousands of patrollers share one queue, so that they do not hold up the event loop.
        const patrollers = subscribers
            .filter((subscriber) => !isDesk(subscriber))
            .values()
        for (let worker = 0; worker < MAX_CONCURRENT_SNAPSHOTS; worker++)
            void this.#sendSnapshots(patrollers)
    }

    onListenLost(): void {
        if (!this.#listening) return
        this.#listening = false
        this.#listenLostTimer = setTimeout(() => {
            for (const client of this.#subscribers.keys())
                client.close('tryAgain')
        }, this.#timings.listenLostTimeout).unref()
    }

    #sendAlert(row: StoredAlert): void {
        const { org_id: orgId, patroller_id: patrollerId } = row
        const type = row.version === 1 ? 'alert.created' : 'alert.updated'
        const alert = toAlert(row)
        this.#send({ orgId, desks: true, userIds: [] }, { type, alert })
        if (row.type === 'emergency' && patrollerId)
            this.#send(
                { orgId, desks: false, userIds: [patrollerId] },
                { type, alert: toPatrollerAlert(alert) },
            )
    }

    #send(audience: Audience, frame: ServerFrame): void {
        const roleMayDiffer =
            frame.type === 'account.changed' && audience.userIds !== 'everyone'
        let encoded: Buffer | undefined
        for (const { client } of this.#index.listAudience(audience)) {
            encoded ??= encodeFrame(frame)
            client.sendEvent(encoded)
            if (roleMayDiffer) this.recheckToken(client)
        }
    }

    async #checkToken({ client, member, token }: Subscriber): Promise<void> {
        const current = (await this.#findIdentity(token))?.member
        if (current?.id !== member.id) client.close('signedOut')
        else if (current.role !== member.role) client.close('roleChanged')
    }

    #sendSnapshot(subscriber: Subscriber): Promise<void> {
        const { clock } = this.#context
        const { client, member } = subscriber
        const sending = client.sendSnapshot(async () => {
            // A revocation may have been missed: while LISTEN was down, or just before this socket was in the index.
            await this.#checkToken(subscriber)
            if (isDesk(subscriber)) await this.recordPresence()
            const snapshot = await this.#readSnapshot(member)
            return { type: 'snapshot', now: clock.now(), ...snapshot }
        })
        return this.#closeOnError(client, sending)
    }

    async #sendSnapshots(queue: Iterable<Subscriber>): Promise<void> {
        for (const subscriber of queue)
            if (subscriber.client.isOpen) await this.#sendSnapshot(subscriber)
    }

    async #closeOnError(
        client: ClientSocket,
        work: Promise<void>,
    ): Promise<void> {
        try {
            await work
        } catch (error) {
            this.#context.log.warn(
                { err: error },
                'a socket could not be served',
            )
            client.close('tryAgain')
        }
    }
}
