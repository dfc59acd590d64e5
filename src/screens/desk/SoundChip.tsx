import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { StatusChip } from '../../components/StatusChip'
import { useServices } from '../../context/ServicesContext'
import { useSoundProblem } from './banner/useSoundProblem'

/** The app cannot detect an unplugged or muted speaker, so a press plays a test chime. */
export function SoundChip(): ReactNode {
    const { t } = useTranslation()
    const { devices, toast } = useServices()
    if (useSoundProblem()) return null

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
