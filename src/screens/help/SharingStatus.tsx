import { SECOND } from '@wardline/domain/time/units'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { useLocationPermission } from '../../context/patroller/useLocationPermission'
import { useNow } from '../../context/useNow'
import type { LocationPermission } from '../../device/locator/locator'

const STALE_AFTER = 30 * SECOND
const TONES = {
    off: 'bad',
    waiting: 'warn',
    whileOpen: 'good',
    on: 'good',
} as const

function getSharing(
    permission: LocationPermission | undefined,
    age: number,
): keyof typeof TONES {
    if (permission === 'denied' || permission === 'undetermined') return 'off'
    if (age > STALE_AFTER) return 'waiting'
    return permission === 'always' ? 'on' : 'whileOpen'
}

interface SharingStatusProps {
    readonly sharedAt: number | null
}

/** Says that the position is shared only while the desk has a recent one. */
export function SharingStatus({ sharedAt }: SharingStatusProps): ReactNode {
    const { t } = useTranslation()
    const sharing = getSharing(
        useLocationPermission(),
        useNow() - (sharedAt ?? 0),
    )
    return (
        <AppText tone={TONES[sharing]}>
            {t(`help.phone.sharing.${sharing}`)}
        </AppText>
    )
}
