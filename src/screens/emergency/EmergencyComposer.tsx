import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useIsKeyboardOpen } from '../../components/shell/useIsKeyboardOpen'
import { useServices } from '../../context/ServicesContext'
import {
    getEmergencyId,
    isSosActive,
} from '../../services/patroller/sos/sosRecord'
import type { SosState } from '../../stores/sosStore'
import { MessageField } from '../messages/MessageField'
import { QuickReplies } from '../messages/QuickReplies'
import { useTextDraft } from '../messages/useTextDraft'

/** One-tap answers and a field. Both are urgent writes, so they work offline and never wait for the outbox. */
export function EmergencyComposer({
    state,
}: {
    readonly state: SosState
}): ReactNode {
    const { t } = useTranslation()
    const { urgent } = useServices()
    const isKeyboardOpen = useIsKeyboardOpen()
    const isActive = isSosActive(state)
    const emergencyId = getEmergencyId(state)

    function send(body: string, clientId?: string): void {
        if (emergencyId)
            urgent.send(
                'emergencyMessage',
                { params: { emergencyId }, body: { body } },
                clientId,
            )
    }

    const { field } = useTextDraft('conversation', (body, clientId) => {
        send(body, clientId)
        return Promise.resolve()
    })
    // What was being typed as the desk resolved it can still be sent.
    if (!emergencyId || (!isActive && !field.value)) return null
    return (
        <>
            {isActive && !isKeyboardOpen && (
                <QuickReplies set="patrollerInEmergency" onPick={send} />
            )}
            <MessageField label={t('messages.startThread')} {...field} />
        </>
    )
}
