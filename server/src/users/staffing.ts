import type {
    Colleague,
    ColleagueChange,
    Commitments,
    Deactivation,
} from '@wardline/domain/accounts/usersApi'
import type { ProblemCode } from '@wardline/domain/api/problems'
import { allowCutOff, wouldCutOff } from '../alerts/cutOff.ts'
import { countLiveEmergencies } from '../alerts/operations.ts'
import { removeAllPasskeys } from '../auth/passkeys.ts'
import { adoptTokens, revokeTokens } from '../tokens/operations.ts'
import { changingStaff } from '../organisations/operations.ts'
import { plansLeftWithNobody } from '../plans/operations.ts'
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { Refusal } from '../platform/httpError.ts'
import { countLiveRounds } from '../rounds/access.ts'
import { refuseTakenAddress } from './invitations.ts'
import { announceAccountChange, reachableColleague } from './operations.ts'
import { selectColleagues, updateUser } from './queries.ts'

export interface StaffMember {
    readonly orgId: string
    readonly userId: string
}

function changingColleague(
    pool: Db,
    { orgId, userId }: StaffMember,
    change: (db: Db, before: Colleague) => Promise<void>,
): Promise<Colleague> {
    return changingStaff(pool, orgId, async (db) => {
        await change(db, await reachableColleague(db, orgId, userId))
        return reachableColleague(db, orgId, userId)
    })
}

function refusingCutOff(
    db: Db,
    { orgId, userId }: StaffMember,
    code: ProblemCode,
): (error: unknown) => Promise<never> {
    return async (error) => {
        if (!wouldCutOff(error)) throw error
        const { displayName: name } = await reachableColleague(
            db,
            orgId,
            userId,
        )
        throw new Refusal(409, code, { name })
    }
}

async function requireAnotherAdmin(
    db: Db,
    orgId: string,
    leaving: Colleague,
): Promise<void> {
    const admins = await selectColleagues(db, orgId, {
        role: 'admin',
        active: true,
    })
    if (admins.every(({ id }) => id === leaving.id))
        throw new Refusal(409, 'lastAdmin', { name: leaving.displayName })
}

export async function commitmentsOf(
    db: Db,
    who: StaffMember,
): Promise<Commitments> {
    await reachableColleague(db, who.orgId, who.userId)
    return {
        liveRounds: await countLiveRounds(db, who),
        liveEmergencies: await countLiveEmergencies(db, who),
        plansLeftWithNobody: await plansLeftWithNobody(
            db,
            who.orgId,
            who.userId,
        ),
    }
}

export function changeColleague(
    pool: Db,
    who: StaffMember,
    { displayName, phone, role }: ColleagueChange,
): Promise<Colleague> {
    return changingColleague(pool, who, async (db, before) => {
        if (role !== undefined && role !== before.role) {
            await requireAnotherAdmin(db, who.orgId, before)
            // Only a patroller's screens can finish a round or follow an SOS.
            if (
                before.role === 'patroller' &&
                (await countLiveRounds(db, who)) > 0
            )
                throw new Refusal(409, 'roleWhileLive', {
                    name: before.displayName,
                })
        }
        await updateUser(db, who.userId, {
            display_name: displayName,
            phone,
            role,
        })
        await announceAccountChange(db, who.orgId, who.userId)
    }).catch(refusingCutOff(pool, who, 'roleWhileLive'))
}

export function deactivate(
    pool: Db,
    who: StaffMember,
    { evenIfLive, evenInEmergency = evenIfLive }: Deactivation,
): Promise<Colleague> {
    return changingColleague(pool, who, async (db, before) => {
        await requireAnotherAdmin(db, who.orgId, before)
        if (!evenIfLive && (await countLiveRounds(db, who)) > 0)
            throw new Refusal(409, 'somethingLive', {
                name: before.displayName,
            })
        if (evenInEmergency) await allowCutOff(db)
        await updateUser(db, who.userId, { active: false })
        await revokeTokens(db, { userId: who.userId })
        // A lost phone must not get back in when its owner is reactivated.
        await removeAllPasskeys(db, who.userId)
    }).catch(refusingCutOff(pool, who, 'somethingLive'))
}

export function reactivate(
    { db: pool, clock }: Context,
    who: StaffMember,
): Promise<Colleague> {
    return changingColleague(pool, who, async (db, before) => {
        await updateUser(db, who.userId, { active: true }).catch(
            refuseTakenAddress,
        )
        await adoptTokens(db, before, clock.now())
    })
}
