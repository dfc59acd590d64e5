import { formatCallee } from '@wardline/domain/alerts/logText'
import type { Callee } from '@wardline/domain/alerts/callee'
import type { AlertDetails } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { shallow } from 'zustand/vanilla/shallow'
import { AppText } from '../../../components/AppText'
import { CALLEE_ICONS } from '../../../components/calleeIcons'
import { Icon } from '../../../components/Icon'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { GuardedRows } from '../../../components/PressGuard'
import { SectionTitle } from '../../../components/SectionTitle'
import { usePhoneFormat } from '../../../context/phoneFormat/usePhoneFormat'
import { useServices } from '../../../context/ServicesContext'
import { useMembership } from '../../../context/useMembership'
import { useFormats } from '../../../i18n/formats'
import { usePalette } from '../../../theme/paperThemes'
import { NotifySupervisorButton } from './NotifySupervisorButton'
import { useCall } from './useCall'

interface CallListProps {
    readonly details: AlertDetails
}

/** When any desk last dialled them. This desk's own calls count before the server has them. */
function useLastDialled(
    { alert, timeline }: AlertDetails,
    callee: Callee,
): string | undefined {
    const { t } = useTranslation()
    const { time } = useFormats()
    const { user } = useMembership()
    const ownCalls = Object.values(useStore(useServices().callLog.store))
        .filter(({ alertId }) => alertId === alert.id)
        .map((call) => ({ ...call, by: null }))
    const last = [...timeline, ...ownCalls]
        .filter((call) => shallow(call.callee, callee))
        .sort((one, other) => one.at - other.at)
        .at(-1)
    if (!last) return undefined
    const values = { time: time(last.at, alert.clock) }
    return last.by && last.by.id !== user.id
        ? t('calls.dialledBy', { ...values, name: last.by.name })
        : t('calls.dialledByYou', values)
}

function CallRow({
    details,
    callee,
}: CallListProps & { readonly callee: Callee }): ReactNode {
    const { t } = useTranslation()
    const call = useCall(details.alert)
    const formatPhone = usePhoneFormat()
    const { primary } = usePalette()
    const dialled = useLastDialled(details, callee)
    return (
        <ListRow
            dense
            title={formatCallee(t, callee)}
            detail={[formatPhone(callee.number), dialled]
                .filter(Boolean)
                .join(' · ')}
            leading={
                dialled ? (
                    <IconDisc icon="check" tone="good" />
                ) : (
                    <IconDisc icon={CALLEE_ICONS[callee.role]} tone="primary" />
                )
            }
            trailing={<Icon name="phone-outline" color={primary.foreground} />}
            onPress={() => {
                call(callee)
            }}
        />
    )
}

/** The site's contacts and the supervisor on call, each dialled by one press. */
export function CallList({ details }: CallListProps): ReactNode {
    const { t } = useTranslation()
    const { name, phone, email } = details.supervisor
    const callees: Callee[] = phone
        ? [...details.siteContacts, { role: 'supervisor', name, number: phone }]
        : details.siteContacts
    return (
        <View role="group" aria-label={t('calls.title')}>
            <View
                className={`flex-row flex-wrap items-center justify-between gap-3 ${email ? 'pb-3' : 'pb-1'}`}
            >
                <SectionTitle>{t('calls.title')}</SectionTitle>
                {email ? (
                    <NotifySupervisorButton alertId={details.alert.id} />
                ) : null}
            </View>
            {callees.length === 0 && (
                <AppText variant="bodySmall" tone="neutral">
                    {t(details.alert.site ? 'calls.none' : 'calls.noSite')}
                </AppText>
            )}
            <GuardedRows>
                {callees.map((callee, index) => (
                    <CallRow
                        key={`${index} ${callee.number}`}
                        details={details}
                        callee={callee}
                    />
                ))}
            </GuardedRows>
        </View>
    )
}
