import { hasDeskRole } from '../access/roles.ts'
import type { DeskSignIn } from '../db/tables/presence.ts'
import type { Member } from '../db/tables/users.ts'
import type { Audience, Revocation } from '../platform/events.ts'
import type { ClientSocket } from './clientSocket.ts'

/** A socket whose hello was accepted. */
export interface Subscriber {
    readonly client: ClientSocket
    readonly member: Member
    readonly token: string
    readonly tokenHash: string
}

export function isDesk({ member }: Subscriber): boolean {
    return hasDeskRole(member)
}

class SubscriberSets extends Map<string, Set<Subscriber>> {
    addTo(key: string, subscriber: Subscriber): void {
        this.set(key, (this.get(key) ?? new Set<Subscriber>()).add(subscriber))
    }

    removeFrom(key: string, subscriber: Subscriber): void {
        const group = this.get(key)
        group?.delete(subscriber)
        if (group?.size === 0) this.delete(key)
    }

    list(key: string): Subscriber[] {
        return [...(this.get(key) ?? [])]
    }
}

/** This process's subscribers, indexed so that reaching the desks costs nothing for each patroller connected. */
export class SubscriberIndex {
    readonly #byOrg = new SubscriberSets()
    readonly #desksByOrg = new SubscriberSets()
    readonly #byUser = new SubscriberSets()
    readonly #byToken = new SubscriberSets()

    add(subscriber: Subscriber): void {
        this.#update('addTo', subscriber)
    }

    remove(subscriber: Subscriber): void {
        this.#update('removeFrom', subscriber)
    }

    listAll(): Subscriber[] {
        return [...this.#byOrg.values()].flatMap((group) => [...group])
    }

    listByUser(userId: string): Subscriber[] {
        return this.#byUser.list(userId)
    }

    /** One entry for each socket that counts as a desk. */
    listDeskSockets(): DeskSignIn[] {
        return [...this.#desksByOrg.values()]
            .flatMap((group) => [...group])
            .filter(({ client }) => client.isOpen && !client.isAway)
            .map(({ member, tokenHash }) => ({
                orgId: member.orgId,
                userId: member.id,
                tokenHash: Buffer.from(tokenHash, 'hex'),
            }))
    }

    listAudience({ orgId, desks, userIds }: Audience): Iterable<Subscriber> {
        if (userIds === 'everyone') return this.#byOrg.list(orgId)
        const users = userIds
            .flatMap((userId) => this.listByUser(userId))
            .filter(({ member }) => member.orgId === orgId)
        return new Set([
            ...(desks ? this.#desksByOrg.list(orgId) : []),
            ...users,
        ])
    }

    listRevoked(revocation: Revocation): Subscriber[] {
        if ('tokenHash' in revocation)
            return this.#byToken.list(revocation.tokenHash)
        return 'userId' in revocation
            ? this.listByUser(revocation.userId)
            : this.#byOrg.list(revocation.orgId)
    }

    #update(action: 'addTo' | 'removeFrom', subscriber: Subscriber): void {
        const { member, tokenHash } = subscriber
        this.#byOrg[action](member.orgId, subscriber)
        this.#byUser[action](member.id, subscriber)
        this.#byToken[action](tokenHash, subscriber)
        if (isDesk(subscriber))
            this.#desksByOrg[action](member.orgId, subscriber)
    }
}
