import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { ErrorNotice } from '../../components/ErrorNotice'
import { usePhoneFormat } from '../../context/phoneFormat/usePhoneFormat'
import { useServices } from '../../context/ServicesContext'
import { useMembership } from '../../context/useMembership'

interface DialButtonProps {
    readonly main: boolean
    /** Shares a wrapping row, with a short label. */
    readonly inRow?: boolean
}

export function DialButton({ main, inRow }: DialButtonProps): ReactNode {
    const { t } = useTranslation()
    const formatPhone = usePhoneFormat()
    const { devices, errorLog } = useServices()
    const number = useMembership().organisation.emergencyNumber
    const [error, setError] = useState<string | null>(null)
    return (
        <>
            {error ? (
                <View className="w-full">
                    <ErrorNotice text={error} />
                </View>
            ) : null}
            <ActionButton
                immediate
                kind={main ? 'main' : 'outline'}
                icon="phone"
                grow={inRow}
                label={t(inRow ? 'emergency.callShort' : 'emergency.call')}
                accessibilityLabel={t('emergency.call')}
                onPress={() => {
                    devices.system.dial(number).catch((cause: unknown) => {
                        errorLog.record('dial', cause)
                        setError(
                            t('emergency.cannotDial', {
                                number: formatPhone(number),
                            }),
                        )
                    })
                }}
            />
        </>
    )
}
