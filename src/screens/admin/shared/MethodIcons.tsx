import type { Method } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { METHOD_ICONS } from '../../../components/statusStyles'
import { Icon } from '../../../components/Icon'

interface MethodIconsProps {
    readonly methods: readonly Method[]
}

export function MethodIcons({ methods }: MethodIconsProps): ReactNode {
    const { t } = useTranslation()
    return (
        <View className="flex-row gap-2">
            {methods.map((method) => (
                <Icon
                    key={method}
                    name={METHOD_ICONS[method]}
                    size={18}
                    label={t(`common.methods.${method}`)}
                />
            ))}
        </View>
    )
}
