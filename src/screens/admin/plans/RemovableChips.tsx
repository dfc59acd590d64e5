import type { Named } from '@wardline/domain/api/fields'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { Glyph } from '../../../components/Glyph'
import { Words } from '../../../components/Words'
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
    const { ink, fill } = usePalette().primary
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
                        backgroundColor: fill,
                        borderRadius: 12,
                        maxWidth: '100%',
                    }}
                    onPress={() => {
                        onRemove(id)
                    }}
                >
                    <View className="min-h-target flex-row items-center gap-2 px-3">
                        <Words
                            variant="labelLarge"
                            tone="primary"
                            figures
                            style={{ flexShrink: 1 }}
                        >
                            {name}
                        </Words>
                        <Glyph name="close" size={16} color={ink} />
                    </View>
                </TouchableRipple>
            ))}
        </View>
    )
}
