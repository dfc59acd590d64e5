import type { Named } from '@wardline/domain/api/fields'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { Icon } from '../../../components/Icon'
import { AppText } from '../../../components/AppText'
import { usePalette } from '../../../theme/paperThemes'

interface RemovableChipsProps {
    readonly items: readonly Named[]
    readonly onRemove: (id: string) => void
}

export function RemovableChips({
    items,
    onRemove,
}: RemovableChipsProps): ReactNode {
    const { t } = useTranslation()
    const { foreground, background } = usePalette().primary
    if (items.length === 0) return null
    return (
        <View className="flex-row flex-wrap gap-2">
            {items.map(({ id, name }) => (
                <TouchableRipple
                    key={id}
                    role="button"
                    aria-label={t('admin.plans.remove', { name })}
                    borderless
                    style={{
                        backgroundColor: background,
                        borderRadius: 12,
                        maxWidth: '100%',
                    }}
                    onPress={() => {
                        onRemove(id)
                    }}
                >
                    <View className="min-h-target flex-row items-center gap-2 px-3">
                        <AppText
                            variant="labelLarge"
                            tone="primary"
                            tabular
                            style={{ flexShrink: 1 }}
                        >
                            {name}
                        </AppText>
                        <Icon name="close" size={16} color={foreground} />
                    </View>
                </TouchableRipple>
            ))}
        </View>
    )
}
