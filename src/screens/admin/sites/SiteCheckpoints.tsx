import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { formatUid } from '@wardline/domain/sites/tagUid'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { matchesSearch } from '../../../components/matchesSearch'
import { AppText } from '../../../components/AppText'
import { useFormats } from '../../../i18n/formats'
import { MethodIcons } from '../shared/MethodIcons'
import {
    MIN_ITEMS_FOR_SEARCH,
    SearchField,
} from '../../../components/forms/SearchField'

interface SiteCheckpointsProps {
    readonly checkpoints: readonly Checkpoint[]
    readonly onOpen: (checkpointId: string) => void
}

function getSearchText({ name, nfcUid }: Checkpoint): string {
    return nfcUid ? `${name} ${nfcUid} ${formatUid(nfcUid)}` : name
}

export function SiteCheckpoints({
    checkpoints,
    onOpen,
}: SiteCheckpointsProps): ReactNode {
    const { t } = useTranslation()
    const { distance } = useFormats()
    const [search, setSearch] = useState('')
    if (checkpoints.length === 0)
        return (
            <AppText tone="neutral">
                {t('admin.sites.noCheckpointsHint')}
            </AppText>
        )

    const matching = checkpoints
        .map((checkpoint, index) => ({ ...checkpoint, number: index + 1 }))
        .filter((checkpoint) =>
            matchesSearch(getSearchText(checkpoint), search),
        )
    return (
        <>
            {(checkpoints.length >= MIN_ITEMS_FOR_SEARCH || search !== '') && (
                <SearchField
                    label={t('admin.checkpoints.search')}
                    value={search}
                    onChange={setSearch}
                />
            )}
            <View>
                {matching.length === 0 && (
                    <AppText tone="neutral">{t('common.noMatch')}</AppText>
                )}
                {matching.map(({ id, name, radiusM, methods, number }) => (
                    <ListRow
                        key={id}
                        title={name}
                        detail={`${t('admin.checkpoints.radius')} ${distance(radiusM)}`}
                        leading={
                            <IconDisc text={String(number)} tone="primary" />
                        }
                        trailing={<MethodIcons methods={methods} />}
                        onPress={() => {
                            onOpen(id)
                        }}
                    />
                ))}
            </View>
        </>
    )
}
