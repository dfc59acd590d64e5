import { ROLES_WITH_ACCESS } from '@wardline/domain/api/endpoint'
import type { Member } from '../auth/admit.ts'
import type { Audience, Revocation } from './announce.ts'
import type { Line } from './line.ts'
import type { DeskSignIn } from './queries.ts'

/** A socket whose hello was accepted. */
export interface Subscriber {
    readonly line: Line
    readonly member: Member
    readonly token: string
    readonly tokenHash: string
}

export function isDesk({ member }: Subscriber): boolean {
    return ROLES_WITH_ACCESS.desk.includes(member.role)
}

class Groups extends Map<string, Set<Subscriber>> {
    join(key: string, subscriber: Subscriber): void {
        this.set(key, (this.get(key) ?? new Set<Subscriber>()).add(subscriber))
    }

    leave(key: string, subscriber: Subscriber): void {
        const group = this.get(key)
        group?.delete(subscriber)
        if (group?.size === 0) this.delete(key)
    }

    of(key: string): Subscriber[] {
        return [...(this.get(key) ?? [])]
    }
}

/** This process's subscribers, indexed so that reaching the desks costs nothing for each patroller connected. */
export class Roster {
    readonly #byOrg = new Groups()
    readonly #desksByOrg = new Groups()
    readonly #byUser = new Groups()
    readonly #byToken = new Groups()

    add(subscriber: Subscriber): void {
        this.#file('join', subscriber)
    }

    remove(subscriber: Subscriber): void {
        this.#file('leave', subscriber)
    }

    everyone(): Subscriber[] {
        return [...this.#byOrg.values()].flatMap((group) => [...group])
    }

    ofUser(userId: string): Subscriber[] {
        return this.#byUser.of(userId)
    }

    /** One entry for each socket that counts as a desk. */
    deskSockets(): DeskSignIn[] {
        return [...this.#desksByOrg.values()]
            .flatMap((group) => [...group])
            .filter(({ line }) => line.isOpen)
            .map(({ member, tokenHash }) => ({
                orgId: member.orgId,
                userId: member.id,
                tokenHash: Buffer.from(tokenHash, 'hex'),
            }))
    }

    inAudience({ orgId, desks, userIds }: Audience): Iterable<Subscriber> {
        if (userIds === 'everyone') return this.#byOrg.of(orgId)
        const named = userIds
            .flatMap((userId) => this.ofUser(userId))
            .filter(({ member }) => member.orgId === orgId)
        return new Set([...(desks ? this.#desksByOrg.of(orgId) : []), ...named])
    }

    revokedBy(revocation: Revocation): Subscriber[] {
        if ('tokenHash' in revocation)
            return this.#byToken.of(revocation.tokenHash)
        return 'userId' in revocation
            ? this.ofUser(revocation.userId)
            : this.#byOrg.of(revocation.orgId)
    }

    #file(move: 'join' | 'leave', subscriber: Subscriber): void {
        const { member, tokenHash } = subscriber
        this.#byOrg[move](member.orgId, subscriber)
        this.#byUser[move](member.id, subscriber)
        this.#byToken[move](tokenHash, subscriber)
        if (isDesk(subscriber)) this.#desksByOrg[move](member.orgId, subscriber)
    }
}
