import { useNavigation } from 'expo-router'
import { useServices } from '../../../context/ServicesContext'
import { refreshPlanning } from './planningQueries'

/** Brings the lists up to date, says so, and moves on, unless the form was left while a slow save was under way. */
export function useAfterSave(): (
    message: string,
    onDone: () => void,
) => Promise<void> {
    const { queries, toast } = useServices()
    const navigation = useNavigation()
    return async (message, onDone) => {
        await refreshPlanning(queries)
        toast(message)
        if (navigation.isFocused()) onDone()
    }
}
