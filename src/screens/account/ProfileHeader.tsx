import type { User } from '@wardline/domain/accounts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconDisc, getInitials } from '../../components/IconDisc'
import { AppText } from '../../components/AppText'
import { StackingRow } from '../../components/StackingRow'
import { useMembership } from '../../context/useMembership'

interface ProfileHeaderProps {
    readonly user: User
}

export function ProfileHeader({ user }: ProfileHeaderProps): ReactNode {
    const { t } = useTranslation()
    const { organisation } = useMembership()
    return (
        <StackingRow
            rowClassName="items-center gap-gutter"
            stackClassName="gap-2"
            leading={
                <IconDisc
                    text={getInitials(user.displayName)}
                    tone={user.active ? 'primary' : 'neutral'}
                    size={56}
                />
            }
        >
            <AppText variant="titleLarge">{user.displayName}</AppText>
            <AppText tone="neutral">
                {t(`common.roles.${user.role}`)} · {organisation.name}
            </AppText>
        </StackingRow>
    )
}
