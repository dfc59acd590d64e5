import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import type { ReactNode } from 'react'
import { useTheme } from 'react-native-paper'
import { useStore } from 'zustand'
import { useServices } from '../../context/ServicesContext'
import type { WardlineTheme } from '../../theme/paperThemes'
import { ErrorScreen } from './ErrorScreen'

/** Lets each person reach only the screens of their role. */
export function RoleGuard(): ReactNode {
    const { dark, palette } = useTheme<WardlineTheme>()
    const { account, expired } = useStore(useServices().session.store)
    const role = account?.membership?.user.role
    const base = dark ? DarkTheme : DefaultTheme
    const guards = {
        'sign-in': !account || expired,
        'customers-only': account?.membership === null,
        patrol: role === 'patroller',
        '(office)': role === 'operator' || role === 'admin',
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
