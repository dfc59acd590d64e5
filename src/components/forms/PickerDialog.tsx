import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { FormDialog } from './FormDialog'
import { Icon } from '../Icon'
import { ListRow } from '../ListRow'
import { matchesSearch } from '../matchesSearch'
import { AppText } from '../AppText'
import { usePalette } from '../../theme/paperThemes'
import { MIN_ITEMS_FOR_SEARCH, SearchField } from './SearchField'

const MAX_LISTED = 50
const KINDS = {
    checkbox: {
        group: 'group',
        on: 'checkbox-marked',
        off: 'checkbox-blank-outline',
    },
    radio: {
        group: 'radiogroup',
        on: 'radiobox-marked',
        off: 'radiobox-blank',
    },
} as const

interface PickerDialogProps {
    readonly title: string
    readonly kind: keyof typeof KINDS
    readonly options: readonly {
        readonly id: string
        readonly name: string
        readonly detail?: string
        readonly trailing?: ReactNode
        /** Searched, but not shown. */
        readonly keywords?: string
    }[]
    readonly chosen: readonly string[]
    readonly searchLabel?: string
    readonly onPick: (id: string) => void
    readonly onClose: () => void
}

/** Chooses one or several from a list that may be long. */
export function PickerDialog({
    title,
    kind,
    options,
    chosen,
    searchLabel,
    onPick,
    onClose,
}: PickerDialogProps): ReactNode {
    const { t } = useTranslation()
    const { primary } = usePalette()
    const [search, setSearch] = useState('')
    const { group, on, off } = KINDS[kind]
    const matching = options.filter(({ name, detail = '', keywords = '' }) =>
        matchesSearch(`${name} ${detail} ${keywords}`, search),
    )

    return (
        <FormDialog
            title={title}
            dismissLabel={kind === 'checkbox' ? t('common.done') : undefined}
            onDismiss={onClose}
        >
            {options.length >= MIN_ITEMS_FOR_SEARCH && (
                <SearchField
                    label={searchLabel ?? t('common.search')}
                    value={search}
                    onChange={setSearch}
                />
            )}
            <View role={group} aria-label={title}>
                {matching
                    .slice(0, MAX_LISTED)
                    .map(({ id, name, detail, trailing }) => (
                        <TouchableRipple
                            key={id}
                            role={kind}
                            aria-checked={chosen.includes(id)}
                            borderless
                            style={{ borderRadius: 12, paddingHorizontal: 8 }}
                            onPress={() => {
                                onPick(id)
                            }}
                        >
                            <ListRow
                                title={name}
                                detail={detail}
                                trailing={trailing}
                                leading={
                                    chosen.includes(id) ? (
                                        <Icon
                                            name={on}
                                            size={24}
                                            color={primary.foreground}
                                        />
                                    ) : (
                                        <Icon name={off} size={24} />
                                    )
                                }
                            />
                        </TouchableRipple>
                    ))}
            </View>
            {matching.length === 0 && (
                <AppText tone="neutral">{t('common.noMatch')}</AppText>
            )}
            {matching.length > MAX_LISTED && (
                <AppText tone="neutral">
                    {t('common.moreMatches', {
                        count: matching.length - MAX_LISTED,
                    })}
                </AppText>
            )}
        </FormDialog>
    )
}
