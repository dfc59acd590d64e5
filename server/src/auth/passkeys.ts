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
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { orNotFound, Refusal } from '../platform/httpError.ts'
import { holderOfAddress, userById } from '../users/operations.ts'
import { signIn } from './operations.ts'
import {
    deletePasskeys,
    insertChallenge,
    insertPasskey,
    markPasskeyUsed,
    passkeyOf,
    type PasskeyRow,
    selectByCredential,
    selectPasskeys,
    takeChallenge,
} from './passkeyQueries.ts'
import { spendAllowance } from './rateLimits.ts'
import { relyingPartyId, trustedOrigins } from './relyingParty.ts'

const CHALLENGE_LIFE = 5 * MINUTE
const MOST_PASSKEYS = 10
const ES256 = -7
const RS256 = -257
const supportedAlgorithmIDs = [ES256, RS256]

interface Expectations {
    expectedRPID: string
    expectedOrigin: string[]
    expectedChallenge: (challenge: string) => Promise<boolean>
}

function expectationsFor(
    { db, clock, settings }: Context,
    userId: string | null,
): Expectations {
    return {
        expectedRPID: relyingPartyId(settings),
        expectedOrigin: trustedOrigins(settings),
        expectedChallenge: (challenge) =>
            takeChallenge(db, challenge, userId, new Date(clock.now())),
    }
}

function keepChallenge(
    { db, clock }: Context,
    challenge: string,
    userId: string | null,
): Promise<void> {
    return insertChallenge(
        db,
        challenge,
        userId,
        new Date(clock.now() + CHALLENGE_LIFE),
    )
}

// The library throws for whatever it does not accept. Its reason is what shows a wrong origin or fingerprint in the settings.
function loggingWhy({ log }: Context): (error: unknown) => null {
    return (error) => {
        log.warn({ err: error }, 'a passkey was not accepted')
        return null
    }
}

async function passkeysWithRoomForMore(
    db: Db,
    userId: string,
): Promise<PasskeyRow[]> {
    const kept = await selectPasskeys(db, userId)
    if (kept.length >= MOST_PASSKEYS)
        throw new Refusal(409, 'tooManyPasskeys', { max: MOST_PASSKEYS })
    return kept
}

export async function listPasskeys(db: Db, userId: string): Promise<Passkey[]> {
    return (await selectPasskeys(db, userId)).map(passkeyOf)
}

export async function optionsToAdd(
    context: Context,
    userId: string,
): Promise<ReplyOf<typeof passkeysApi.addOptions>> {
    const kept = await passkeysWithRoomForMore(context.db, userId)
    const { email, displayName } = await userById(context.db, userId)
    const options = await generateRegistrationOptions({
        rpName: 'Wardline',
        rpID: relyingPartyId(context.settings),
        userID: new TextEncoder().encode(userId),
        userName: email,
        userDisplayName: displayName,
        timeout: CHALLENGE_LIFE,
        excludeCredentials: kept.map((row) => ({ id: row.credential_id })),
        authenticatorSelection: {
            residentKey: 'required',
            userVerification: 'required',
        },
        supportedAlgorithmIDs,
    })
    await keepChallenge(context, options.challenge, userId)
    return { ...options }
}

export async function addPasskey(
    context: Context,
    userId: string,
    { name, credential }: NewPasskey,
): Promise<Passkey> {
    await passkeysWithRoomForMore(context.db, userId)
    const verdict = await verifyRegistrationResponse({
        ...expectationsFor(context, userId),
        response: { ...credential, clientExtensionResults: {} },
        supportedAlgorithmIDs,
    }).catch(loggingWhy(context))
    const made = verdict?.registrationInfo?.credential
    const row =
        made &&
        (await insertPasskey(context.db, {
            name,
            user_id: userId,
            credential_id: made.id,
            public_key: Buffer.from(made.publicKey),
            counter: made.counter,
            created_at: new Date(context.clock.now()),
        }))
    if (!row) throw new Refusal(400, 'passkeyNotAdded')
    return passkeyOf(row)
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
export async function optionsToSignIn(
    context: Context,
    network: string,
): Promise<ReplyOf<typeof passkeysApi.signInOptions>> {
    await spendAllowance(context, 'attemptsFromNetwork', network)
    const options = await generateAuthenticationOptions({
        rpID: relyingPartyId(context.settings),
        timeout: CHALLENGE_LIFE,
        userVerification: 'required',
    })
    await keepChallenge(context, options.challenge, null)
    return { ...options }
}

export async function signInWithPasskey(
    context: Context,
    proof: PasskeyAssertion,
): Promise<SignInResult> {
    const now = context.clock.now()
    const refused = new Refusal(400, 'passkeyRefused')
    const kept = await selectByCredential(context.db, proof.id)
    if (!kept) throw refused
    const verdict = await verifyAuthenticationResponse({
        ...expectationsFor(context, null),
        response: { ...proof, clientExtensionResults: {} },
        credential: {
            id: proof.id,
            publicKey: new Uint8Array(kept.public_key),
            counter: kept.counter,
        },
    }).catch(loggingWhy(context))
    if (!verdict?.verified) throw refused

    return context.db.transaction().execute(async (db) => {
        if ((await holderOfAddress(db, kept.email)) !== kept.user_id)
            throw refused
        await markPasskeyUsed(
            db,
            kept.id,
            verdict.authenticationInfo.newCounter,
            new Date(now),
        )
        return signIn(db, kept.email, now)
    })
}
