import {
    createPrivateKey,
    generateKeyPairSync,
    hash,
    randomBytes,
    sign,
} from 'node:crypto'
import { isoCBOR } from '@simplewebauthn/server/helpers'
import { passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import type { Actor } from '../../../dev/server/fixtures/firm.ts'

const PRESENT = 0x01
const VERIFIED = 0x04
const HAS_CREDENTIAL = 0x40

function cbor(
    entries: [string | number, Parameters<typeof isoCBOR.encode>[0]][],
) {
    return Buffer.from(isoCBOR.encode(new Map(entries)))
}

function newPasskey() {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
    return {
        id: randomBytes(16).toString('base64url'),
        key: privateKey.export({ format: 'jwk' }),
    }
}

/** One P-256 passkey for this site, as the WebAuthn specification lays it out. */
export function createSoftAuthenticator(
    site: string,
    { id, key } = newPasskey(),
) {
    const privateKey = createPrivateKey({ key, format: 'jwk' })
    const { x, y } = key
    const credentialId = Buffer.from(id, 'base64url')
    const identity = { id, rawId: id, type: 'public-key' as const }
    const header = (flags: number) =>
        Buffer.concat([
            hash('sha256', new URL(site).hostname, 'buffer'),
            Buffer.of(flags, 0, 0, 0, 0),
        ])

    function create(challenge: string) {
        const coseKey = cbor([
            [1, 2],
            [3, -7],
            [-1, 1],
            [-2, Buffer.from(x!, 'base64url')],
            [-3, Buffer.from(y!, 'base64url')],
        ])
        const authData = Buffer.concat([
            header(PRESENT | VERIFIED | HAS_CREDENTIAL),
            Buffer.alloc(16),
            Buffer.of(0, credentialId.length),
            credentialId,
            coseKey,
        ])
        const clientData = JSON.stringify({
            type: 'webauthn.create',
            challenge,
            origin: site,
        })
        return {
            ...identity,
            response: {
                clientDataJSON: Buffer.from(clientData).toString('base64url'),
                attestationObject: cbor([
                    ['fmt', 'none'],
                    ['attStmt', new Map()],
                    ['authData', authData],
                ]).toString('base64url'),
            },
        }
    }

    function getAssertion(
        challenge: string,
        { origin = site, unlocked = true } = {},
    ) {
        const authData = header(unlocked ? PRESENT | VERIFIED : PRESENT)
        const clientData = JSON.stringify({
            type: 'webauthn.get',
            challenge,
            origin,
        })
        const signed = Buffer.concat([
            authData,
            hash('sha256', clientData, 'buffer'),
        ])
        return {
            ...identity,
            response: {
                clientDataJSON: Buffer.from(clientData).toString('base64url'),
                authenticatorData: authData.toString('base64url'),
                signature: sign('sha256', signed, privateKey).toString(
                    'base64url',
                ),
            },
        }
    }

    async function addTo({ call }: Actor, name = 'Work phone') {
        const { challenge } = await call(passkeysApi.addOptions)
        return call(passkeysApi.add, {
            body: { name, credential: create(challenge) },
        })
    }

    return { create, getAssertion, addTo }
}
