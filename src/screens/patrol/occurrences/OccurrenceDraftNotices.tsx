import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { useOccurrenceDraftPaths } from './occurrenceDrafts'

/** After a restart, leads back to what was being typed, which its author may take for sent. */
export function OccurrenceDraftNotices(): ReactNode {
    const { t } = useTranslation()
    return useOccurrenceDraftPaths().map((path) => (
        <Notice
            key={path}
            icon="pencil-outline"
            tone="warn"
            text={t('occurrences.draftKept')}
            action={{
                label: t('occurrences.continueDraft'),
                onPress: () => {
                    router.push(path)
                },
            }}
        />
    ))
}
