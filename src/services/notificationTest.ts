import { SECOND } from '@wardline/domain/time/units'
import { hasDeskRole } from '../stores/sessionStore'
import type { Services } from './services'

// Shorter than the hold that sends an SOS, which must find the phone silent.
const RING_DURATION = 2.5 * SECOND

export type TestOutcome = 'arrived' | 'lost' | 'heldBack'

/** Sends a test through the push gateway, and plays the real alarm for a moment when it comes back. */
export async function testNotifications({
    devices: { alarm },
    errorLog,
    push,
    session,
    emergencyAlarm,
    prompts,
    sos,
}: Services): Promise<TestOutcome> {
    const mayBeHiding = (): boolean =>
        !hasDeskRole(session.store.getState()) && sos.needsSilence()

    if (mayBeHiding()) return 'heldBack'

    // The browser's question about system notifications may never be answered.
    void alarm.unblock()
    try {
        await push.sendTest()
    } catch (error) {
        errorLog.record('push.send', error)
        return 'lost'
    }
    if (mayBeHiding()) return 'heldBack'

    alarm.ring()
    setTimeout(() => {
        if (!emergencyAlarm.isRinging())
            alarm[prompts.store.getState().prompt?.signal ?? 'silence']()
    }, RING_DURATION)
    return 'arrived'
}
