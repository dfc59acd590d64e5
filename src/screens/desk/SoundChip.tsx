import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { useStore } from 'zustand'
import { StatusChip } from '../../components/StatusChip'
import { useServices } from '../../context/ServicesContext'

/** The app cannot detect an unplugged or muted speaker, so a press plays a test chime. */
export function SoundChip(): ReactNode {
    const { t } = useTranslation()
    const { live, devices, toast } = useServices()
    if (useStore(live.store, ({ soundBlocked }) => soundBlocked))
        return (
            <StatusChip
                icon="volume-off"
                tone="warn"
                label={t('desk.sound.off')}
            />
        )

    return (
        <Pressable
            role="button"
            aria-label={t('desk.sound.test')}
            className="min-h-target justify-center active:opacity-70"
            onPress={() => {
                void devices.alarm.unblock()
                devices.alarm.chime()
                toast(t('desk.sound.tested'))
            }}
        >
            <StatusChip
                icon="volume-high"
                tone="good"
                label={t('desk.sound.on')}
            />
        </Pressable>
    )
}
