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
    changeUser,
    createUser,
    getColleague,
    getUser,
    lockUserByEmail,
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

async function requireNewAddress(
    db: Db,
    orgId: string,
    email: string,
): Promise<void> {
    const [existing] = await selectColleagues(db, orgId, { email })
    if (existing)
        throw new HttpError(
            409,
            existing.active ? 'alreadyColleague' : 'deactivatedColleague',
            { name: existing.displayName },
            'email',
        )
}

async function queueInvitation(
    { db, clock, settings }: Context,
    orgId: string,
    user: User,
): Promise<void> {
    const mail = buildInvitationMail(
        settings.publicUrl,
        await getOrganisation(db, orgId),
        user,
    )
    await queueMail(db, [mail], clock.now(), user.id)
}

export async function addColleague(
    db: Db,
    orgId: string,
    newUser: NewUser,
    now: number,
): Promise<Colleague> {
    await requireNewAddress(db, orgId, newUser.email)
    const user = await createUser(db, orgId, newUser, now).catch(
        rethrowAddressTaken,
    )
    await linkTokensToUser(db, user, now)
    return getColleague(db, orgId, user.id)
}

export function inviteColleague(
    context: Context,
    { id, orgId }: Member,
    invitation: Invitation,
): Promise<Colleague> {
    return withStaffLock(context.db, orgId, async (db) => {
        const language = invitation.language ?? (await getUser(db, id)).language
        const colleague = await addColleague(
            db,
            orgId,
            { ...invitation, language },
            context.clock.now(),
        )
        await queueInvitation({ ...context, db }, orgId, colleague)
        return getColleague(db, orgId, colleague.id)
    })
}

async function getActiveColleague(
    db: Db,
    orgId: string,
    userId: string,
): Promise<Colleague> {
    const colleague = await getColleague(db, orgId, userId)
    if (!colleague.active)
        throw new HttpError(409, 'userDeactivated', {
            name: colleague.displayName,
        })
    return colleague
}

export async function resendInvitation(
    context: Context,
    orgId: string,
    userId: string,
): Promise<void> {
    const colleague = await getActiveColleague(context.db, orgId, userId)
    await consumeRateLimit(context, 'invitationsToUser', userId)
    await queueInvitation(context, orgId, colleague)
}

/** Corrects the address of someone who has never signed in. Call it under the staff lock. */
export async function readdressInvitation(
    context: Context,
    orgId: string,
    before: User,
    email: string,
): Promise<void> {
    const { db, clock } = context
    await lockUserByEmail(db, before.email)
    const user = { ...(await getActiveColleague(db, orgId, before.id)), email }
    if (user.joinedAt !== null)
        throw new HttpError(
            409,
            'alreadyJoined',
            { name: user.displayName },
            'email',
        )
    await requireNewAddress(db, orgId, email)
    await changeUser(db, user.id, { email }).catch(rethrowAddressTaken)
    await linkTokensToUser(db, user, clock.now())
    await queueInvitation(context, orgId, user)
}
