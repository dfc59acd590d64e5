import type { Account } from '@wardline/domain/accounts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { Panel } from '../../components/Panel'
import { usePhoneFormat } from '../../context/phoneFormat/usePhoneFormat'
import { useServices } from '../../context/ServicesContext'
import { UnsentWarning } from './UnsentWarning'

const EXPLANATIONS = {
    patroller: 'auth.expiredOnPatrol',
    operator: 'auth.expiredAtDesk',
    admin: 'auth.expiredAtDesk',
} as const

interface SessionExpiredDetailsProps {
    readonly account: Account
}

/** What an expired session means for this person, with a patroller's other way to get help. */
export function SessionExpiredDetails({
    account: { membership },
}: SessionExpiredDetailsProps): ReactNode {
    const { t } = useTranslation()
    const formatPhone = usePhoneFormat()
    const { devices, errorLog, toast } = useServices()

    function dial(number: string): void {
        devices.system.dial(number).catch((error: unknown) => {
            errorLog.record('dial', error)
            toast(t('auth.dialYourself', { number: formatPhone(number) }))
        })
    }

    return (
        <>
            <Notice
                icon="account-lock-outline"
                tone="bad"
                text={t(
                    membership
                        ? EXPLANATIONS[membership.user.role]
                        : 'auth.expiredWithoutOrganisation',
                )}
            />
            {membership && <UnsentWarning name={membership.user.displayName} />}
            {membership?.user.role === 'patroller' && (
                <Panel
                    className="px-gutter py-2"
                    onPress={() => {
                        dial(membership.organisation.emergencyNumber)
                    }}
                >
                    <ListRow
                        title={t('auth.dial')}
                        detail={formatPhone(
                            membership.organisation.emergencyNumber,
                        )}
                        leading={
                            <IconDisc icon="phone" tone="emergency" size={44} />
                        }
                    />
                </Panel>
            )}
        </>
    )
}
