import type { Organisation, User } from '@wardline/domain/accounts/schemas'
import type { Colleague, Invitation } from '@wardline/domain/accounts/usersApi'
import type { Member } from '../auth/admit.ts'
import { spendAllowance } from '../auth/rateLimits.ts'
import { adoptTokens } from '../tokens/operations.ts'
import { queueMail } from '../mail/operations.ts'
import { changingStaff, organisationById } from '../organisations/operations.ts'
import type { Context } from '../platform/context.ts'
import { type Db, violates } from '../db/database.ts'
import type { Mail } from '../platform/mailer.ts'
import { Refusal } from '../platform/httpError.ts'
import { wordingIn } from '../platform/wording.ts'
import {
    createUser,
    type Newcomer,
    reachableColleague,
    userById,
} from './operations.ts'
import { ONE_ACTIVE_ACCOUNT, selectColleagues } from './queries.ts'

export function invitationMail(
    publicUrl: string,
    { name: organisation }: Organisation,
    { email, displayName, role, language }: User,
): Mail {
    const t = wordingIn(language)
    return {
        to: email,
        subject: t('accounts.invitation.subject', { organisation }),
        text: t('accounts.invitation.text', {
            organisation,
            email,
            name: displayName,
            duty: t(`accounts.duties.${role}`),
            // After the #, the address stays out of the logs of proxies.
            link: `${publicUrl}/sign-in#email=${encodeURIComponent(email)}`,
        }),
    }
}

/** An address opens one account, so it can be active in one organisation only. */
export function refuseTakenAddress(error: unknown): never {
    throw violates(error, ONE_ACTIVE_ACCOUNT)
        ? new Refusal(409, 'addressElsewhere', {}, 'email')
        : error
}

export async function addColleague(
    db: Db,
    orgId: string,
    newcomer: Newcomer,
    now: number,
): Promise<Colleague> {
    const [known] = await selectColleagues(db, orgId, { email: newcomer.email })
    if (known)
        throw new Refusal(
            409,
            known.active ? 'alreadyColleague' : 'deactivatedColleague',
            { name: known.displayName },
            'email',
        )
    const user = await createUser(db, orgId, newcomer, now).catch(
        refuseTakenAddress,
    )
    await adoptTokens(db, user, now)
    return reachableColleague(db, orgId, user.id)
}

export function invite(
    { db: pool, clock, settings }: Context,
    inviter: Member,
    invitation: Invitation,
): Promise<Colleague> {
    const now = clock.now()
    return changingStaff(pool, inviter.orgId, async (db, organisation) => {
        const language =
            invitation.language ?? (await userById(db, inviter.id)).language
        const colleague = await addColleague(
            db,
            organisation.id,
            { ...invitation, language },
            now,
        )
        await queueMail(
            db,
            [invitationMail(settings.publicUrl, organisation, colleague)],
            now,
        )
        return colleague
    })
}

export async function resendInvitation(
    context: Context,
    orgId: string,
    userId: string,
): Promise<void> {
    const { db, clock, settings } = context
    const colleague = await reachableColleague(db, orgId, userId)
    if (!colleague.active)
        throw new Refusal(409, 'userDeactivated', {
            name: colleague.displayName,
        })
    await spendAllowance(context, 'invitationsToUser', userId)
    const organisation = await organisationById(db, orgId)
    await queueMail(
        db,
        [invitationMail(settings.publicUrl, organisation, colleague)],
        clock.now(),
    )
}
