import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { type ReactNode, useEffect } from 'react'
import { useColorScheme, useWindowDimensions } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { sizes } from '../theme/tokens'
import { LargeTextContext } from '../theme/useLargeText'
import { Icon, type IconName } from './Icon'
import { useFrozenDuringHold } from './shell/sosTouch'
import { iconFont } from '../theme/iconFont'
import { lightTheme, darkTheme } from '../theme/paperThemes'
import '../theme/layout.css'

interface AppThemeProps {
    readonly children: ReactNode
}

const paperSettings = {
    icon: ({
        name,
        size,
        color,
    }: {
        name: string
        size: number
        color?: string
    }) => <Icon name={name as IconName} size={size} color={color} />,
}

/** Loads the fonts, and provides the light or dark theme that the system asks for. */
export function AppTheme({ children }: AppThemeProps): ReactNode {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
    const { width, height, fontScale } = useWindowDimensions()
    // A phone with enlarged text keeps its layout when it is turned, since landscape leaves even less height.
    const lineWidth = fontScale > 1 ? Math.min(width, height) : width
    const isLargeText = useFrozenDuringHold(
        lineWidth < sizes.narrow * fontScale,
    )
    const [fontsLoaded, fontError] = useFonts({
        Inter_400Regular,
        Inter_600SemiBold,
        ...iconFont,
    })

    useEffect(() => {
        void setBackgroundColorAsync(theme.palette.page)
    }, [theme])

    return (
        <PaperProvider theme={theme} settings={paperSettings}>
            <StatusBar style="auto" />
            <LargeTextContext value={isLargeText}>
                {fontsLoaded || fontError ? children : null}
            </LargeTextContext>
        </PaperProvider>
    )
}
