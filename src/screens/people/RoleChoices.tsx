import { role as roles, type Role } from '@wardline/domain/accounts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChoiceChips } from '../../components/forms/ChoiceChips'
import { FieldHelperText } from '../../components/forms/FieldHelperText'

interface RoleChoicesProps {
    readonly chosen: Role
    readonly onPick: (role: Role) => void
}

export function RoleChoices({ chosen, onPick }: RoleChoicesProps): ReactNode {
    const { t } = useTranslation()
    return (
        <View className="gap-1">
            <ChoiceChips
                label={t('people.role')}
                choices={roles.options.map((value) => ({
                    value,
                    label: t(`common.roles.${value}`),
                }))}
                chosen={[chosen]}
                onPick={onPick}
            />
            <FieldHelperText hint={t(`people.roleHints.${chosen}`)} />
        </View>
    )
}
