import type { User } from '@wardline/domain/accounts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { usePhoneFormat } from '../../context/phoneFormat/usePhoneFormat'

interface ContactRowsProps {
    readonly user: User
}

export function ContactRows({
    user: { email, phone },
}: ContactRowsProps): ReactNode {
    const { t } = useTranslation()
    const formatPhone = usePhoneFormat()
    return (
        <View>
            <ListRow
                title={email}
                detail={t('auth.email')}
                leading={<IconDisc icon="email-outline" tone="neutral" />}
            />
            <ListRow
                title={
                    phone ? formatPhone(phone) : t('account.profile.noPhone')
                }
                detail={t(
                    phone === null
                        ? 'account.profile.phoneHint'
                        : 'account.profile.phone',
                )}
                leading={<IconDisc icon="phone-outline" tone="neutral" />}
            />
        </View>
    )
}
