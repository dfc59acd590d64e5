import { passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { QueryView } from '../../components/QueryView'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import { useApiQuery } from '../../context/useApiQuery'
import { AddPasskeyDialog } from './AddPasskeyDialog'
import { PasskeyRow } from './PasskeyRow'
import { SettingsGroup } from './SettingsGroup'

export function PasskeySettings(): ReactNode {
    const { t } = useTranslation()
    const { devices } = useServices()
    const query = useApiQuery(passkeysApi.list)
    const [isAdding, setIsAdding] = useState(false)

    return (
        <SettingsGroup title={t('account.passkeys.title')}>
            <QueryView query={query}>
                {({ passkeys }) => (
                    <View>
                        {passkeys.map((passkey) => (
                            <PasskeyRow key={passkey.id} passkey={passkey} />
                        ))}
                        {passkeys.length === 0 && (
                            <ListRow
                                title={t('account.passkeys.none')}
                                detail={t('account.passkeys.noneHint')}
                                leading={
                                    <IconDisc
                                        icon="fingerprint"
                                        tone="neutral"
                                    />
                                }
                            />
                        )}
                    </View>
                )}
            </QueryView>
            {devices.passkeys.supported() ? (
                <ActionButton
                    kind="tonal"
                    icon="plus"
                    label={t('account.passkeys.add')}
                    onPress={() => {
                        setIsAdding(true)
                    }}
                />
            ) : (
                <Notice
                    icon="information-outline"
                    tone="neutral"
                    text={t('account.passkeys.unsupported')}
                />
            )}
            {isAdding && (
                <AddPasskeyDialog
                    onClose={() => {
                        setIsAdding(false)
                    }}
                />
            )}
        </SettingsGroup>
    )
}
