import { useNavigation } from 'expo-router'
import { useServices } from '../../../context/ServicesContext'
import { refreshPlanning } from './planningReads'

/** Brings the lists up to date, says so, and moves on, unless the form was left while a slow save was under way. */
export function useAfterSave(): (
    message: string,
    moveOn: () => void,
) => Promise<void> {
    const { queries, toast } = useServices()
    const navigation = useNavigation()
    return async (message, moveOn) => {
        await refreshPlanning(queries)
        toast(message)
        if (navigation.isFocused()) moveOn()
    }
}
