import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { Loaded, type Reading } from '../../../components/Loaded'
import { Placard } from '../../../components/Placard'
import { Page } from '../../../components/shell/Page'
import { leavePage } from '../../../components/shell/PageHeader'
import { ApiFailure } from '../../../services/apiFailure'

interface AbsentPageProps {
    readonly title: string
    readonly from: Reading<unknown>
}

/** Stands in for a page whose record is still loading, could not be read, or is gone. */
export function AbsentPage({ title, from }: AbsentPageProps): ReactNode {
    const { t } = useTranslation()
    const { error } = from
    // A 400 is an address whose id is not one.
    const isUnknown =
        error instanceof ApiFailure &&
        (error.status === 404 || error.status === 400)
    const gone = (
        <Placard
            icon="map-marker-off-outline"
            tone="neutral"
            title={t('admin.goneTitle')}
            hint={t('admin.goneHint')}
        >
            <ActionButton
                kind="tonal"
                label={t('common.close')}
                onPress={leavePage}
            />
        </Placard>
    )
    return (
        <Page title={title}>
            {isUnknown ? gone : <Loaded from={from}>{() => gone}</Loaded>}
        </Page>
    )
}
