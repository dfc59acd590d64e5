import { SIGN_IN_CODE } from '@wardline/domain/accounts/signInApi'
import { MINUTE } from '@wardline/domain/time/units'
import { z } from 'zod'
import type { Devices } from '../device/devices'
import type { ErrorLog } from './errorLog/errorLog'
import { parseJson } from './storage'

const KEY = 'wardline.awaitedCode'
const storedRequest = z.object({ email: z.string(), expiresAt: z.number() })

export interface AwaitedCode {
    readonly restore: () => Promise<void>
    /** The address that an unexpired code was sent to from here. */
    readonly getEmail: () => string | undefined
    readonly set: (email: string) => void
    readonly clear: () => void
}

/** Outlasts a reload, and a phone that ends the app while its owner looks for the mail. */
export function createAwaitedCode(
    { storage, clock }: Devices,
    errorLog: ErrorLog,
): AwaitedCode {
    let request: z.infer<typeof storedRequest> | null = null
    return {
        restore: async () => {
            request = parseJson(
                storedRequest,
                await storage
                    .getItem(KEY)
                    .catch(errorLog.catchAs('awaitedCode.read')),
                errorLog.catchAs('awaitedCode.parse'),
            )
        },
        getEmail: () =>
            request && clock.now() < request.expiresAt
                ? request.email
                : undefined,
        set: (email) => {
            request = {
                email,
                expiresAt: clock.now() + SIGN_IN_CODE.minutes * MINUTE,
            }
            storage
                .setItem(KEY, JSON.stringify(request))
                .catch(errorLog.catchAs('awaitedCode.write'))
        },
        clear: () => {
            request = null
            storage
                .removeItem(KEY)
                .catch(errorLog.catchAs('awaitedCode.remove'))
        },
    }
}
