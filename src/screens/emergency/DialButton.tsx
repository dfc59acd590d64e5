import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { ErrorNotice } from '../../components/ErrorNotice'
import { useServices } from '../../context/ServicesContext'
import { useMembership } from '../../context/useMembership'

interface DialButtonProps {
    readonly main: boolean
}

export function DialButton({ main }: DialButtonProps): ReactNode {
    const { t } = useTranslation()
    const { system } = useServices().devices
    const number = useMembership().organisation.emergencyNumber
    const [failure, setFailure] = useState<string | null>(null)
    return (
        <>
            <ErrorNotice text={failure} />
            <ActionButton
                immediate
                kind={main ? 'main' : 'outline'}
                icon="phone"
                label={t('emergency.call')}
                onPress={() => {
                    system.dial(number).catch(() => {
                        setFailure(t('emergency.cannotDial', { number }))
                    })
                }}
            />
        </>
    )
}
