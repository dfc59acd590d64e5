import type { HelpAssignment } from '@wardline/domain/help/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { useLocationPermission } from '../../context/patroller/useLocationPermission'
import { useNow } from '../../context/useNow'
import type { LocationPermission } from '../../device/locator/locator'
import { isPositionShared } from '../../services/patroller/help/assignments'

const TONES = {
    off: 'bad',
    waiting: 'warn',
    whileOpen: 'good',
    on: 'good',
} as const

function getSharing(
    permission: LocationPermission | undefined,
    isShared: boolean,
): keyof typeof TONES {
    if (permission === 'denied' || permission === 'undetermined') return 'off'
    if (!isShared) return 'waiting'
    return permission === 'always' ? 'on' : 'whileOpen'
}

interface SharingStatusProps {
    readonly assignment: HelpAssignment
}

/** Says that the position is shared only while the desk has a recent one. */
export function SharingStatus({ assignment }: SharingStatusProps): ReactNode {
    const { t } = useTranslation()
    const sharing = getSharing(
        useLocationPermission(),
        isPositionShared(assignment, useNow()),
    )
    return (
        <AppText tone={TONES[sharing]}>
            {t(`help.phone.sharing.${sharing}`)}
        </AppText>
    )
}
