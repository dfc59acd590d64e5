import type {
    Colleague,
    ColleagueChange,
    Commitments,
    Deactivation,
} from '@wardline/domain/accounts/usersApi'
import type { ProblemCode } from '@wardline/domain/api/problems'
import { allowCutOff, isCutOffError } from '../../alerts/cutOffOperations.ts'
import { countLiveEmergencies } from '../../alerts/operations.ts'
import { removeAllPasskeys } from '../../auth/passkeyOperations.ts'
import type { Db } from '../../db/database.ts'
import { withStaffLock } from '../../organisations/operations.ts'
import { listPlansRelyingOn } from '../../plans/operations.ts'
import { applyEdit } from '../../platform/applyEdit.ts'
import type { Context } from '../../platform/context.ts'
import { HttpError } from '../../platform/httpError.ts'
import { withCheckedNumber } from '../../platform/phoneNumbers.ts'
import { getRoundsRelyingOn } from '../../rounds/assignOperations.ts'
import { publishRoundsChanged } from '../../rounds/operations.ts'
import { countLiveRounds } from '../../rounds/readOperations.ts'
import { linkTokensToUser, revokeTokens } from '../../tokens/operations.ts'
import {
    readdressInvitation,
    rethrowAddressTaken,
} from '../../users/invitationOperations.ts'
import {
    changeUser,
    getColleague,
    listColleagues,
    publishAccountChange,
    recordPatrollerUntil,
} from '../../users/operations.ts'

export interface UserRef {
    readonly orgId: string
    readonly userId: string
}

function withColleague(
    pool: Db,
    { orgId, userId }: UserRef,
    change: (db: Db, before: Colleague) => Promise<void>,
): Promise<Colleague> {
    return withStaffLock(pool, orgId, async (db) => {
        const before = await getColleague(db, orgId, userId)
        await change(db, before)
        const after = await getColleague(db, orgId, userId)
        // Desks show which rounds have nobody left to walk them.
        if (after.active !== before.active || after.role !== before.role)
            await publishRoundsChanged(db, orgId, [])
        return after
    })
}

function rethrowCutOff(
    db: Db,
    { orgId, userId }: UserRef,
    code: ProblemCode,
): (error: unknown) => Promise<never> {
    return async (error) => {
        if (!isCutOffError(error)) throw error
        const { displayName: name } = await getColleague(db, orgId, userId)
        throw new HttpError(409, code, { name })
    }
}

async function requireAnotherAdmin(
    db: Db,
    orgId: string,
    leaving: Colleague,
): Promise<void> {
    const admins = await listColleagues(db, orgId, {
        role: 'admin',
        active: true,
    })
    // An invitation may have gone to an address that nobody reads.
    if (
        admins.every(
            ({ id, joinedAt }) => id === leaving.id || joinedAt === null,
        )
    )
        throw new HttpError(409, 'lastAdmin', { name: leaving.displayName })
}

export async function getCommitments(
    db: Db,
    target: UserRef,
): Promise<Commitments> {
    await getColleague(db, target.orgId, target.userId)
    return {
        liveRounds: await countLiveRounds(db, target),
        liveEmergencies: await countLiveEmergencies(db, target),
        roundsLeftWithNobody: await getRoundsRelyingOn(db, target.userId),
        plansLeftWithNobody: await listPlansRelyingOn(
            db,
            target.orgId,
            target.userId,
        ),
    }
}

export function changeColleague(
    context: Context,
    target: UserRef,
    change: ColleagueChange,
): Promise<Colleague> {
    const { db: pool } = context
    return withColleague(pool, target, async (db, before) => {
        const { displayName, phone, role, email } = applyEdit(
            before,
            withCheckedNumber(change, 'phone'),
        )
        if (role !== before.role)
            await requireAnotherAdmin(db, target.orgId, before)
        if (role !== before.role && before.role === 'patroller') {
            // Only a patroller's screens can finish a round or follow an SOS.
            if ((await countLiveRounds(db, target)) > 0)
                throw new HttpError(409, 'roleWhileLive', {
                    name: before.displayName,
                })
            await recordPatrollerUntil(db, target.userId, context.clock.now())
        }
        await changeUser(db, target.userId, { displayName, phone, role })
        if (email !== before.email)
            await readdressInvitation(
                { ...context, db },
                target.orgId,
                before,
                email,
            )
        await publishAccountChange(db, target.orgId, target.userId)
    }).catch(rethrowCutOff(pool, target, 'roleWhileLive'))
}

export function deactivateColleague(
    pool: Db,
    target: UserRef,
    { evenIfLive, evenInEmergency = evenIfLive }: Deactivation,
): Promise<Colleague> {
    return withColleague(pool, target, async (db, before) => {
        await requireAnotherAdmin(db, target.orgId, before)
        if (!evenIfLive && (await countLiveRounds(db, target)) > 0)
            throw new HttpError(409, 'somethingLive', {
                name: before.displayName,
            })
        if (evenInEmergency) await allowCutOff(db)
        await changeUser(db, target.userId, { active: false })
        await revokeTokens(db, { userId: target.userId })
        // A lost phone must not get back in when its owner is reactivated.
        await removeAllPasskeys(db, target.userId)
    }).catch(rethrowCutOff(pool, target, 'somethingLive'))
}

export function reactivateColleague(
    { db: pool, clock }: Context,
    target: UserRef,
): Promise<Colleague> {
    return withColleague(pool, target, async (db, before) => {
        await changeUser(db, target.userId, { active: true }).catch(
            rethrowAddressTaken,
        )
        await linkTokensToUser(db, before, clock.now())
    })
}
