import type { HelpAnswer } from '@wardline/domain/help/api'
import { type HelpAssignment, isAccepted } from '@wardline/domain/help/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { FormDialog } from '../../components/forms/FormDialog'
import { useServices } from '../../context/ServicesContext'

interface AssignmentActionsProps {
    readonly assignment: HelpAssignment
    /** Of the patroller in the emergency. */
    readonly name: string
}

export function AssignmentActions({
    assignment,
    name,
}: AssignmentActionsProps): ReactNode {
    const { t } = useTranslation()
    const { devices, errorLog, helping, locationWatcher } = useServices()
    const [isConfirming, setIsConfirming] = useState(false)

    function answer(chosen: HelpAnswer): void {
        helping.answer(assignment.id, chosen)
        devices.system.haptic('success')
    }

    // Someone who has never started a round has not been asked for their location yet.
    function accept(): void {
        answer('on_the_way')
        devices.locator
            .askPermission('foreground')
            .then(locationWatcher.renew, errorLog.catchAs('location.start'))
    }

    function decline(): void {
        answer('declined')
    }

    if (!isAccepted(assignment))
        return (
            <>
                <ActionButton label={t('help.phone.accept')} onPress={accept} />
                <ActionButton
                    kind="outline"
                    label={t('help.phone.decline')}
                    onPress={decline}
                />
            </>
        )
    return (
        <>
            {assignment.stage === 'on_the_way' && (
                <ActionButton
                    label={t('help.phone.arrive')}
                    onPress={() => {
                        answer('arrived')
                    }}
                />
            )}
            <ActionButton
                kind="outline"
                label={t('help.phone.stop.label')}
                onPress={() => {
                    setIsConfirming(true)
                }}
            />
            {isConfirming && (
                <FormDialog
                    title={t('help.phone.stop.title', { name })}
                    text={t('help.phone.stop.text', { name })}
                    action={{
                        label: t('help.phone.stop.confirm'),
                        destructive: true,
                        onPress: decline,
                    }}
                    onDismiss={() => {
                        setIsConfirming(false)
                    }}
                />
            )}
        </>
    )
}
