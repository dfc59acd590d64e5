import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { usePalette } from '../../theme/paperThemes'
import { IconAction } from '../IconAction'

interface MapControlsProps {
    /** Without it, only the fit button is shown. */
    readonly onZoom?: (levels: number) => void
    readonly onFit: () => void
}

export function MapControls({ onZoom, onFit }: MapControlsProps): ReactNode {
    const { t } = useTranslation()
    const { card, hairline } = usePalette()
    const zoomControls = onZoom
        ? ([
              {
                  icon: 'plus',
                  label: t('map.zoomIn'),
                  onPress: (): void => {
                      onZoom(1)
                  },
              },
              {
                  icon: 'minus',
                  label: t('map.zoomOut'),
                  onPress: (): void => {
                      onZoom(-1)
                  },
              },
          ] as const)
        : []
    return (
        <View className="absolute bottom-5 right-3 gap-2">
            {[
                ...zoomControls,
                {
                    icon: 'fit-to-screen-outline',
                    label: t('map.fit'),
                    onPress: onFit,
                } as const,
            ].map((control) => (
                <View
                    key={control.icon}
                    className="rounded-2xl border"
                    style={{ backgroundColor: card, borderColor: hairline }}
                >
                    <IconAction {...control} />
                </View>
            ))}
        </View>
    )
}
