import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Portal, TouchableRipple } from 'react-native-paper'
import { useStore } from 'zustand'
import { AppText } from '../../../src/components/AppText'
import { Icon } from '../../../src/components/Icon'
import { StatusChip } from '../../../src/components/StatusChip'
import {
    isRefused,
    type LocalNotification,
} from '../../../src/device/notifier/notifier'
import { usePalette } from '../../../src/theme/paperThemes'
import { listShown } from '../phone/simulatedPhone'
import { PanelButton } from './PanelButton'
import { PhoneContext, usePhone } from './usePhone'

const RINGS = {
    icon: 'bell-ring-outline',
    tone: 'bad',
    label: 'Rings',
} as const
const SOUNDS = {
    alarm: RINGS,
    alarmInApp: RINGS,
    vibrate: { icon: 'bell-outline', tone: 'warn', label: 'Vibrates' },
    chime: { icon: 'volume-high', tone: 'primary', label: 'Chimes' },
    silent: { icon: 'volume-off', tone: 'neutral', label: 'Silent' },
} as const

function NotificationCard({
    title,
    body,
    sound,
    href,
}: Omit<LocalNotification, 'id'>): ReactNode {
    const [, setPhone, phone] = usePhone()
    const { card } = usePalette()

    return (
        <TouchableRipple
            borderless
            role="button"
            style={{ backgroundColor: card, borderRadius: 16 }}
            onPress={() => {
                setPhone({ locked: false })
                phone.system.setState({ tappedHref: href ?? null })
            }}
        >
            <View className="flex-row items-start gap-3 p-gutter">
                <View className="flex-1 gap-1">
                    <AppText variant="titleSmall">{title}</AppText>
                    <AppText tone="neutral">{body}</AppText>
                </View>
                <StatusChip {...SOUNDS[sound]} />
            </View>
        </TouchableRipple>
    )
}

function LockedPhone(): ReactNode {
    const [settings, setPhone, phone] = usePhone()
    const { notifications, now, suspended, tracking } = useStore(phone.system)
    const { raised } = usePalette()
    const shown: LocalNotification[] = listShown(notifications, now)
    if (tracking) shown.push({ ...tracking, id: 'tracking', sound: 'silent' })

    return (
        <View
            role="region"
            aria-label="Lock screen"
            className="flex-1"
            style={{ backgroundColor: raised }}
        >
            <ScrollView contentContainerClassName="w-full max-w-md grow gap-2 self-center p-gutter">
                <View className="items-center gap-2 py-8">
                    <Icon name="lock-outline" />
                    <AppText variant="displayMedium" tabular>
                        {new Date(now).toTimeString().slice(0, 5)}
                    </AppText>
                    <AppText tone="neutral">
                        {suspended
                            ? 'Wardline is suspended, and hears nothing'
                            : 'Wardline is running, with its timers paused'}
                    </AppText>
                </View>
                {!isRefused(settings.notifications) &&
                    shown.map(({ id, ...content }) => (
                        <NotificationCard key={id} {...content} />
                    ))}
                <View className="grow" />
                <View className="flex-row">
                    <PanelButton
                        main
                        label="Unlock"
                        onPress={() => {
                            setPhone({ locked: false })
                        }}
                    />
                </View>
            </ScrollView>
        </View>
    )
}

/** Covers the app while the simulated phone is locked, and lists its notifications. */
export function LockScreen(): ReactNode {
    const [{ locked }, , phone] = usePhone()
    if (!locked) return null

    return (
        <Portal>
            <PhoneContext value={phone}>
                <LockedPhone />
            </PhoneContext>
        </Portal>
    )
}
