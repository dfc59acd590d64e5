import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { type ReactNode, useEffect } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { Glyph, type GlyphName } from '../components/Glyph'
import { iconFont } from './iconFont'
import { dayTheme, nightTheme } from './paperThemes'
import './layout.css'

interface LiveryProps {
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
    }) => <Glyph name={name as GlyphName} size={size} color={color} />,
}

/** Dresses the app in its typeface and in the light or dark colours that the system asks for. */
export function Livery({ children }: LiveryProps): ReactNode {
    const theme = useColorScheme() === 'dark' ? nightTheme : dayTheme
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
            {fontsLoaded || fontError ? children : null}
        </PaperProvider>
    )
}
