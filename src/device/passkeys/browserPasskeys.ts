import {
    browserSupportsWebAuthn,
    startAuthentication,
    startRegistration,
} from '@simplewebauthn/browser'
import type { Passkeys } from './passkeys'

/** For privacy, browsers give one error for a cancel, a time-out and having no passkey. */
function rethrowUnlessCancelled(error: unknown): null {
    if (
        error instanceof Error &&
        ['NotAllowedError', 'AbortError'].includes(error.name)
    )
        return null
    throw error
}

export const browserPasskeys: Passkeys = {
    supported: browserSupportsWebAuthn,
    create: (optionsJSON) =>
        startRegistration({ optionsJSON }).catch(rethrowUnlessCancelled),
    authenticate: (optionsJSON) =>
        startAuthentication({ optionsJSON }).catch(rethrowUnlessCancelled),
}
