import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { usePalette } from '../theme/paperThemes'

const ROW_OPACITIES = [1, 0.7, 0.4]

/** The shape of a list, while it loads. */
export function Skeleton(): ReactNode {
    const { t } = useTranslation()
    const shade = { backgroundColor: usePalette().raised }
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            className="gap-5 p-gutter"
        >
            {ROW_OPACITIES.map((opacity) => (
                <View
                    key={opacity}
                    className="flex-row items-center gap-3"
                    style={{ opacity }}
                >
                    <View className="h-10 w-10 rounded-full" style={shade} />
                    <View className="flex-1 gap-2">
                        <View
                            className="h-3.5 w-2/3 rounded-full"
                            style={shade}
                        />
                        <View
                            className="h-3 w-2/5 rounded-full"
                            style={shade}
                        />
                    </View>
                </View>
            ))}
        </View>
    )
}
