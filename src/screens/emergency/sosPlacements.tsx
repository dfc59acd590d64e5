import { useSegments } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsOverlaid } from '../../components/shell/overlays'
import { useFrozenDuringHold } from '../../components/shell/sosTouch'
import { useLargeText } from '../../theme/useLargeText'
import { RedButton } from './RedButton'
import { SosButton } from './SosButton'

/** One button above every page and dialog, so that nothing covers it and navigation cannot interrupt a hold. */
export function PinnedSos(): ReactNode {
    const { top } = useSafeAreaInsets()
    const page = useSegments().at(1)
    const isOverlaid = useFrozenDuringHold(useIsOverlaid())
    const isLargeText = useLargeText()
    const hasOwnButton =
        page === 'sos' ||
        page === 'emergency' ||
        (page === '(menu)' && !isOverlaid && !isLargeText)
    if (!page || hasOwnButton) return null
    return (
        <View className="absolute right-gutter z-10 mt-2" style={{ top }}>
            <SosButton />
        </View>
    )
}

/** Reserves space in a header for the pinned button. */
export function SosSpacer(): ReactNode {
    const { t } = useTranslation()
    return (
        <View aria-hidden style={{ opacity: 0, pointerEvents: 'none' }}>
            <RedButton disabled icon="alarm-light" label={t('emergency.sos')} />
        </View>
    )
}

export function FloatingSos(): ReactNode {
    return useFrozenDuringHold(useIsOverlaid()) ? null : <SosButton floating />
}
