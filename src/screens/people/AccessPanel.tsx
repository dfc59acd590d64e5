import { useMutation } from '@tanstack/react-query'
import { type Colleague, usersApi } from '@wardline/domain/accounts/usersApi'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { ErrorNotice } from '../../components/ErrorNotice'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'
import { SettingsGroup } from '../account/SettingsGroup'
import { CorrectAddressDialog } from './CorrectAddressDialog'
import { DeactivateDialog } from './DeactivateDialog'
import { ACCESS_STATUS_STYLES, getAccessStatus } from './accessStatus'

interface AccessPanelProps {
    readonly person: Colleague
}

function AccessHistory({
    person: { active, joinedAt, invitedAt, invitationMail, email },
}: AccessPanelProps): ReactNode {
    const { t } = useTranslation()
    const ago = useFormats().ago(useNow() - (joinedAt ?? invitedAt))
    if (!active) return t('people.locked')
    if (joinedAt !== null) return t('people.joined', { ago })
    return invitationMail
        ? t(`people.invitationMail.${invitationMail}`, { email })
        : t('people.waiting', { ago })
}

export function AccessPanel({ person }: AccessPanelProps): ReactNode {
    const { t } = useTranslation()
    const { api, queries, toast } = useServices()
    const [isConfirming, setIsConfirming] = useState(false)
    const [isCorrecting, setIsCorrecting] = useState(false)
    const status = getAccessStatus(person)
    const params = { userId: person.id }
    const resend = useMutation({
        mutationFn: async () => {
            await api.call(usersApi.resendInvitation, { params })
            await queries.refresh(usersApi.list)
            toast(t('people.invited', { email: person.email }))
        },
    })
    const reactivation = useMutation({
        mutationFn: async () => {
            await api.call(usersApi.reactivate, { params })
            await queries.refresh(usersApi.list)
            toast(t('people.reactivated', { name: person.displayName }))
        },
    })

    return (
        <SettingsGroup title={t('people.access')}>
            <ListRow
                title={t(`people.accessStatuses.${status}`)}
                detail={<AccessHistory person={person} />}
                leading={<IconDisc {...ACCESS_STATUS_STYLES[status]} />}
            />
            <ErrorNotice
                text={(person.active ? resend : reactivation).error?.message}
            />
            <View className="flex-row flex-wrap gap-2">
                {person.active && person.joinedAt === null && (
                    <>
                        <ActionButton
                            grow
                            kind="tonal"
                            icon="email-outline"
                            label={t('people.resend')}
                            busy={resend.isPending}
                            onPress={resend.mutate}
                        />
                        <ActionButton
                            grow
                            kind="tonal"
                            icon="pencil-outline"
                            label={t('people.correctAddress')}
                            onPress={() => {
                                setIsCorrecting(true)
                            }}
                        />
                    </>
                )}
                {person.active ? (
                    <ActionButton
                        grow
                        kind="danger"
                        icon="account-off-outline"
                        label={t('people.deactivate')}
                        onPress={() => {
                            setIsConfirming(true)
                        }}
                    />
                ) : (
                    <ActionButton
                        grow
                        kind="tonal"
                        icon="account-check-outline"
                        label={t('people.reactivate')}
                        busy={reactivation.isPending}
                        onPress={reactivation.mutate}
                    />
                )}
            </View>
            {isCorrecting && (
                <CorrectAddressDialog
                    person={person}
                    onClose={() => {
                        setIsCorrecting(false)
                    }}
                />
            )}
            {isConfirming && (
                <DeactivateDialog
                    person={person}
                    onClose={() => {
                        setIsConfirming(false)
                    }}
                />
            )}
        </SettingsGroup>
    )
}
