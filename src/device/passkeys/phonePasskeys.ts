import type { RegistrationResponseJSON } from '@simplewebauthn/browser'
import {
    Passkey,
    type PasskeyCreateRequest,
    type PasskeyError,
    type PasskeyGetRequest,
} from 'react-native-passkey'
import type { Passkeys } from './passkeys'

// A browser reports all three as a cancel.
const CANCEL_ERRORS = ['UserCancelled', 'NoCredentials', 'TimedOut']

// The phones may leave these out, and WebAuthn requires them. No extension is in use.
const STANDARD_PARTS = {
    type: 'public-key',
    clientExtensionResults: {},
} as const

/** The library rejects with plain objects. They become the errors that a browser would throw. */
function rethrowUnlessCancelled(thrown: unknown): null {
    const { error, message } = thrown as PasskeyError
    if (CANCEL_ERRORS.includes(error)) return null
    const name =
        error === 'CredentialAlreadyExists' ? 'InvalidStateError' : error
    throw Object.assign(new Error(message), { name })
}

export const phonePasskeys: Passkeys = {
    supported: () => Passkey.isSupported(),
    create: (options) =>
        Passkey.create(options as PasskeyCreateRequest).then(
            ({ id, rawId, response }): RegistrationResponseJSON => ({
                id,
                rawId,
                response,
                ...STANDARD_PARTS,
            }),
            rethrowUnlessCancelled,
        ),
    authenticate: (options) =>
        Passkey.get(options as PasskeyGetRequest).then(
            ({ id, rawId = id, response }) => ({
                id,
                rawId,
                response,
                ...STANDARD_PARTS,
            }),
            rethrowUnlessCancelled,
        ),
}
