import type { User } from '@wardline/domain/accounts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconDisc, getInitials } from '../../components/IconDisc'
import { AppText } from '../../components/AppText'
import { useMembership } from '../../context/useMembership'
import { useLargeText } from '../../theme/useLargeText'

interface ProfileHeaderProps {
    readonly user: User
}

export function ProfileHeader({ user }: ProfileHeaderProps): ReactNode {
    const { t } = useTranslation()
    const { organisation } = useMembership()
    const isStacked = useLargeText()
    return (
        <View
            className={isStacked ? 'gap-2' : 'flex-row items-center gap-gutter'}
        >
            <IconDisc
                text={getInitials(user.displayName)}
                tone={user.active ? 'primary' : 'neutral'}
                size={56}
            />
            <View className="shrink grow">
                <AppText variant="titleLarge">{user.displayName}</AppText>
                <AppText tone="neutral">
                    {t(`common.roles.${user.role}`)} · {organisation.name}
                </AppText>
            </View>
        </View>
    )
}
