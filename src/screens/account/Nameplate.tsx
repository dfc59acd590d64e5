import type { User } from '@wardline/domain/accounts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconDisc, initialsOf } from '../../components/IconDisc'
import { Words } from '../../components/Words'
import { useMembership } from '../../context/useMembership'

interface NameplateProps {
    readonly user: User
}

export function Nameplate({ user }: NameplateProps): ReactNode {
    const { t } = useTranslation()
    const { organisation } = useMembership()
    return (
        <View className="flex-row items-center gap-gutter">
            <IconDisc
                text={initialsOf(user.displayName)}
                tone={user.active ? 'primary' : 'neutral'}
                size={56}
            />
            <View className="flex-1">
                <Words variant="titleLarge">{user.displayName}</Words>
                <Words tone="neutral">
                    {t(`common.roles.${user.role}`)} · {organisation.name}
                </Words>
            </View>
        </View>
    )
}
