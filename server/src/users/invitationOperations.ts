import type { Organisation, User } from '@wardline/domain/accounts/schemas'
import type { Colleague, Invitation } from '@wardline/domain/accounts/usersApi'
import { type Db, violatesConstraint } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import { queueMail } from '../mail/operations.ts'
import { getOrganisation, withStaffLock } from '../organisations/operations.ts'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import { getTranslator } from '../platform/i18n.ts'
import type { Mail } from '../platform/mailer.ts'
import { consumeRateLimit } from '../rateLimits/operations.ts'
import { linkTokensToUser } from '../tokens/operations.ts'
import {
    createUser,
    getColleague,
    getUser,
    type NewUser,
} from './operations.ts'
import { ONE_ACTIVE_ACCOUNT, selectColleagues } from './queries.ts'

export function buildInvitationMail(
    publicUrl: string,
    { name: organisation }: Organisation,
    { email, displayName, role, language }: User,
): Mail {
    const t = getTranslator(language)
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
export function rethrowAddressTaken(error: unknown): never {
    throw violatesConstraint(error, ONE_ACTIVE_ACCOUNT)
        ? new HttpError(409, 'addressElsewhere', {}, 'email')
        : error
}

export async function addColleague(
    db: Db,
    orgId: string,
    newUser: NewUser,
    now: number,
): Promise<Colleague> {
    const [existing] = await selectColleagues(db, orgId, {
        email: newUser.email,
    })
    if (existing)
        throw new HttpError(
            409,
            existing.active ? 'alreadyColleague' : 'deactivatedColleague',
            { name: existing.displayName },
            'email',
        )
    const user = await createUser(db, orgId, newUser, now).catch(
        rethrowAddressTaken,
    )
    await linkTokensToUser(db, user, now)
    return getColleague(db, orgId, user.id)
}

export function inviteColleague(
    { db: pool, clock, settings }: Context,
    inviter: Member,
    invitation: Invitation,
): Promise<Colleague> {
    const now = clock.now()
    return withStaffLock(pool, inviter.orgId, async (db, organisation) => {
        const language =
            invitation.language ?? (await getUser(db, inviter.id)).language
        const colleague = await addColleague(
            db,
            organisation.id,
            { ...invitation, language },
            now,
        )
        await queueMail(
            db,
            [buildInvitationMail(settings.publicUrl, organisation, colleague)],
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
    const colleague = await getColleague(db, orgId, userId)
    if (!colleague.active)
        throw new HttpError(409, 'userDeactivated', {
            name: colleague.displayName,
        })
    await consumeRateLimit(context, 'invitationsToUser', userId)
    const organisation = await getOrganisation(db, orgId)
    await queueMail(
        db,
        [buildInvitationMail(settings.publicUrl, organisation, colleague)],
        clock.now(),
    )
}
