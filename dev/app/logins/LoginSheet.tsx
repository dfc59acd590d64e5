import { type ReactNode, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { IconAction } from '../../../src/components/IconAction'
import { AppText } from '../../../src/components/AppText'
import { useServices } from '../../../src/context/ServicesContext'
import { usePalette } from '../../../src/theme/paperThemes'
import { signInAs } from './devServer'
import { TestLogins } from './TestLogins'

/** The test logins under the sign-in screen of a phone. */
export function LoginSheet(): ReactNode {
    const services = useServices()
    const isSignedIn = useStore(
        services.session.store,
        ({ account }) => account !== null,
    )
    const [isClosed, setIsClosed] = useState(false)
    const { card, hairline } = usePalette()
    const { bottom } = useSafeAreaInsets()
    if (isSignedIn || isClosed) return null

    return (
        <View
            className="h-2/5 border-t"
            style={{
                backgroundColor: card,
                borderColor: hairline,
                paddingBottom: bottom,
            }}
        >
            <View className="flex-row items-center justify-between pl-gutter">
                <AppText variant="titleSmall">Test logins</AppText>
                <IconAction
                    icon="close"
                    label="Close the test logins"
                    onPress={() => {
                        setIsClosed(true)
                    }}
                />
            </View>
            <ScrollView contentContainerClassName="px-gutter">
                <TestLogins onPick={({ email }) => signInAs(services, email)} />
            </ScrollView>
        </View>
    )
}
