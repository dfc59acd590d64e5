import type { Alert } from '@wardline/domain/alerts/schemas'
import type { ServerFrame } from '@wardline/domain/live/frames'
import { currentAlerts, currentAlertsOfEach } from '../alerts/inbox.ts'
import { alertOf, type StoredAlert } from '../alerts/wire.ts'
import type { TokenLookUp } from '../auth/admit.ts'
import { bearersInGroups, hashOfToken } from '../tokens/operations.ts'
import type { Context } from '../platform/context.ts'
import { inGroups } from '../platform/groups.ts'
import { Refusal } from '../platform/httpError.ts'
import type { Audience, Notice } from './announce.ts'
import { encode, type Line } from './line.ts'
import type { Hearer } from './listener.ts'
import { presenceRecorder } from './presence.ts'
import { isDesk, Roster, type Subscriber } from './roster.ts'
import type { ConnectionTimings } from '../platform/connectionTimings.ts'

export const MOST_SOCKETS_A_USER = 20
const PATROLLERS_CAUGHT_UP_AT_ONCE = 100

/** Passes what this process hears from PostgreSQL to its sockets, and makes up for what it did not hear. */
export class Hub implements Hearer {
    readonly recordPresence: () => Promise<void>
    readonly #context: Context
    readonly #timings: ConnectionTimings
    // When a process dies, all its phones say hello at once. With a query each, the desks would wait behind them.
    readonly #bearerOf: TokenLookUp
    readonly #alertsOfPatroller: (id: string) => Promise<Alert[]>
    readonly #roster = new Roster()
    readonly #subscribers = new Map<Line, Subscriber>()
    #listening = false
    #grace: NodeJS.Timeout | undefined

    constructor(context: Context, timings: ConnectionTimings) {
        this.#context = context
        this.#timings = timings
        this.#bearerOf = bearersInGroups(context)
        this.#alertsOfPatroller = inGroups({
            work: (ids: string[]) => currentAlertsOfEach(context.db, ids),
            capacity: PATROLLERS_CAUGHT_UP_AT_ONCE,
        })
        this.recordPresence = presenceRecorder(context, () =>
            this.#roster.deskSockets(),
        )
    }

    get isListening(): boolean {
        return this.#listening
    }

    /** Answers a hello with a snapshot, or closes the line. */
    async subscribe(line: Line, token: string): Promise<void> {
        const member = (await this.#bearerOf(token))?.member
        if (!member) throw new Refusal(401, 'signInNeeded')
        if (this.#roster.ofUser(member.id).length >= MOST_SOCKETS_A_USER)
            throw new Refusal(429, 'tooManySockets', {
                max: MOST_SOCKETS_A_USER,
            })
        if (!this.#listening) line.close('tryAgain')
        if (!line.isOpen) return
        const tokenHash = hashOfToken(token).toString('hex')
        const subscriber = { line, member, token, tokenHash }
        this.#subscribers.set(line, subscriber)
        this.#roster.add(subscriber)
        await this.#catchUp(subscriber)
    }

    unsubscribe(line: Line): void {
        const subscriber = this.#subscribers.get(line)
        if (!subscriber) return
        this.#subscribers.delete(line)
        this.#roster.remove(subscriber)
        if (isDesk(subscriber)) void this.#orClose(line, this.recordPresence())
    }

    recheck(line: Line): void {
        const subscriber = this.#subscribers.get(line)
        if (subscriber) void this.#orClose(line, this.#checkToken(subscriber))
    }

    onNotice(notice: Notice): void {
        if ('alert' in notice) this.#publishAlert(notice.alert)
        else if ('frame' in notice) this.#publish(notice.audience, notice.frame)
        else
            for (const { line } of this.#roster.revokedBy(notice.revoked))
                line.close('signedOut')
    }

    onListening(): void {
        this.#listening = true
        clearTimeout(this.#grace)
        const everyone = this.#roster.everyone()
        for (const desk of everyone.filter(isDesk)) void this.#catchUp(desk)
        // Thousands of patrollers share one queue, so that they do not hold up the event loop.
        const patrollers = everyone.filter((one) => !isDesk(one)).values()
        for (let lane = 0; lane < PATROLLERS_CAUGHT_UP_AT_ONCE; lane++)
            void this.#catchUpInTurn(patrollers)
    }

    onDeaf(): void {
        if (!this.#listening) return
        this.#listening = false
        this.#grace = setTimeout(() => {
            for (const line of this.#subscribers.keys()) line.close('tryAgain')
        }, this.#timings.listenLostTimeout).unref()
    }

    #publishAlert(row: StoredAlert): void {
        const caller = row.type === 'emergency' ? row.patroller_id : null
        this.#publish(
            { orgId: row.org_id, desks: true, userIds: caller ? [caller] : [] },
            {
                type: row.version === 1 ? 'alert.created' : 'alert.updated',
                alert: alertOf(row),
            },
        )
    }

    #publish(audience: Audience, frame: ServerFrame): void {
        const roleMayDiffer =
            frame.type === 'account.changed' && audience.userIds !== 'everyone'
        let event: Buffer | undefined
        for (const { line } of this.#roster.inAudience(audience)) {
            event ??= encode(frame)
            line.deliver(event)
            if (roleMayDiffer) this.recheck(line)
        }
    }

    async #checkToken({ line, member, token }: Subscriber): Promise<void> {
        const current = (await this.#bearerOf(token))?.member
        if (current?.id !== member.id) line.close('signedOut')
        else if (current.role !== member.role) line.close('roleChanged')
    }

    #catchUp(subscriber: Subscriber): Promise<void> {
        const { db, clock } = this.#context
        const { line, member } = subscriber
        const sending = line.sendSnapshot(async () => {
            // A revocation may have gone by unheard: while LISTEN was down, or just before this line was on the roster.
            await this.#checkToken(subscriber)
            if (isDesk(subscriber)) await this.recordPresence()
            const alerts = await (isDesk(subscriber)
                ? currentAlerts(db, member)
                : this.#alertsOfPatroller(member.id))
            return { type: 'snapshot', now: clock.now(), alerts }
        })
        return this.#orClose(line, sending)
    }

    async #catchUpInTurn(queue: Iterable<Subscriber>): Promise<void> {
        for (const subscriber of queue)
            if (subscriber.line.isOpen) await this.#catchUp(subscriber)
    }

    async #orClose(line: Line, work: Promise<void>): Promise<void> {
        try {
            await work
        } catch (error) {
            this.#context.log.warn(
                { err: error },
                'a socket could not be served',
            )
            line.close('tryAgain')
        }
    }
}
