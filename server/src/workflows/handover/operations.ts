import type { DeskCoverage } from '@wardline/domain/alerts/handoverApi'
import { releaseAfterSignOut } from '../../alerts/handoverOperations.ts'
import { countAlerts } from '../../alerts/inboxOperations.ts'
import { countLiveEmergencies } from '../../alerts/operations.ts'
import type { Member } from '../../db/tables/users.ts'
import type { Context } from '../../platform/context.ts'
import { listPresentSignIns } from '../../presence/operations.ts'
import { countLiveRounds } from '../../rounds/readOperations.ts'
import {
    findIdentityByHash,
    hashToken,
    revokeTokens,
} from '../../tokens/operations.ts'

export async function signOut(
    context: Context,
    tokenHash: Buffer,
): Promise<void> {
    const identity = await findIdentityByHash(
        context.db,
        tokenHash,
        context.clock.now(),
    )
    if (!identity) return
    await context.db.transaction().execute(async (db) => {
        await revokeTokens(db, { tokenHash: tokenHash.toString('hex') })
        if (identity.member)
            await releaseAfterSignOut(db, context, identity.member)
    })
}

/** What a desk would leave behind by ending the sign-in of this token. */
export async function getDeskCoverage(
    { db, clock, database: { processId } }: Context,
    { orgId }: Member,
    token: string,
): Promise<DeskCoverage> {
    const now = clock.now()
    const ownHash = hashToken(token)
    const desks = await listPresentSignIns(db, {
        orgId,
        processId,
        now: new Date(now),
    })
    const { open, acknowledged } = await countAlerts(db, orgId, now)
    return {
        otherDesk: desks.some(({ tokenHash }) => !tokenHash.equals(ownHash)),
        alerts: open + acknowledged,
        emergencies: await countLiveEmergencies(db, { orgId }),
        onPatrol: await countLiveRounds(db, { orgId }),
    }
}
