import { getWelfareStage } from '@wardline/domain/welfare/rules'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useNow } from '../../context/useNow'
import { useListedChecks } from './useListedChecks'

interface UnreachableLineProps {
    readonly patrollerId: string | undefined
}

/** A further line for the text of a lost contact, where that phone could not be asked "Are you OK?". */
export function UnreachableLine({
    patrollerId,
}: UnreachableLineProps): ReactNode {
    const { t } = useTranslation()
    const now = useNow()
    const isUnreachable = useListedChecks().some(
        (check) =>
            check.patroller.id === patrollerId &&
            ['unreachable', 'not_asked'].includes(getWelfareStage(check, now)),
    )
    return isUnreachable ? `\n${t('welfare.desk.stages.unreachable')}` : null
}
