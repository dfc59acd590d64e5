import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import type { ReactNode } from 'react'
import { useTheme } from 'react-native-paper'
import { useStore } from 'zustand'
import { useServices } from '../../context/ServicesContext'
import { getUser, hasDeskRole } from '../../stores/sessionStore'
import type { WardlineTheme } from '../../theme/paperThemes'
import { ErrorScreen } from './ErrorScreen'

/** Lets each person reach only the screens of their role. */
export function RoleGuard(): ReactNode {
    const { dark, palette } = useTheme<WardlineTheme>()
    const session = useStore(useServices().session.store)
    const { account, expired } = session
    const base = dark ? DarkTheme : DefaultTheme
    const guards = {
        'sign-in': !account || expired,
        'customers-only': account?.membership === null,
        patrol: getUser(session)?.role === 'patroller',
        '(office)': hasDeskRole(session),
    }

    return (
        <ThemeProvider
            value={{
                ...base,
                colors: {
                    ...base.colors,
                    background: palette.page,
                    border: palette.hairline,
                },
            }}
        >
            {/* Each screen fails alone, so the emergency banner outlives it. */}
            <Stack
                screenOptions={{ headerShown: false }}
                unstable_screenErrorBoundary={ErrorScreen}
            >
                <Stack.Screen name="index" />
                {Object.entries(guards).map(([name, isAllowed]) => (
                    <Stack.Protected key={name} guard={isAllowed}>
                        <Stack.Screen name={name} />
                    </Stack.Protected>
                ))}
            </Stack>
        </ThemeProvider>
    )
}
