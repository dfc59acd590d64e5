import type { ReactNode } from 'react'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import { CountBadge } from '../CountBadge'
import { Icon } from '../Icon'
import { AppText } from '../AppText'
import { type Destination, useDestinationLink } from './destinations'

interface NavigationItemProps {
    readonly destination: Destination
    /** There is room for the current one's label only. */
    readonly crowded?: boolean
}

/** One destination on the tab bar or the rail, with a pill behind the icon of the current one. */
export function NavigationItem({
    destination,
    crowded,
}: NavigationItemProps): ReactNode {
    const { primary, muted } = usePalette()
    const { label, accessibilityLabel, isCurrent, navigate } =
        useDestinationLink(destination)
    const isLabelled = isCurrent || !crowded
    return (
        <TouchableRipple
            role="tab"
            aria-label={accessibilityLabel}
            aria-selected={isCurrent}
            borderless
            style={{ borderRadius: 12 }}
            onPress={navigate}
        >
            <View className="items-center gap-0.5 py-1.5">
                <View
                    className={`h-8 items-center justify-center ${isLabelled ? 'w-14' : ''}`}
                >
                    {isCurrent && (
                        <View
                            className="absolute inset-0 rounded-full"
                            style={{ backgroundColor: primary.background }}
                        />
                    )}
                    <Icon
                        name={destination.icon}
                        size={22}
                        color={isCurrent ? primary.foreground : muted}
                    />
                </View>
                {isLabelled && (
                    <AppText
                        variant="bodySmall"
                        tone={isCurrent ? undefined : 'neutral'}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                    >
                        {label}
                    </AppText>
                )}
                <View className="absolute left-1/2 top-1 ml-1">
                    <CountBadge count={destination.count} />
                </View>
            </View>
        </TouchableRipple>
    )
}
