import {
    generateAuthenticationOptions,
    generateRegistrationOptions,
    verifyAuthenticationResponse,
    verifyRegistrationResponse,
} from '@simplewebauthn/server'
import type {
    NewPasskey,
    Passkey,
    PasskeyAssertion,
    passkeysApi,
} from '@wardline/domain/accounts/passkeysApi'
import type { SignInResult } from '@wardline/domain/accounts/signInApi'
import type { ReplyOf } from '@wardline/domain/api/endpoint'
import { MINUTE } from '@wardline/domain/time/units'
import type { Db } from '../db/database.ts'
import type { Context } from '../platform/context.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { consumeRateLimit } from '../rateLimits/operations.ts'
import { getUser, lockUserByEmail } from '../users/operations.ts'
import { signIn } from './operations.ts'
import {
    consumeChallenge,
    deletePasskeys,
    insertChallenge,
    insertPasskey,
    markPasskeyUsed,
    type PasskeyRow,
    selectByCredential,
    selectPasskeys,
    toPasskey,
} from './passkeyQueries.ts'
import { getRelyingPartyId, getTrustedOrigins } from './relyingParty.ts'

const CHALLENGE_TTL = 5 * MINUTE
const MAX_PASSKEYS = 10
const ES256 = -7
const RS256 = -257
const supportedAlgorithmIDs = [ES256, RS256]

interface Expectations {
    expectedRPID: string
    expectedOrigin: string[]
    expectedChallenge: (challenge: string) => Promise<boolean>
}

function getExpectations(
    { db, clock, settings }: Context,
    userId: string | null,
): Expectations {
    return {
        expectedRPID: getRelyingPartyId(settings),
        expectedOrigin: getTrustedOrigins(settings),
        expectedChallenge: (challenge) =>
            consumeChallenge(db, challenge, userId, new Date(clock.now())),
    }
}

function storeChallenge(
    { db, clock }: Context,
    challenge: string,
    userId: string | null,
): Promise<void> {
    return insertChallenge(
        db,
        challenge,
        userId,
        new Date(clock.now() + CHALLENGE_TTL),
    )
}

// The library throws for whatever it does not accept. Its reason is what shows a wrong origin or fingerprint in the settings.
function logRejection({ log }: Context): (error: unknown) => null {
    return (error) => {
        log.warn({ err: error }, 'a passkey was not accepted')
        return null
    }
}

async function requireBelowPasskeyLimit(
    db: Db,
    userId: string,
): Promise<PasskeyRow[]> {
    const stored = await selectPasskeys(db, userId)
    if (stored.length >= MAX_PASSKEYS)
        throw new HttpError(409, 'tooManyPasskeys', { max: MAX_PASSKEYS })
    return stored
}

export async function listPasskeys(db: Db, userId: string): Promise<Passkey[]> {
    return (await selectPasskeys(db, userId)).map(toPasskey)
}

export async function createRegistrationOptions(
    context: Context,
    userId: string,
): Promise<ReplyOf<typeof passkeysApi.addOptions>> {
    const stored = await requireBelowPasskeyLimit(context.db, userId)
    const { email, displayName } = await getUser(context.db, userId)
    const options = await generateRegistrationOptions({
        rpName: 'Wardline',
        rpID: getRelyingPartyId(context.settings),
        userID: new TextEncoder().encode(userId),
        userName: email,
        userDisplayName: displayName,
        timeout: CHALLENGE_TTL,
        excludeCredentials: stored.map((row) => ({ id: row.credential_id })),
        authenticatorSelection: {
            residentKey: 'required',
            userVerification: 'required',
        },
        supportedAlgorithmIDs,
    })
    await storeChallenge(context, options.challenge, userId)
    return { ...options }
}

export async function addPasskey(
    context: Context,
    userId: string,
    { name, credential }: NewPasskey,
): Promise<Passkey> {
    await requireBelowPasskeyLimit(context.db, userId)
    const verification = await verifyRegistrationResponse({
        ...getExpectations(context, userId),
        response: { ...credential, clientExtensionResults: {} },
        supportedAlgorithmIDs,
    }).catch(logRejection(context))
    const created = verification?.registrationInfo?.credential
    const row =
        created &&
        (await insertPasskey(context.db, {
            name,
            user_id: userId,
            credential_id: created.id,
            public_key: Buffer.from(created.publicKey),
            counter: created.counter,
            created_at: new Date(context.clock.now()),
        }))
    if (!row) throw new HttpError(400, 'passkeyNotAdded')
    return toPasskey(row)
}

export async function removePasskey(
    db: Db,
    userId: string,
    id: string,
): Promise<void> {
    const [removed] = await deletePasskeys(db, { user_id: userId, id })
    orNotFound(removed)
}

export async function removeAllPasskeys(db: Db, userId: string): Promise<void> {
    await deletePasskeys(db, { user_id: userId })
}

/** It names no credentials, so it tells nobody who has a passkey: the device offers those it holds. */
export async function createSignInOptions(
    context: Context,
    ip: string,
): Promise<ReplyOf<typeof passkeysApi.signInOptions>> {
    await consumeRateLimit(context, 'attemptsFromNetwork', ip)
    const options = await generateAuthenticationOptions({
        rpID: getRelyingPartyId(context.settings),
        timeout: CHALLENGE_TTL,
        userVerification: 'required',
    })
    await storeChallenge(context, options.challenge, null)
    return { ...options }
}

export async function signInWithPasskey(
    context: Context,
    assertion: PasskeyAssertion,
): Promise<SignInResult> {
    const now = context.clock.now()
    const refusedError = new HttpError(400, 'passkeyRefused')
    const stored = await selectByCredential(context.db, assertion.id)
    if (!stored) throw refusedError
    const verification = await verifyAuthenticationResponse({
        ...getExpectations(context, null),
        response: { ...assertion, clientExtensionResults: {} },
        credential: {
            id: assertion.id,
            publicKey: new Uint8Array(stored.public_key),
            counter: stored.counter,
        },
    }).catch(logRejection(context))
    if (!verification?.verified) throw refusedError

    return context.db.transaction().execute(async (db) => {
        if ((await lockUserByEmail(db, stored.email)) !== stored.user_id)
            throw refusedError
        await markPasskeyUsed(
            db,
            stored.id,
            verification.authenticationInfo.newCounter,
            new Date(now),
        )
        return signIn(db, stored.email, now)
    })
}
